import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { Button } from "../Button.js";
import { Field } from "../Field.js";

/** A date and time in milliseconds, from the system's own picker. Android has it only as two dialogs. */
export const MomentField = ({ label, error, value, latestMs, onChange }) => {
  const format = useFormat();
  const { isDark } = usePalette();
  const picker = {
    value: new Date(value),
    maximumDate: new Date(Math.max(value, latestMs)),
    onValueChange: (_event, date) => onChange(date.getTime()),
  };
  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        {Platform.OS === "android" ? (
          ["date", "time"].map((mode) => (
            <Button
              key={mode}
              title={format[mode](value)}
              accessibilityHint={`Changes the ${mode}`}
              kind="secondary"
              style={styles.part}
              onPress={() => DateTimePickerAndroid.open({ ...picker, mode })}
            />
          ))
        ) : (
          <DateTimePicker
            {...picker}
            mode="datetime"
            display="compact"
            themeVariant={isDark ? "dark" : "light"}
            accessibilityLabel={label}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  part: { flexGrow: 1 },
});
