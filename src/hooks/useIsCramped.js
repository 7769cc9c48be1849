import { useWindowDimensions } from "react-native";

/** The screen's width divided by the text size, under which a long word no longer fits between an icon and a figure. */
const ROOMY_WIDTH = 260;

/** Whether the system's text size is so large for this screen that rows should drop their icons, or stack. */
export const useIsCramped = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
};
