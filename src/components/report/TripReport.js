import { View } from "react-native";
import { DISCLAIMERS } from "../../constants/disclaimers.js";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useVehicleCurve } from "../../hooks/useVehicleCurve.js";
import { describeTrip } from "../../services/analysis/describeTrip.js";
import { AiReportCard } from "../aiReport/AiReportCard.js";
import { AppText } from "../AppText.js";
import { ErrorBoundary } from "../ErrorBoundary.js";
import { TripDataActions } from "../privacy/TripDataActions.js";
import { TripSteadyCard } from "../steady/TripSteadyCard.js";
import { BreakdownCard } from "./BreakdownCard.js";
import { ComparisonCard } from "./ComparisonCard.js";
import { DeleteTripButton } from "./DeleteTripButton.js";
import { ElevationCard } from "./ElevationCard.js";
import { EngineCard } from "./EngineCard.js";
import { HeroCard } from "./HeroCard.js";
import { RouteCard } from "./RouteCard.js";
import { ScoreCard } from "./ScoreCard.js";
import { StoryCard } from "./StoryCard.js";
import { TimelineCard } from "./TimelineCard.js";
import { TripByline } from "./TripByline.js";
import { TripTiles } from "./TripTiles.js";
import { TrustNotes } from "./TrustNotes.js";

const Findings = ({ stored }) => {
  const { trip, report, route } = stored;
  const car = useVehicleCurve(trip.vehicleId);
  const { headline, sentences, takeaways, notes, engineNotes, knowsEngine } = describeTrip(
    stored,
    useFormat(),
    car.data?.curve,
  );
  return (
    <>
      <TripByline trip={trip} />
      <HeroCard trip={trip} headline={headline} />
      <TripTiles trip={trip} report={report} knowsEngine={knowsEngine} />
      <TrustNotes notes={notes} />
      <TimelineCard trip={trip} timeline={report.timeline} takeaway={takeaways.timeline} />
      <BreakdownCard report={report} takeaway={takeaways.breakdown} />
      <ElevationCard elevation={report.elevation} takeaway={takeaways.elevation} />
      <ComparisonCard trip={trip} takeaway={takeaways.comparison} />
      <StoryCard headline={headline} sentences={sentences} />
      <ScoreCard trip={trip} report={report} knowsEngine={knowsEngine} takeaway={takeaways.score} />
      <TripSteadyCard trip={trip} report={report} />
      <EngineCard notes={engineNotes} />
      {route ? <RouteCard trip={trip} route={route} /> : null}
      <AiReportCard trip={trip} />
    </>
  );
};

/** `stored` is what `loadReport` gives. A report that cannot be drawn can still be exported or deleted. */
export const TripReport = ({ stored }) => (
  <>
    <ErrorBoundary>
      <Findings stored={stored} />
    </ErrorBoundary>
    <View style={{ gap: SPACE.small }}>
      <TripDataActions trip={stored.trip} hasRoute={Boolean(stored.route)} />
      <DeleteTripButton trip={stored.trip} />
    </View>
    <AppText variant="caption" center>
      {DISCLAIMERS.estimates}
    </AppText>
  </>
);
