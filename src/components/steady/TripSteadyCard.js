import { useFormat } from "../../hooks/useFormat.js";
import { useVehicleCurve } from "../../hooks/useVehicleCurve.js";
import { WHOLE_FUEL_SHARE } from "../../services/analysis/accountFor.js";
import {
  LIMITS_FIRST,
  NO_FUEL_REASONS,
  bestSpeed,
  describeBest,
} from "../../services/analysis/steady/describeSteady.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { ChartCard } from "../report/ChartCard.js";
import { CurveChart } from "./CurveChart.js";
import { CurveLink } from "./CurveLink.js";
import { SteadyProgress } from "./SteadyProgress.js";

const TITLE = "Best steady speed";

const TripCurve = ({ trip, curve }) => {
  const format = useFormat();
  const { figure, unit } = bestSpeed(curve, format);
  const source = trip.mixed ? "From the part of this trip that had the adapter." : "From this trip alone.";
  return (
    <>
      <AppText variant="figure">
        {figure} {unit}
      </AppText>
      <AppText variant="secondary">
        {source} {describeBest(curve, format)}
      </AppText>
      <CurveChart curve={curve} />
    </>
  );
};

const AdapterTripCard = ({ trip, report: { steady, fuel } }) => {
  const car = useVehicleCurve(trip.vehicleId);
  const answered = steady?.bestKmh != null;
  return (
    <Card title={TITLE}>
      {fuel.missing ? <AppText variant="secondary">{NO_FUEL_REASONS[fuel.missing]}</AppText> : null}
      {answered ? <TripCurve trip={trip} curve={steady} /> : null}
      {!answered && !fuel.missing ? <SteadyProgress curve={steady} /> : null}
      {answered ? <AppText variant="secondary">{LIMITS_FIRST}</AppText> : null}
      <CurveLink title="Over all this car's trips" vehicleId={trip.vehicleId} from={car} />
    </Card>
  );
};

export const TripSteadyCard = ({ trip, report }) =>
  trip.mode === "phone" ? (
    <ChartCard title={TITLE} takeaway={NO_FUEL_REASONS.phone} />
  ) : (
    <AdapterTripCard trip={trip} report={report} />
  );
