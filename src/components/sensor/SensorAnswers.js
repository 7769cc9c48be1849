import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useAction } from "../../hooks/useAction.js";
import { awaitsAnswer } from "../../services/analysis/standing.js";
import { storage } from "../../services/runtime/storage.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";

/**
 * The driver's word on a car's `large` correction: its two answers while it waits, and then the way to take one back.
 * `guard` wraps each press handler.
 */
export const SensorAnswers = ({ large, guard = (onPress) => onPress }) => {
  const { vehicleId, fillUpId, factor, by } = large;
  const answer = useAction((agreedFactor) =>
    fillUpId
      ? storage.fillUps.update(fillUpId, { agreedFactor })
      : storage.vehicles.update(vehicleId, { agreedFactor }),
  );
  const choice = { kind: "secondary", disabled: answer.busy, style: styles.answer };
  return (
    <>
      {awaitsAnswer(large) ? (
        <View style={styles.answers}>
          <Button
            {...choice}
            title={by === "pump" ? "The pump" : "My figure"}
            onPress={guard(() => answer.run(factor))}
          />
          <Button {...choice} title="The adapter" onPress={guard(() => answer.run(1))} />
        </View>
      ) : (
        <Button
          title="Change my answer"
          kind="plain"
          busy={answer.busy}
          onPress={guard(() => answer.run(null))}
        />
      )}
      <ErrorCallout title="Your answer was not saved" error={answer.error} />
    </>
  );
};

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  answer: { flexGrow: 1, maxWidth: "100%" },
});
