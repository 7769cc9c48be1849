import { useState } from "react";
import { Button } from "../Button.js";
import { Icon } from "../Icon.js";
import { RowCard } from "../InfoRow.js";
import { SheetModal } from "../SheetModal.js";
import { VehicleChoices, vehicleRowOf } from "../vehicles/VehicleChoices.js";

export const VehicleChooser = ({ vehicles, chosen, onChoose, disabled }) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (vehicles.length === 1) return <RowCard {...vehicleRowOf(chosen)} />;
  return (
    <>
      <RowCard
        {...vehicleRowOf(chosen)}
        aria-label={`Vehicle: ${chosen.name}. Change`}
        disabled={disabled}
        onPress={() => setOpen(true)}
      >
        <Icon name="unfold-more-horizontal" tone="secondary" />
      </RowCard>
      <SheetModal visible={open} title="Which vehicle?" onClose={close}>
        <VehicleChoices
          vehicles={vehicles}
          chosen={chosen}
          onChoose={(id) => {
            onChoose(id);
            close();
          }}
        />
        <Button title="Cancel" kind="plain" onPress={close} />
      </SheetModal>
    </>
  );
};
