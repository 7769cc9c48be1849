import { Button } from "../components/Button.js";
import { ImportPanel } from "../components/imports/ImportPanel.js";
import { Page } from "../components/Page.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { useVehicles } from "../hooks/useVehicles.js";

export const ImportDrivesScreen = ({ navigation, route: { params: { fillUpsOf } = {} } }) => (
  <Page back title={fillUpsOf ? "Import fill-ups" : "Import drives"}>
    <Loaded from={useVehicles()}>
      {(vehicles) => {
        const inUse = vehicles.filter(({ id, archived }) => !archived || id === fillUpsOf);
        return inUse.length > 0 ? (
          <ImportPanel vehicles={inUse} fillUpsOf={fillUpsOf} />
        ) : (
          <EmptyState
            icon="car"
            title="Add the car that you drove"
            message="Drives from Torque, Car Scanner, OBD Fusion, OBD Auto Doctor or a GPX file become trips of one of your vehicles."
          >
            <Button title="Add a vehicle" icon="plus" onPress={() => navigation.navigate("VehicleForm")} />
          </EmptyState>
        );
      }}
    </Loaded>
  </Page>
);
