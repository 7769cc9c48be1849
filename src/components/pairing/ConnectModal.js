import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { explainError } from "../../utils/errors.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Callout } from "../Callout.js";
import { Icon } from "../Icon.js";
import { SheetModal } from "../SheetModal.js";

const STEPS = {
  connect: "Connecting to the adapter",
  findCar: "Finding the car",
  listValues: "Reading what it reports",
};
const MARKS = {
  done: { name: "check-circle", tone: "good" },
  failed: { name: "close-circle", tone: "danger" },
  waiting: { name: "circle-outline", tone: "secondary" },
};

const Step = ({ label, state }) => {
  const { accent } = usePalette();
  return (
    <View accessible role="listitem" aria-label={`${label}: ${state}`} style={styles.step}>
      <View style={styles.mark}>
        {state === "running" ? <ActivityIndicator aria-hidden color={accent} /> : <Icon {...MARKS[state]} />}
      </View>
      <AppText tone={state === "waiting" ? "secondary" : "text"}>{label}</AppText>
    </View>
  );
};

export const ConnectModal = ({ pairing: { isOpen, device, step = "connect", error, retry, cancel } }) => {
  const reached = Object.keys(STEPS).indexOf(step);
  const stateOf = (index) => {
    if (index !== reached) return index < reached ? "done" : "waiting";
    return error ? "failed" : "running";
  };
  return (
    <SheetModal visible={isOpen} title={device?.name ?? "Adapter"} onClose={cancel}>
      <View role="list" style={styles.steps}>
        {Object.values(STEPS).map((label, index) => (
          <Step key={label} label={label} state={stateOf(index)} />
        ))}
      </View>
      {error ? (
        <Callout
          tone="danger"
          title={error.kind ? "No response. Check the ignition is on" : "The adapter could not be saved"}
          message={explainError(error)}
        />
      ) : (
        <AppText variant="secondary">
          If your phone asks to pair, accept. An older car can take 20 seconds to answer.
        </AppText>
      )}
      <View style={styles.buttons}>
        {error ? <Button title="Retry" icon="refresh" onPress={retry} /> : null}
        <Button title="Cancel" kind="plain" onPress={cancel} />
      </View>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  steps: { gap: SPACE.medium },
  step: { flexDirection: "row", alignItems: "center", gap: SPACE.medium },
  mark: { width: 24, height: 24, alignItems: "center", justifyContent: "center" },
  buttons: { gap: SPACE.small },
});
