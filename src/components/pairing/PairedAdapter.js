import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { fuelOutlook, listReadings } from "../../services/obd/describeCar.js";
import { storage } from "../../services/runtime/storage.js";
import { contradicts } from "../../utils/fuelWord.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Callout } from "../Callout.js";
import { Card } from "../Card.js";
import { ConfirmButton } from "../ConfirmButton.js";
import { Icon, IconBadge } from "../Icon.js";
import { FuelQuestion } from "../vehicles/FuelQuestion.js";
import { EngineSizeCard } from "./EngineSizeCard.js";

const TONES = { measured: "good", estimated: "accentText", none: "warning" };

const ReadingsCard = ({ vehicle }) => (
  <Card title="What this car reports">
    {listReadings(vehicle).map(({ label, isReported }) => (
      <View key={label} accessible style={styles.reading}>
        <Icon
          name={isReported ? "check-circle" : "minus-circle-outline"}
          tone={isReported ? "good" : "secondary"}
          size={20}
        />
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="secondary">{isReported ? "Yes" : "No"}</AppText>
      </View>
    ))}
  </Card>
);

/** `namedFuelType` is what the car said as it was paired, if that was just now. */
export const PairedAdapter = ({ vehicle, namedFuelType, onSearch, onUnpaired }) => {
  const { kind, quality, title, message } = fuelOutlook(vehicle);
  const unpair = async () => {
    await storage.vehicles.update(vehicle.id, { adapterId: null, supportedPids: [] });
    onUnpaired();
  };
  return (
    <>
      <Card shape="hero" style={styles.hero}>
        <IconBadge name="bluetooth-connect" tone="good" size={64} />
        <AppText variant="section" center>
          Adapter paired
        </AppText>
        <AppText tone="secondary" center>
          When you start a trip in {vehicle.name}, it connects by itself.
        </AppText>
      </Card>
      <FuelQuestion
        vehicle={vehicle}
        said={contradicts(namedFuelType, vehicle) ? namedFuelType : null}
        note="If the adapter is in another car, unpair it here and pair it with that one."
      />
      <Callout tone={TONES[quality]} icon="gas-station" title={title} message={message} />
      {kind === "needsDisplacement" ? <EngineSizeCard vehicle={vehicle} /> : null}
      <ReadingsCard vehicle={vehicle} />
      <Button title="Pair another adapter" kind="secondary" onPress={onSearch} />
      <ConfirmButton
        title="Unpair"
        kind="caution"
        question="Unpair this adapter?"
        message="New trips will be recorded with the phone alone. Earlier trips keep their figures."
        confirmTitle="Unpair adapter"
        destructive
        onConfirm={unpair}
      />
    </>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: "center", padding: SPACE.hero },
  reading: { flexDirection: "row", alignItems: "center", gap: SPACE.medium },
  label: { flex: 1 },
});
