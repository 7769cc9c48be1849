import { Platform } from "react-native";
import { TextField } from "../Field.js";

/** The keyboard neither corrects nor learns what is typed here, and a password manager can fill it. */
export const KeyField = (props) => (
  <TextField
    label="Backup key"
    hint="Capitals, spaces and hyphens do not matter."
    autoFocus
    autoCapitalize="none"
    autoComplete="current-password"
    autoCorrect={false}
    spellCheck={false}
    keyboardType={Platform.OS === "android" ? "visible-password" : "ascii-capable"}
    returnKeyType="done"
    {...props}
  />
);
