import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { RowBadge } from "../Icon.js";
import { FoldCard } from "./FoldCard.js";
import { Sentence } from "./Sentence.js";

const SIGNAL_ICONS = {
  dtc_present: "engine-outline",
  coolant_slow: "coolant-temperature",
  high_idle_rpm: "gauge-full",
  low_voltage: "car-battery",
};

const TITLE = "Engine";

const Note = ({ signal, title, text, caveat }) => (
  <View style={styles.note}>
    {signal ? <RowBadge name={SIGNAL_ICONS[signal]} tone="warning" /> : null}
    <View style={styles.words}>
      <Sentence variant="secondary" tone="text" text={`${title}. ${text}`} />
      <AppText variant="caption">{caveat}</AppText>
    </View>
  </View>
);

/** Any signal from the engine, and the warm-up, each with its caveat. A warm-up alone needs no acting on, and folds. */
export const EngineCard = ({ findings }) => {
  const [first] = findings;
  if (!first) return null;
  return first.signal ? (
    <Card title={TITLE} style={styles.card}>
      {findings.map((finding) => (
        <Note key={finding.title} {...finding} />
      ))}
    </Card>
  ) : (
    <FoldCard title={TITLE} takeaway={`${first.title}. ${first.text}`} label="About the warm-up">
      <AppText variant="secondary">{first.caveat}</AppText>
    </FoldCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.small },
  note: { flexDirection: "row", gap: SPACE.medium },
  words: { flex: 1, gap: SPACE.tiny },
});
