import { useController } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { doubtAverage } from "../../services/car/doubtAverage.js";
import { meaningInWords, unusualInWords } from "../../services/wording/average.js";
import { averageAsTyped, averageField, averageText } from "../../utils/averageField.js";
import { Button } from "../Button.js";
import { TypedField } from "../DraftFields.js";

const NAME = "averageLPer100";

const doubtIn = (text, format, vehicle) => {
  const shown = averageAsTyped(text, format);
  const doubt = shown && doubtAverage(shown, format.units, vehicle);
  return doubt ? { ...doubt, shown, isPossible: averageField(format).safeParse(text).success } : null;
};

/**
 * A form's `schema`, which also holds back an unusual average until the driver has kept it. The form has
 * `averageValues`. `detailsOf(values)` gives the car's fuel type, mass class and engine size.
 */
export const questioningAverage = (schema, format, detailsOf) =>
  z
    .any()
    .superRefine((values, context) => {
      const doubt = values[NAME] !== values.keptAverage && doubtIn(values[NAME], format, detailsOf(values));
      if (doubt?.isPossible)
        context.addIssue({ code: "custom", path: [NAME], message: unusualInWords(doubt, format) });
    })
    .pipe(schema);

/** What a `vehicle` of these details usually uses. Where Save has held the figure back, its likely meanings are offered. */
export const AverageField = ({ draft, vehicle, label, ...props }) => {
  const format = useFormat();
  const { field, fieldState } = useController({ control: draft.control, name: NAME });
  const { field: kept } = useController({ control: draft.control, name: "keptAverage" });
  const doubt = fieldState.error && doubtIn(field.value, format, vehicle);
  const keep = () => {
    kept.onChange(field.value);
    // Only a field that changes is checked again.
    field.onChange(field.value);
  };
  return (
    <View style={{ gap: SPACE.small }}>
      <TypedField
        draft={draft}
        name={NAME}
        label={label}
        hint="From the dashboard or from memory. Fill-ups or an adapter take over later."
        inputMode="decimal"
        {...props}
      />
      {doubt?.meanings.map((meaning) => (
        <Button
          key={meaning.units}
          title={meaningInWords(meaning, format)}
          kind="secondary"
          onPress={() => field.onChange(averageText(meaning.lPer100, format))}
        />
      ))}
      {doubt?.isPossible ? (
        <Button title={`Keep ${doubt.shown} ${format.consumption.unit}`} kind="plain" onPress={keep} />
      ) : null}
    </View>
  );
};
