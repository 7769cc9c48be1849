import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { idleLabelOf } from "../trips/tripWords.js";
import { NoteCard } from "./NoteCard.js";
import { Sentence } from "./Sentence.js";

const FULL_SCORE = 100;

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

/** The deductions speak for themselves. Only a full score needs its sentence, which says what it leaves out. */
export const ScoreCard = ({ finding: { title, text, score, deductions, knowsEngine }, styleCost }) => (
  <NoteCard title={`${title}: ${score}`} takeaway={score === FULL_SCORE && text}>
    <View style={styles.deductions}>
      <Deduction title="Harsh moves" points={deductions.harsh} />
      <Deduction title={idleLabelOf(knowsEngine)} points={deductions.idle} />
      <Deduction title="Speed" points={deductions.uneven + deductions.fast} />
    </View>
    {styleCost ? <Sentence variant="secondary" text={styleCost.text} /> : null}
  </NoteCard>
);

const styles = StyleSheet.create({
  deductions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.small,
  },
  deduction: { flexDirection: "row", alignItems: "baseline", gap: SPACE.tiny, maxWidth: "100%" },
});
