import { Picker } from "@react-native-picker/picker";
import { StyleSheet, TextInput, View } from "react-native";
import { RADIUS, SPACE, TYPE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";
import { useSpokenOnIos } from "../hooks/useSpokenOnIos.js";
import { AppText } from "./AppText.js";

export const Field = ({ label, hint, error, children }) => (
  <View style={styles.field}>
    <AppText variant="strong">{label}</AppText>
    {children}
    {error || hint ? (
      <AppText variant="secondary" tone={error ? "danger" : undefined} role={error ? "alert" : undefined}>
        {error ?? hint}
      </AppText>
    ) : null}
  </View>
);

export const TextField = ({ label, hint, error, ...inputProps }) => {
  const palette = usePalette();
  useSpokenOnIos(error && `${label}: ${error}`);
  const borderColor = error ? palette.danger : palette.line;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondary}
        style={[styles.input, { color: palette.text, backgroundColor: palette.control, borderColor }]}
        {...inputProps}
      />
    </Field>
  );
};

/** `options` are `{ value, label }`. */
export const PickerField = ({ label, hint, options, value, onChange }) => {
  const palette = usePalette();
  return (
    <Field label={label} hint={hint}>
      <View style={[styles.pickerBox, { backgroundColor: palette.control, borderColor: palette.line }]}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={palette.secondary}
          itemStyle={[styles.wheel, { color: palette.text }]}
          style={[styles.picker, { color: palette.text, backgroundColor: palette.control }]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Field>
  );
};

const box = { borderRadius: RADIUS.control, borderWidth: 1 };
const styles = StyleSheet.create({
  field: { gap: SPACE.small },
  input: { ...box, minHeight: 48, paddingHorizontal: SPACE.medium, fontSize: TYPE.body.fontSize },
  pickerBox: { ...box, overflow: "hidden", paddingHorizontal: SPACE.small },
  picker: { minHeight: 48, borderWidth: 0, fontSize: TYPE.body.fontSize },
  wheel: { height: 120, fontSize: TYPE.body.fontSize },
});
