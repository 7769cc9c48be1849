import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useAction } from "../../hooks/useAction.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { Card } from "../Card.js";
import { saveWord } from "../fillUps/LargeCorrectionButton.js";
import { InfoRow } from "../InfoRow.js";

/** Stands above litres that may be far out, and settles them. Its props are the worded "sensorInDoubt". */
export const SensorQuestion = ({ text, caveat, by, factor, vehicleId, fillUpId }) => {
  const answer = useAction((isSensorRight) =>
    isSensorRight ? saveWord({ vehicleId }, 1) : saveWord({ vehicleId, fillUpId }, factor),
  );
  const choice = { kind: "secondary", disabled: answer.busy, style: styles.answer };
  return (
    <Card>
      <InfoRow icon="scale-unbalanced" tone="warning" title={text} detail={caveat} />
      <View style={styles.answers}>
        <Button
          {...choice}
          title={by === "pump" ? "The pump" : "My figure"}
          onPress={() => answer.run(false)}
        />
        <Button {...choice} title="The adapter" onPress={() => answer.run(true)} />
      </View>
      <ErrorCallout title="Your answer was not saved" error={answer.error} />
    </Card>
  );
};

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  answer: { flexGrow: 1, maxWidth: "100%" },
});
