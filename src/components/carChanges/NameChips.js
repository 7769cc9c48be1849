import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { Button } from "../Button.js";
import { Callout } from "../Callout.js";

const USUAL_CHANGES = [
  { name: "New tyres", icon: "tire" },
  { name: "Roof box", icon: "bag-suitcase-outline" },
  { name: "Service", icon: "car-wrench" },
  {
    name: "Another fuel",
    icon: "gas-station",
    note: "For another brand or grade, this mark is all that is needed. If the car has gone over to LPG or E85, also change its fuel type, and answer No to correcting its earlier trips.",
  },
];

/** The usual changes to a car. A tap gives `onChange` its name, which the driver may then reword. */
export const NameChips = ({ onChange }) => {
  const [chosen, setChosen] = useState(null);
  const flexBasis = useIsCramped() ? "100%" : "45%";
  return (
    <>
      <View role="group" aria-label="Usual changes" style={styles.chips}>
        {USUAL_CHANGES.map((change) => (
          <Button
            key={change.name}
            title={change.name}
            icon={change.icon}
            kind="secondary"
            style={{ flexGrow: 1, flexBasis }}
            onPress={() => {
              setChosen(change);
              onChange(change.name);
            }}
          />
        ))}
      </View>
      {chosen?.note ? <Callout message={chosen.note} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
});
