import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { awaitsAnswer } from "../../services/analysis/standing.js";
import { loadCar } from "../../services/trips/loadCar.js";
import { knownInWords } from "../../services/wording/pump.js";
import { ErrorCallout } from "../Callout.js";
import { InfoRow, LinkRow } from "../InfoRow.js";
import { SensorRow } from "../sensor/SensorQuestion.js";

const KNOWN_TONES = { class: "secondary", learning: "accentText", known: "good" };

/** While the car is not known, the row leads to the form that asks what it uses. */
const KnownRow = ({ known, onAsk }) => {
  const { title, text } = knownInWords(known, useFormat());
  const row = { icon: "school-outline", tone: KNOWN_TONES[known.level], title, detail: text };
  if (known.next !== "average") return <InfoRow {...row} />;
  return <LinkRow {...row} label={`${title}. ${text}`} onPress={onAsk} />;
};

/** A vehicle's way to its fill-ups, and how well its fuel use is known. `guard` wraps the press handler. */
export const PumpRows = ({ vehicleId, guard = (onPress) => onPress }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const open = (screen) => guard(() => navigation.navigate(screen, { vehicleId }));
  const load = useCallback(
    async (storage) => ({
      car: await loadCar(storage, vehicleId),
      last: (await storage.fillUps.ofVehicle(vehicleId)).at(-1),
    }),
    [vehicleId],
  );
  const { data, error } = useStored(load);
  const { car, last } = data ?? {};
  const large = car?.largeCorrection;
  const isInDoubt = awaitsAnswer(large);
  const isAsking = isInDoubt && large.by === "pump";
  const lastOn = last ? `Last on ${format.date(last.atMs)}` : data ? "None yet" : "…";
  const detail = isAsking ? "A question waits for your answer" : lastOn;
  return (
    <>
      <LinkRow
        icon="gas-station"
        tone={isAsking ? "warning" : last ? undefined : "secondary"}
        title="Fill-ups"
        detail={detail}
        label={`Fill-ups: ${detail}`}
        onPress={open("FillUps")}
      />
      {car && !isInDoubt ? <KnownRow known={car.known} onAsk={open("VehicleForm")} /> : null}
      {large?.by === "average" ? <SensorRow large={large} guard={guard} /> : null}
      <ErrorCallout title="Its fuel use could not be loaded" error={error} />
    </>
  );
};
