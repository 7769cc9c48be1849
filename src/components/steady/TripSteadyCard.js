import { useFormat } from "../../hooks/useFormat.js";
import { useVehicleCurve } from "../../hooks/useVehicleCurve.js";
import { correctCurve } from "../../services/analysis/steady/tripCurve.js";
import { paragraph } from "../../services/wording/amounts.js";
import {
  LIMITS_FIRST,
  NO_FUEL_REASONS,
  bestSpeed,
  describeBeaten,
  describeBest,
} from "../../services/wording/steady.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { ChartCard } from "../report/ChartCard.js";
import { Sentence } from "../report/Sentence.js";
import { CurveChart } from "./CurveChart.js";
import { CurveLink } from "./CurveLink.js";
import { SteadyProgress } from "./SteadyProgress.js";

const TITLE = "Best steady speed";

const TripCurve = ({ trip, report, fuel }) => {
  const format = useFormat();
  const curve = correctCurve(report.steady, fuel.correction);
  const { figure, unit } = bestSpeed(curve, format);
  const text = paragraph(
    trip.mixed ? "From the part of this trip that had the adapter." : "From this trip alone.",
    describeBest(curve, format),
    describeBeaten(curve, { lPer100: fuel.lPer100, isHybrid: report.electricShare !== null }),
  );
  return (
    <>
      <AppText variant="figure">
        {figure} {unit}
      </AppText>
      <Sentence variant="secondary" text={text} />
      <CurveChart curve={curve} />
      <AppText variant="secondary">{LIMITS_FIRST}</AppText>
    </>
  );
};

const Answer = ({ trip, report, fuel }) => {
  if (report.fuel.missing)
    return <AppText variant="secondary">{NO_FUEL_REASONS[report.fuel.missing]}</AppText>;
  if (report.steady.bestKmh === null) return <SteadyProgress curve={report.steady} />;
  return <TripCurve trip={trip} report={report} fuel={fuel} />;
};

const CarLink = ({ vehicleId }) => (
  <CurveLink title="Over all this car's trips" vehicleId={vehicleId} from={useVehicleCurve(vehicleId)} />
);

/** `fuel` is that of the trip's explanation. */
export const TripSteadyCard = ({ trip, report, fuel }) =>
  trip.mode === "phone" ? (
    <ChartCard title={TITLE} takeaway={NO_FUEL_REASONS.phone} />
  ) : (
    <Card title={TITLE}>
      <Answer trip={trip} report={report} fuel={fuel} />
      <CarLink vehicleId={trip.vehicleId} />
    </Card>
  );
