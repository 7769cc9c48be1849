import { Button } from "../components/Button.js";
import { Callout } from "../components/Callout.js";
import { Card } from "../components/Card.js";
import { Page } from "../components/Page.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { CompareCard } from "../components/steady/CompareCard.js";
import { GearCard } from "../components/steady/GearCard.js";
import { SteadyHeroCard } from "../components/steady/SteadyHeroCard.js";
import { SteadyProgress } from "../components/steady/SteadyProgress.js";
import { TimeBehindCard } from "../components/steady/TimeBehindCard.js";
import { DISCLAIMERS } from "../constants/disclaimers.js";
import { useVehicleCurve } from "../hooks/useVehicleCurve.js";
import { HYBRID_BEATS_BEST, NO_FUEL_REASONS, STEADY_METHOD } from "../services/wording/steady.js";

/** The one thing that the driver can do about missing fuel figures, if there is one. */
const remedyFor = ({ missingFuel, vehicle }) => {
  if (missingFuel === "phone" && !vehicle.adapterId && !vehicle.demo)
    return ["Pair adapter", "AdapterPairing"];
  if (missingFuel === "needsDisplacement" && !vehicle.displacementL)
    return ["Add engine size", "VehicleForm"];
  return null;
};

const NoFuel = ({ missingFuel, vehicle, navigation }) => {
  const [title, screen] = remedyFor({ missingFuel, vehicle }) ?? [];
  const isReady = !title && (missingFuel === "phone" || missingFuel === "needsDisplacement");
  const message = isReady
    ? "Record a trip with the adapter connected, and the curve starts here."
    : NO_FUEL_REASONS[missingFuel];
  return (
    <EmptyState icon="speedometer" title={`No curve for ${vehicle.name}`} message={message}>
      {title ? (
        <Button title={title} onPress={() => navigation.navigate(screen, { vehicleId: vehicle.id })} />
      ) : null}
    </EmptyState>
  );
};

const VehicleCurve = ({ vehicle, curve, pricePerL }) => (
  <>
    {curve.bestKmh === null ? (
      <Card shape="hero" title={vehicle.name}>
        <SteadyProgress curve={curve} />
      </Card>
    ) : (
      <>
        <SteadyHeroCard vehicle={vehicle} curve={curve} />
        {curve.gear ? <GearCard gear={curve.gear} /> : null}
        <CompareCard curve={curve} pricePerL={pricePerL} />
        {vehicle.fuelType === "hybrid" ? <Callout message={HYBRID_BEATS_BEST} /> : null}
      </>
    )}
    <TimeBehindCard curve={curve} />
    <Callout title="How this is worked out" message={`${STEADY_METHOD} ${DISCLAIMERS.estimates}`} />
  </>
);

export const SteadySpeedScreen = ({ route, navigation }) => (
  <Page title="Best steady speed" back>
    <Loaded from={useVehicleCurve(route.params.vehicleId)}>
      {(data) => {
        if (!data) return <EmptyState icon="car-off" title="This vehicle has been deleted" />;
        return data.missingFuel ? <NoFuel {...data} navigation={navigation} /> : <VehicleCurve {...data} />;
      }}
    </Loaded>
  </Page>
);
