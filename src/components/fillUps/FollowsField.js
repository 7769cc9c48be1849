import { useState } from "react";
import { Button } from "../Button.js";
import { Field } from "../Field.js";
import { SegmentedControl } from "../SegmentedControl.js";

const LABEL = "Since the last fill-up";
const OPTIONS = [
  { value: null, label: "As usual" },
  { value: "missed", label: "I missed one" },
  { value: "newOdometer", label: "New odometer" },
];
const HINTS = {
  missed: "The fuel in between is not known, so a new tank starts here.",
  newOdometer: "This reading is not held against the earlier ones.",
};

/** A fill-up's `follows`. Few need it, so it is folded until it is asked for. */
export const FollowsField = ({ value, onChange }) => {
  const [isOpen, setIsOpen] = useState(value !== null);
  return isOpen ? (
    <Field label={LABEL} hint={HINTS[value]}>
      <SegmentedControl label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  ) : (
    <Button title="Missed one, or new odometer?" kind="plain" onPress={() => setIsOpen(true)} />
  );
};
