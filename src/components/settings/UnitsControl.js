import { useFormat } from "../../hooks/useFormat.js";
import { setPreferences } from "../../stores/preferenceStore.js";
import { AppText } from "../AppText.js";
import { SegmentedControl } from "../SegmentedControl.js";

const OPTIONS = [
  { value: "metric", label: "Metric" },
  { value: "us", label: "US" },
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
        Distance in {distance.unit}, fuel in {fuel.unit}, consumption in {consumption.unit}.
      </AppText>
    </>
  );
};
