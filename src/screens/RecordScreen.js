import { Button } from "../components/Button.js";
import { Page } from "../components/Page.js";
import { StartPanel } from "../components/record/StartPanel.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { DemoCard } from "../components/trips/DemoCard.js";
import { useCancelOnLeaving } from "../hooks/useTripStart.js";
import { useVehicles } from "../hooks/useVehicles.js";

export const RecordScreen = ({ navigation }) => {
  useCancelOnLeaving();
  return (
    <Page title="Record">
      <Loaded from={useVehicles()}>
        {(vehicles) => {
          const inUse = vehicles.filter(({ archived }) => !archived);
          return (
            <>
              {inUse.length > 0 ? (
                <StartPanel vehicles={inUse} />
              ) : (
                <EmptyState
                  icon="car"
                  title="Add a car to record with"
                  message="Each trip belongs to a vehicle, so that it can be compared with the ones before."
                >
                  <Button
                    title="Add a vehicle"
                    icon="plus"
                    onPress={() => navigation.navigate("VehicleForm")}
                  />
                </EmptyState>
              )}
              {inUse.some(({ hasTrips }) => hasTrips) ? null : <DemoCard />}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
};
