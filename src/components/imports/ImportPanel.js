import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { importDrives } from "../../services/runtime/importDrives.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { useTransferStore } from "../../stores/transferStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { TransferStatus } from "../privacy/TransferStatus.js";
import { VehicleChooser } from "../record/VehicleChooser.js";
import { RemarksCard } from "./RemarksCard.js";

export const ImportPanel = ({ vehicles }) => {
  const navigation = useNavigation();
  const lastVehicleId = usePreferenceStore((preferences) => preferences.lastVehicleId);
  const [chosenId, setChosenId] = useState(lastVehicleId);
  const { task, share, added } = useTransferStore();
  const vehicle = vehicles.find(({ id }) => id === chosenId) ?? vehicles[0];
  const results = (task === "drives" && added) || [];
  const hasAdded = results.some(({ tripIds }) => tripIds.length);
  return (
    <>
      <AppText>
        Drives from Torque, Car Scanner, OBD Fusion, OBD Auto Doctor, a GPX file or this app&apos;s own CSV
        become trips of this vehicle. The files are read on this phone.
      </AppText>
      <VehicleChooser
        vehicles={vehicles}
        chosen={vehicle}
        onChoose={setChosenId}
        disabled={share !== undefined}
      />
      <Card>
        <TransferStatus>
          {hasAdded ? <Button title="Show trips" onPress={() => navigation.goBack()} /> : null}
          <Button
            title={results.length ? "Choose more files" : "Choose files"}
            icon="tray-arrow-down"
            kind={hasAdded ? "secondary" : "primary"}
            onPress={() => importDrives(vehicle)}
          />
        </TransferStatus>
      </Card>
      <RemarksCard results={results} />
    </>
  );
};
