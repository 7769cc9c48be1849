import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { importDrives } from "../../services/runtime/importDrives.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { isRunning, useTransferStore } from "../../stores/transferStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { TransferStatus } from "../privacy/TransferStatus.js";
import { VehicleChooser } from "../record/VehicleChooser.js";
import { LastImportCard } from "./LastImportCard.js";
import { ListReview } from "./ListReview.js";
import { RemarksCard } from "./RemarksCard.js";

const LISTS = "Fuelio, Spritmonitor, Fuelly or a spreadsheet";
const ABOUT_ALL =
  "Drives from Torque, Car Scanner, OBD Fusion, OBD Auto Doctor, a GPX file or this app's own CSV become trips of " +
  `this vehicle, and a list from ${LISTS} becomes its fill-ups. The files are read on this phone.`;
const ABOUT_LISTS =
  `Choose a CSV file from ${LISTS} with columns such as Date, Odometer, Litres, Total cost and Full. ` +
  "It is read on this phone, and no station, note or position is kept.";

/** With `fillUpsOf`, a vehicle's id, it begins with that vehicle and speaks of fill-ups. */
export const ImportPanel = ({ vehicles, fillUpsOf }) => {
  const navigation = useNavigation();
  const lastVehicleId = usePreferenceStore((preferences) => preferences.lastVehicleId);
  const [chosenId, setChosenId] = useState(fillUpsOf ?? lastVehicleId);
  const { task, share, added, lists = [] } = useTransferStore();
  const vehicle = vehicles.find(({ id }) => id === chosenId) ?? vehicles[0];
  const results = (task === "drives" && added) || [];
  const hasAdded = results.some(({ tripIds }) => tripIds.length);
  const [waiting, ...later] = lists;
  const finishList = ({ isSaved }) => {
    useTransferStore.setState({ lists: later });
    if (isSaved && !later.length && !results.length && navigation.isFocused())
      navigation.popTo("FillUps", { vehicleId: vehicle.id });
  };
  return (
    <>
      {waiting ? null : <AppText>{fillUpsOf ? ABOUT_LISTS : ABOUT_ALL}</AppText>}
      <VehicleChooser
        vehicles={vehicles}
        chosen={vehicle}
        onChoose={setChosenId}
        disabled={isRunning({ share })}
      />
      {waiting ? <ListReview key={lists.length} {...waiting} vehicle={vehicle} onDone={finishList} /> : null}
      {/* It is hidden and not removed, since the status forgets the import when it goes. */}
      <View style={waiting ? { display: "none" } : { gap: SPACE.page }}>
        <Card>
          <TransferStatus>
            {hasAdded ? (
              <Button title="Show trips" onPress={() => navigation.popTo("Tabs", { screen: "Trips" })} />
            ) : null}
            <Button
              title={results.length ? "Choose more files" : "Choose files"}
              icon="tray-arrow-down"
              kind={hasAdded ? "secondary" : "primary"}
              onPress={() => importDrives(vehicle)}
            />
          </TransferStatus>
        </Card>
        <RemarksCard results={results} />
        <LastImportCard vehicle={vehicle} />
      </View>
    </>
  );
};
