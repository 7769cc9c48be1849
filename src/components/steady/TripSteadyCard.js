import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../hooks/useFormat.js";
import { useVehicleCurve } from "../../hooks/useVehicleCurve.js";
import { NOT_ENOUGH, SPEED_COSTS, describeMissing, describeTripBest } from "../../services/wording/steady.js";
import { FoldCard } from "../report/FoldCard.js";
import { Sentence } from "../report/Sentence.js";
import { CurveChart } from "./CurveChart.js";
import { CurveLink } from "./CurveLink.js";

const TITLE = "Best steady speed";
const CHART_HEIGHT = 124;

const CarLink = ({ vehicleId }) => (
  <CurveLink title="Over all this car's trips" vehicleId={vehicleId} from={useVehicleCurve(vehicleId)} />
);

const CarRow = ({ vehicleId }) => {
  const navigation = useNavigation();
  const open = () => navigation.navigate("SteadySpeed", { vehicleId });
  return <FoldCard icon="speedometer" title={SPEED_COSTS} label={SPEED_COSTS} onPress={open} />;
};

/** A trip with no measured fuel has no curve of its own, and only leads to its car's. `phases` is that finding. */
export const TripSteadyCard = ({ trip, explanation: { fuel, charts }, phases }) => {
  const format = useFormat();
  const curve = charts.steady;
  if (fuel.source === null) return <CarRow vehicleId={trip.vehicleId} />;
  const hasBest = curve.bestKmh !== null;
  const { text, detail } = hasBest
    ? describeTripBest(curve, { ...phases, isMixed: trip.mixed }, format)
    : { text: NOT_ENOUGH, detail: describeMissing(curve) };
  const chart = (open) => <CurveChart loaded={{ curve }} height={CHART_HEIGHT} isBrief hasLegend={open} />;
  return (
    <FoldCard title={TITLE} takeaway={text} {...(hasBest ? { chart } : { icon: "speedometer" })}>
      <Sentence variant="secondary" text={detail} />
      <CarLink vehicleId={trip.vehicleId} />
    </FoldCard>
  );
};
