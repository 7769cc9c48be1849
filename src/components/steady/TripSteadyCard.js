import { useFormat } from "../../hooks/useFormat.js";
import { useVehicleCurve } from "../../hooks/useVehicleCurve.js";
import { NOT_ENOUGH, describeMissing, describeTripBest } from "../../services/wording/steady.js";
import { FoldCard } from "../report/FoldCard.js";
import { Sentence } from "../report/Sentence.js";
import { CurveChart } from "./CurveChart.js";
import { CurveLink } from "./CurveLink.js";

const TITLE = "Best steady speed";
const CHART_HEIGHT = 124;

const CarLink = ({ vehicleId }) => (
  <CurveLink title="Over all this car's trips" vehicleId={vehicleId} from={useVehicleCurve(vehicleId)} />
);

/** Only a trip with measured fuel has one. */
export const TripSteadyCard = ({ trip, explanation: { fuel, shares, charts } }) => {
  const format = useFormat();
  const curve = charts.steady;
  if (fuel.source === null) return null;
  const hasBest = curve.bestKmh !== null;
  const facts = { isMixed: trip.mixed, lPer100: fuel.lPer100, isHybrid: shares.electricWay !== null };
  const { text, detail } = hasBest
    ? describeTripBest(curve, facts, format)
    : { text: NOT_ENOUGH, detail: describeMissing(curve) };
  const chart = (open) => <CurveChart curve={curve} height={CHART_HEIGHT} isBrief hasLegend={open} />;
  return (
    <FoldCard title={TITLE} takeaway={text} {...(hasBest ? { chart } : { icon: "speedometer" })}>
      <Sentence variant="secondary" text={detail} />
      <CarLink vehicleId={trip.vehicleId} />
    </FoldCard>
  );
};
