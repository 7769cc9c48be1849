import { Platform, Text } from "react-native";
import { TYPE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";

const QUIET = ["secondary", "caption"];
const HEADINGS = ["title", "section"];
/** Display sizes are large already, so they grow less than body text under the system's text size. */
const MAX_GROWTH = { hero: 1.3, title: 1.5, figure: 1.6 };

const MONOSPACE = { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) };

/** `variant` is a key of `TYPE`, and `tone` a colour of the palette. */
export const AppText = ({ variant = "body", tone, center, mono, style, ...props }) => {
  const color = usePalette()[tone ?? (QUIET.includes(variant) ? "secondary" : "text")];
  return (
    <Text
      role={HEADINGS.includes(variant) ? "heading" : undefined}
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      style={[
        TYPE[variant],
        { color, flexShrink: 1, minWidth: 0 },
        center && { textAlign: "center" },
        mono && MONOSPACE,
        style,
      ]}
      {...props}
    />
  );
};
