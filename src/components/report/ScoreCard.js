import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { idleLabelOf } from "../trips/tripWords.js";
import { FoldCard } from "./FoldCard.js";
import { Notes } from "./Notes.js";

const Deduction = ({ title, points }) => (
  <View
    accessible
    role="group"
    aria-label={`${title}: ${countOf(points, "point")} off`}
    style={styles.deduction}
  >
    <AppText variant="secondary">{title}</AppText>
    <AppText variant="strong" tone={points > 0 ? "warning" : "good"}>
      {points > 0 ? `−${points}` : "0"}
    </AppText>
  </View>
);

/** The three deductions, and the sentences of the score and of the style cost. */
export const ScoreCard = ({ findings }) => {
  const [{ title, score, deductions, knowsEngine }] = findings;
  return (
    <FoldCard icon="steering" title={`${title}: ${score}`} label="What the score lost">
      <View style={styles.deductions}>
        <Deduction title="Harsh moves" points={deductions.harsh} />
        <Deduction title={idleLabelOf(knowsEngine)} points={deductions.idle} />
        <Deduction title="Speed" points={deductions.uneven + deductions.fast} />
      </View>
      <Notes findings={findings} />
    </FoldCard>
  );
};

const styles = StyleSheet.create({
  deductions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.small,
  },
  deduction: { flexDirection: "row", alignItems: "baseline", gap: SPACE.tiny, maxWidth: "100%" },
});
