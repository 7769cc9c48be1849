import { useNavigation } from "@react-navigation/native";
import { FoldCard } from "./FoldCard.js";
import { MoreLink } from "./MoreLink.js";
import { Notes } from "./Notes.js";

const ICONS = {
  lastingRest: "car-wrench",
  warmUp: "thermometer",
  dtc_present: "engine-outline",
  coolant_slow: "coolant-temperature",
  high_idle_rpm: "gauge-full",
  low_voltage: "car-battery",
};

const MarkChangeLink = ({ hint: { vehicleId, sinceMs } }) => {
  const navigation = useNavigation();
  return (
    <MoreLink
      title="Mark a change to the car"
      onPress={() => navigation.navigate("CarChangeForm", { vehicleId, atMs: sinceMs })}
    />
  );
};

/**
 * What the engine told of itself, and any hint about the car. All but the warm-up show only their name, so that what
 * they say is never read without its caveat.
 */
export const EngineCards = ({ findings }) =>
  findings.map((finding) => {
    const { kind, signal, title, brief } = finding;
    const tone = kind === "warmUp" ? undefined : "warning";
    return (
      <FoldCard key={title} icon={ICONS[signal ?? kind]} tone={tone} title={title} takeaway={brief}>
        <Notes findings={[finding]} />
        {kind === "lastingRest" ? <MarkChangeLink hint={finding} /> : null}
      </FoldCard>
    );
  });
