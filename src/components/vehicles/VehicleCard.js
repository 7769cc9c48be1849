import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { FUEL_TYPES, MASS_CLASSES } from "../../constants/vehicles.js";
import { useAction } from "../../hooks/useAction.js";
import { useLatestEffect } from "../../hooks/useChangeEffects.js";
import { storage } from "../../services/runtime/storage.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { CarChangesRow } from "../carChanges/CarChangesRow.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { InfoRow } from "../InfoRow.js";
import { BestSpeedRow } from "../steady/BestSpeedRow.js";
import { Touchable } from "../Touchable.js";
import { PumpRows } from "./PumpRows.js";

const detailOf = ({ fuelType, massClass, displacementL, adapterId }) =>
  [
    FUEL_TYPES[fuelType].label,
    displacementL && `${displacementL.toFixed(1)} L`,
    MASS_CLASSES[massClass].label,
  ]
    .filter(Boolean)
    .join(" · ") + (adapterId ? "\nAdapter paired" : "\nNo adapter paired");

/** `guard` wraps each press handler. */
export const VehicleCard = ({ vehicle, guard = (onPress) => onPress }) => {
  const navigation = useNavigation();
  const open = (screen) => guard(() => navigation.navigate(screen, { vehicleId: vehicle.id }));
  const unarchive = useAction(() => storage.vehicles.update(vehicle.id, { archived: false }));
  return (
    <Card>
      <Touchable
        aria-label={`Edit ${vehicle.name}`}
        accessibilityHint={detailOf(vehicle)}
        onPress={open("VehicleForm")}
      >
        <InfoRow
          icon={vehicle.archived ? "archive-outline" : "car"}
          tone={vehicle.archived ? "secondary" : undefined}
          title={vehicle.name}
          detail={detailOf(vehicle)}
        >
          <Icon name="pencil-outline" size={20} tone="secondary" />
        </InfoRow>
      </Touchable>
      <BestSpeedRow vehicle={vehicle} guard={guard} />
      <CarChangesRow vehicleId={vehicle.id} from={useLatestEffect(vehicle.id)} guard={guard} />
      <PumpRows vehicleId={vehicle.id} guard={guard} />
      <ErrorCallout error={unarchive.error} />
      {vehicle.archived ? (
        <Button
          title="Unarchive"
          icon="archive-arrow-up-outline"
          kind="secondary"
          onPress={guard(unarchive.run)}
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            title="Add fill-up"
            icon="plus"
            kind="secondary"
            style={styles.button}
            onPress={open("FillUpForm")}
          />
          <Button
            style={styles.button}
            title={vehicle.adapterId ? "Manage adapter" : "Pair adapter"}
            icon={vehicle.adapterId ? "bluetooth-connect" : "bluetooth"}
            kind="secondary"
            onPress={open("AdapterPairing")}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  button: { flexGrow: 1, maxWidth: "100%" },
});
