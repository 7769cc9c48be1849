import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { tripInWords } from "../../services/wording/journey.js";
import { AppText } from "../AppText.js";
import { Button, IconButton } from "../Button.js";
import { Sentence } from "../report/Sentence.js";
import { whenOf } from "../trips/tripWords.js";
import { TAKE_OUT, TakeOutModal } from "./TakeOutModal.js";

/** The trip whose dot is picked, with buttons for whoever cannot drag. A missing handler disables its button. */
export const PickedTrip = ({ trip, loaded, onEarlier, onLater }) => {
  const navigation = useNavigation();
  const format = useFormat();
  // The sheet keeps the trip that it was opened for, whichever is picked while it is up.
  const [sheet, setSheet] = useState({ visible: false, trip });
  const [when, lines] = [whenOf(trip, format), tripInWords(trip, loaded, format)];
  return (
    <>
      <View style={[styles.stepper, { backgroundColor: usePalette().control }]}>
        <IconButton icon="chevron-left" label="Earlier trip" disabled={!onEarlier} onPress={onEarlier} />
        <View
          accessible
          role="group"
          aria-live="polite"
          aria-label={[when, ...lines].join(". ")}
          style={styles.words}
        >
          <AppText variant="strong" center>
            {when}
          </AppText>
          <Sentence variant="secondary" center text={lines.join("\n")} />
        </View>
        <IconButton icon="chevron-right" label="Later trip" disabled={!onLater} onPress={onLater} />
      </View>
      <View style={styles.buttons}>
        <Button
          title="Open report"
          kind="secondary"
          style={styles.button}
          onPress={() => navigation.navigate("TripReport", { tripId: trip.id })}
        />
        <Button
          title={TAKE_OUT}
          kind="plain"
          style={styles.button}
          onPress={() => setSheet({ visible: true, trip })}
        />
      </View>
      <TakeOutModal {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />
    </>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.row,
  },
  words: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  button: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: SPACE.small },
});
