import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { RowBadge } from "../Icon.js";
import { Sentence } from "./Sentence.js";

const SIGNAL_ICONS = {
  dtc_present: "engine-outline",
  coolant_slow: "coolant-temperature",
  high_idle_rpm: "gauge-full",
  low_voltage: "car-battery",
};

/** Any signal from the engine, and the cold start and warm-up, each with its caveat. */
export const EngineCard = ({ findings }) =>
  findings.length === 0 ? null : (
    <Card title="Engine" style={styles.card}>
      {findings.map(({ signal, title, text, caveat }) => (
        <View key={title} style={styles.note}>
          {signal ? <RowBadge name={SIGNAL_ICONS[signal]} tone="warning" /> : null}
          <View style={styles.words}>
            <Sentence variant="secondary" tone="text" text={`${title}. ${text}`} />
            <AppText variant="caption">{caveat}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );

const styles = StyleSheet.create({
  card: { gap: SPACE.small },
  note: { flexDirection: "row", gap: SPACE.medium },
  words: { flex: 1, gap: SPACE.tiny },
});
