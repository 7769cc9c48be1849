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

/** The cold start and warm-up, and any signal from the engine, each with its caveat. */
export const EngineCard = ({ notes }) =>
  notes.length === 0 ? null : (
    <Card title="Engine">
      {notes.map(({ kind, text, caveat }) => (
        <View key={text} style={styles.note}>
          <RowBadge
            name={SIGNAL_ICONS[kind] ?? "thermometer"}
            tone={SIGNAL_ICONS[kind] ? "warning" : "accentText"}
          />
          <View style={styles.words}>
            <Sentence text={text} />
            {caveat ? <AppText variant="secondary">{caveat}</AppText> : null}
          </View>
        </View>
      ))}
    </Card>
  );

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: SPACE.medium },
  words: { flex: 1, gap: SPACE.tiny, justifyContent: "center" },
});
