import { max, sum } from "d3-array";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { binRange, describeBin } from "../../services/wording/steady.js";
import { MIN_BIN_S } from "../../services/analysis/steady/steadyRules.js";
import { AppText } from "../AppText.js";
import { ProgressBar } from "../ProgressBar.js";
import { FoldCard } from "../report/FoldCard.js";

/** The steady driving in every bin, those that do not count yet included. */
export const TimeBehindCard = ({ curve }) => {
  const format = useFormat();
  const palette = usePalette();
  const bins = [...curve.bins, ...curve.thinBins].sort((a, b) => a.fromKmh - b.fromKmh);
  if (!bins.length) return null;
  const longestS = Math.max(
    MIN_BIN_S,
    max(bins, (bin) => bin.seconds),
  );
  const colorOf = (bin) => {
    if (bin.electric || bin.seconds < MIN_BIN_S) return palette.secondary;
    return bin.kmh === curve.bestKmh ? palette.good : palette.accent;
  };
  const total = format.duration(sum(bins, (bin) => bin.seconds));

  return (
    <FoldCard icon="timer-outline" title="Time behind each speed">
      <AppText variant="secondary">
        {`${total} of steady driving so far. More time, on different days, makes a figure surer.`}
      </AppText>
      {bins.map((bin) => {
        const [speeds, time, detail] = [
          binRange(bin, format),
          format.duration(bin.seconds),
          describeBin(bin, curve, format),
        ];
        return (
          <View
            key={bin.fromKmh}
            accessible
            role="group"
            aria-label={`${speeds}: ${time}. ${detail}`}
            style={styles.bin}
          >
            <View style={styles.words}>
              <AppText variant="secondary" tone="text" style={styles.speeds}>
                {speeds}
              </AppText>
              <AppText variant="secondary">
                {detail} · {time}
              </AppText>
            </View>
            <ProgressBar share={bin.seconds / longestS} color={colorOf(bin)} label={`Time at ${speeds}`} />
          </View>
        );
      })}
    </FoldCard>
  );
};

const styles = StyleSheet.create({
  bin: { gap: SPACE.tiny },
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACE.small },
  speeds: { fontWeight: "600" },
});
