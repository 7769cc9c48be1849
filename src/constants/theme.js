/** Text colours keep 4.5:1 on the page, on cards and on their own tint. */
export const PALETTES = {
  light: {
    isDark: false,
    page: "#FFFFFF",
    card: "#FFFFFF",
    control: "#F2F2F7",
    line: "#E0E0E5",
    text: "#1C1C1E",
    secondary: "#636366",
    accent: "#007AFF",
    accentText: "#0060CC",
    accentFill: "#006EE6",
    good: "#1B7333",
    warning: "#9E5000",
    fuel: "#E07000",
    danger: "#C4231A",
    dangerFill: "#D42A20",
    onFill: "#FFFFFF",
    backdrop: "#000000",
    tabBar: "#FFFFFFD9",
    shadow: "0 2px 12px #0000001A",
    ways: { A: "#006EE6", B: "#BE2C84", C: "#0B7A70" },
    parts: {
      pullaway: "#D9640B",
      speedingUp: "#C9368F",
      cruise: "#007AFF",
      climb: "#8944D6",
      slowingDown: "#0E9488",
      idle: "#A68500",
      stopped: "#A68500",
      engineOff: "#6B7A8F",
      gap: "#949499",
    },
  },
  dark: {
    isDark: true,
    page: "#000000",
    card: "#1C1C1E",
    control: "#2C2C2E",
    line: "#38383A",
    text: "#FFFFFF",
    secondary: "#AEAEB2",
    accent: "#007AFF",
    accentText: "#52A5FF",
    accentFill: "#006EE6",
    good: "#34C759",
    warning: "#FF9F0A",
    fuel: "#FF9F0A",
    danger: "#FF7069",
    dangerFill: "#D42A20",
    onFill: "#FFFFFF",
    backdrop: "#000000",
    tabBar: "#242426D9",
    shadow: "0 0 0 #00000000",
    ways: { A: "#52A5FF", B: "#FF6BBF", C: "#2CCFC0" },
    parts: {
      pullaway: "#FF8F33",
      speedingUp: "#FF6BBF",
      cruise: "#2E93FF",
      climb: "#B583FF",
      slowingDown: "#2CCFC0",
      idle: "#F2CF3D",
      stopped: "#F2CF3D",
      engineOff: "#8FA0B8",
      gap: "#6E6E73",
    },
  },
};

/** A faint wash of a six-digit colour, for the square behind an icon. */
export const tintOf = (color) => `${color}1A`;

export const RADIUS = { control: 8, row: 12, tile: 16, hero: 20, sheet: 28 };
export const SPACE = { tiny: 4, small: 8, medium: 12, page: 16, hero: 24 };
export const MIN_TARGET = 44;
export const MAX_PAGE_WIDTH = 640;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const TYPE = {
  hero: { fontSize: 48, fontWeight: "700", fontVariant: ["tabular-nums"] },
  title: { fontSize: 28, fontWeight: "700" },
  figure: { fontSize: 24, fontWeight: "700", fontVariant: ["tabular-nums"] },
  section: { fontSize: 20, fontWeight: "600" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};
