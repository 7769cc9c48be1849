import { useFormat } from "../../hooks/useFormat.js";
import { useVehicleCurve } from "../../hooks/useVehicleCurve.js";
import { paragraph } from "../../services/wording/amounts.js";
import {
  LIMITS_FIRST,
  NO_FUEL_REASONS,
  describeBeaten,
  describeTripBest,
} from "../../services/wording/steady.js";
import { ChartCard } from "../report/ChartCard.js";
import { NoteCard } from "../report/NoteCard.js";
import { CurveChart } from "./CurveChart.js";
import { CurveLink } from "./CurveLink.js";
import { SteadyProgress } from "./SteadyProgress.js";

const TITLE = "Best steady speed";
const CHART_HEIGHT = 160;

const CarLink = ({ vehicleId }) => (
  <CurveLink title="Over all this car's trips" vehicleId={vehicleId} from={useVehicleCurve(vehicleId)} />
);

const TripCurveCard = ({ trip, explanation: { fuel, shares, charts } }) => {
  const format = useFormat();
  const curve = charts.steady;
  const takeaway = paragraph(
    describeTripBest(curve, { isMixed: trip.mixed }, format),
    describeBeaten(curve, { lPer100: fuel.lPer100, isHybrid: shares.electricWay !== null }),
    LIMITS_FIRST,
  );
  return (
    <ChartCard title={TITLE} takeaway={takeaway}>
      <CurveChart curve={curve} height={CHART_HEIGHT} />
      <CarLink vehicleId={trip.vehicleId} />
    </ChartCard>
  );
};

export const TripSteadyCard = ({ trip, report, explanation }) => {
  const { steady } = explanation.charts;
  if (trip.mode === "phone") return <NoteCard title={TITLE} takeaway={NO_FUEL_REASONS.phone} />;
  if (steady.bestKmh !== null) return <TripCurveCard trip={trip} explanation={explanation} />;
  return (
    <NoteCard title={TITLE} takeaway={NO_FUEL_REASONS[report.fuel.missing]}>
      {report.fuel.missing ? null : <SteadyProgress curve={steady} />}
      <CarLink vehicleId={trip.vehicleId} />
    </NoteCard>
  );
};
