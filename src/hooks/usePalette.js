import { useColorScheme } from "react-native";
import { PALETTES } from "../constants/theme.js";

export const usePalette = () => (useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light);
