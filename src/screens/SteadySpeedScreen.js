import { useCallback } from "react";
import { AppText } from "../components/AppText.js";
import { FigureHeroCard } from "../components/FigureHeroCard.js";
import { Page } from "../components/Page.js";
import { FoldCard } from "../components/report/FoldCard.js";
import { Notes } from "../components/report/Notes.js";
import { SensorQuestion } from "../components/sensor/SensorQuestion.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { GearCard } from "../components/steady/GearCard.js";
import { NoFuelCard } from "../components/steady/NoFuelCard.js";
import { PlanAndCurve } from "../components/steady/PlanAndCurve.js";
import { SteadyHeroCard } from "../components/steady/SteadyHeroCard.js";
import { SteadyProgress } from "../components/steady/SteadyProgress.js";
import { TimeBehindCard } from "../components/steady/TimeBehindCard.js";
import { AskAverageButton } from "../components/vehicles/AskAverageButton.js";
import { DISCLAIMERS } from "../constants/disclaimers.js";
import { useStored } from "../hooks/useStored.js";
import { loadPlan } from "../services/trips/loadPlan.js";
import { SPEED_COSTS, STEADY_METHOD, describeUnknown, whyBestIsBeaten } from "../services/wording/steady.js";

const Explained = ({ icon, title, paragraphs }) => (
  <FoldCard icon={icon} title={title} label={title}>
    <Notes findings={paragraphs.map((text) => ({ text }))} />
  </FoldCard>
);

const Lead = ({ loaded: { vehicle, car, curve, bySpeed } }) => {
  if (!bySpeed) return <FigureHeroCard name={vehicle.name} sentence={describeUnknown(car)} />;
  if (curve.bestKmh !== null) return <SteadyHeroCard vehicle={vehicle} curve={curve} />;
  return <AppText variant="secondary">{vehicle.name}</AppText>;
};

const SpeedCosts = ({ loaded, journeyId }) => {
  const { vehicle, car, curve, bySpeed, missingFuel } = loaded;
  const hasBest = curve.bestKmh !== null;
  return (
    <>
      <SensorQuestion car={car} />
      <Lead loaded={loaded} />
      {!hasBest && !missingFuel ? <SteadyProgress curve={curve} /> : null}
      {bySpeed ? <PlanAndCurve loaded={loaded} journeyId={journeyId} /> : null}
      <AskAverageButton
        vehicleId={vehicle.id}
        car={car}
        averageTitle="Enter what it uses"
        isHidden={bySpeed !== null || car.awaitsTrips}
      />
      {missingFuel ? <NoFuelCard missingFuel={missingFuel} vehicle={vehicle} /> : null}
      {curve.gear && hasBest ? <GearCard gear={curve.gear} /> : null}
      {vehicle.fuelType === "hybrid" && hasBest ? (
        <Explained
          icon="battery-charging"
          title="Why cruising can beat the best speed"
          paragraphs={[whyBestIsBeaten(true)]}
        />
      ) : null}
      <TimeBehindCard curve={curve} />
      {bySpeed ? (
        <Explained
          icon="help-circle-outline"
          title="How this is worked out"
          paragraphs={[...STEADY_METHOD, DISCLAIMERS.estimates]}
        />
      ) : null}
    </>
  );
};

/** With a `journeyId`, the plan opens on that journey's fast part. */
export const SteadySpeedScreen = ({ route }) => {
  const { vehicleId, journeyId } = route.params;
  const stored = useStored(
    useCallback((storage) => loadPlan(storage, vehicleId, journeyId), [vehicleId, journeyId]),
  );
  return (
    <Page title={SPEED_COSTS} back>
      <Loaded from={stored}>
        {(loaded) =>
          loaded ? (
            <SpeedCosts loaded={loaded} journeyId={journeyId} />
          ) : (
            <EmptyState icon="car-off" title="This vehicle has been deleted" />
          )
        }
      </Loaded>
    </Page>
  );
};
