import { useFormat } from "../../hooks/useFormat.js";
import { setPreferences } from "../../stores/preferenceStore.js";
import { UNIT_WORDS } from "../../utils/units.js";
import { AppText } from "../AppText.js";
import { SegmentedControl } from "../SegmentedControl.js";

const OPTIONS = [
  { value: "metric", label: "Metric" },
  { value: "us", label: "US" },
  { value: "uk", label: "UK" },
  { value: "kmPerL", label: "km/L" },
];

export const UnitsControl = () => {
  const { units, distance, fuel, consumption } = useFormat();
  return (
    <>
      <SegmentedControl
        label="Units"
        options={OPTIONS}
        value={units}
        onChange={(chosen) => setPreferences({ units: chosen })}
      />
      <AppText variant="secondary">
        Distance in {UNIT_WORDS[distance.unit].name}, fuel in {UNIT_WORDS[fuel.unit].name}, consumption in{" "}
        {units === "uk" ? "imperial mpg" : consumption.unit}.
      </AppText>
    </>
  );
};
