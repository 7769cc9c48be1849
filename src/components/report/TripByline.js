import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { AppText } from "../AppText.js";
import { OriginTag } from "../trips/OriginTag.js";
import { modeLabelOf, whenOf } from "../trips/tripWords.js";

export const TripByline = ({ trip }) => (
  <View style={styles.byline}>
    <AppText variant="secondary" style={styles.words}>
      {[
        whenOf(trip, useFormat()),
        trip.vehicleName,
        modeLabelOf(trip),
        trip.endedBy === "interrupted" && "Cut short",
      ]
        .filter(Boolean)
        .join(" · ")}
    </AppText>
    <OriginTag trip={trip} />
  </View>
);

const styles = StyleSheet.create({
  byline: { flexDirection: "row", alignItems: "center", gap: SPACE.small, marginTop: -SPACE.small },
  words: { flex: 1 },
});
