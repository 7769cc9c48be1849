import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { FUEL_TYPES } from "../../constants/vehicles.js";
import { Button } from "../Button.js";
import { Icon } from "../Icon.js";
import { InfoRow, RowCard } from "../InfoRow.js";
import { SheetModal } from "../SheetModal.js";
import { Touchable } from "../Touchable.js";

const rowOf = ({ name, fuelType, adapterId }) => ({
  icon: "car",
  title: name,
  detail: `${FUEL_TYPES[fuelType].label} · ${adapterId ? "Adapter paired" : "No adapter"}`,
});

export const VehicleChooser = ({ vehicles, chosen, onChoose, disabled }) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (vehicles.length === 1) return <RowCard {...rowOf(chosen)} />;
  return (
    <>
      <RowCard
        {...rowOf(chosen)}
        aria-label={`Vehicle: ${chosen.name}. Change`}
        disabled={disabled}
        onPress={() => setOpen(true)}
      >
        <Icon name="unfold-more-horizontal" tone="secondary" />
      </RowCard>
      <SheetModal visible={open} title="Which vehicle?" onClose={close}>
        <View role="radiogroup" aria-label="Vehicle" style={styles.choices}>
          {vehicles.map((vehicle) => (
            <Touchable
              key={vehicle.id}
              role="radio"
              aria-label={vehicle.name}
              aria-checked={vehicle === chosen}
              onPress={() => {
                onChoose(vehicle.id);
                close();
              }}
            >
              <InfoRow {...rowOf(vehicle)}>{vehicle === chosen ? <Icon name="check" /> : null}</InfoRow>
            </Touchable>
          ))}
        </View>
        <Button title="Cancel" kind="plain" onPress={close} />
      </SheetModal>
    </>
  );
};

const styles = StyleSheet.create({
  choices: { gap: SPACE.page },
});
