import { Platform } from "react-native";
import { Text } from "react-native-svg";
import { TYPE } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";

// In a browser, SVG text is serif unless it is told otherwise.
const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export const ChartText = (props) => (
  <Text fontFamily={FONT_FAMILY} fontSize={TYPE.caption.fontSize} fill={usePalette().secondary} {...props} />
);
