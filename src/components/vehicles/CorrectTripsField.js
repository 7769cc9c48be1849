import { Field } from "../Field.js";
import { SegmentedControl } from "../SegmentedControl.js";

const LABEL = "Correct the earlier trips too?";
const ANSWERS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export const CorrectTripsField = ({ value, onChange }) => (
  <Field
    label={LABEL}
    hint={
      value
        ? "Their reports are made again with the new details."
        : "They keep the details that they were driven with, as after a conversion to LPG."
    }
  >
    <SegmentedControl label={LABEL} options={ANSWERS} value={value} onChange={onChange} />
  </Field>
);
