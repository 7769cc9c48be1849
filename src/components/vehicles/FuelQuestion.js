import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { FUEL_TYPES } from "../../constants/vehicles.js";
import { useAction } from "../../hooks/useAction.js";
import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { Card } from "../Card.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { CorrectTripsField } from "./CorrectTripsField.js";

const labelOf = (fuelType) => FUEL_TYPES[fuelType].label;

/**
 * Asks what to make of a car that `said` another fuel than its vehicle's, and shows nothing while `said` is null.
 * `note` says what holds until then, and `children` are further answers.
 */
export const FuelQuestion = ({ vehicle, said, note, style, children }) => {
  // The sheet outlives the question while it closes.
  const [sheet, setSheet] = useState(null);
  const [correctTrips, setCorrectTrips] = useState(true);
  const correct = async () => {
    await storage.vehicles.update(vehicle.id, { fuelType: sheet.said }, { correctTrips });
    announce(`${vehicle.name} is saved as ${labelOf(sheet.said)}`);
  };
  const keep = useAction(() => storage.vehicles.update(vehicle.id, { saidFuelType: said }));
  return (
    <>
      {said ? (
        <Card title="Which fuel is right?" style={style}>
          <AppText>
            The car says {labelOf(said)}, but {vehicle.name} is saved as {labelOf(vehicle.fuelType)}.
          </AppText>
          <AppText variant="secondary">{note}</AppText>
          <ErrorCallout title="Your answer was not saved" error={keep.error} />
          <View style={styles.answers}>
            <Button
              title={`Change to ${labelOf(said)}`}
              kind="secondary"
              style={styles.answer}
              onPress={() => setSheet({ said, visible: true })}
            />
            <Button
              title={`Keep ${labelOf(vehicle.fuelType)}`}
              kind="secondary"
              style={styles.answer}
              busy={keep.busy}
              onPress={keep.run}
            />
          </View>
          {children}
        </Card>
      ) : null}
      {sheet ? (
        <ConfirmModal
          visible={sheet.visible}
          title={`Save ${vehicle.name} as ${labelOf(sheet.said)}?`}
          confirmTitle="Save"
          onConfirm={correct}
          onClose={() => setSheet({ ...sheet, visible: false })}
          onHidden={() => setSheet((current) => (current?.visible ? current : null))}
        >
          {vehicle.hasTrips ? <CorrectTripsField value={correctTrips} onChange={setCorrectTrips} /> : null}
        </ConfirmModal>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  answer: { flexGrow: 1, maxWidth: "100%" },
});
