import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useAction } from "../../hooks/useAction.js";
import { Button } from "../Button.js";
import { Callout, ErrorCallout } from "../Callout.js";
import { saveWord } from "../fillUps/LargeCorrectionButton.js";

/** Stands above litres that may be far out, and settles them. Its props are the worded "sensorInDoubt". */
export const SensorQuestion = ({ text, caveat, by, factor, vehicleId, fillUpId }) => {
  const answer = useAction((isSensorRight) =>
    isSensorRight ? saveWord({ vehicleId }, 1) : saveWord({ vehicleId, fillUpId }, factor),
  );
  const choice = { kind: "secondary", disabled: answer.busy, style: styles.answer };
  return (
    <Callout tone="warning" title={text} message={caveat}>
      <View style={styles.answers}>
        <Button
          {...choice}
          title={by === "pump" ? "The pump" : "My figure"}
          onPress={() => answer.run(false)}
        />
        <Button {...choice} title="The adapter" onPress={() => answer.run(true)} />
      </View>
      <ErrorCallout title="Your answer was not saved" error={answer.error} />
    </Callout>
  );
};

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small, paddingTop: SPACE.tiny },
  answer: { flexGrow: 1, maxWidth: "100%" },
});
