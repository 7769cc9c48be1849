import { sum } from "d3-array";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { wordFuelRing } from "../../services/wording/figures.js";
import { AppText } from "../AppText.js";
import { HeroRing } from "../charts/HeroRing.js";
import { LegendItem, Swatch } from "../charts/Legend.js";

const FULL_SCORE = 100;
const TONES = { over: "fuel", under: "good", unmeasured: "secondary" };

/** A ring does not grow with the text size, so neither can what it holds. */
const Inside = (props) => <AppText variant="secondary" maxFontSizeMultiplier={1.1} {...props} />;

export const ScoreFigure = ({ score }) => (
  <HeroRing
    hasTrack
    arcs={[{ share: score / FULL_SCORE, color: usePalette().accent }]}
    summary={`Driving Score ${score} out of ${FULL_SCORE}`}
  >
    <Inside variant="hero">{score}</Inside>
    <Inside>Driving Score</Inside>
  </HeroRing>
);

/** `ring` is a `FuelRing`. */
export const FuelFigure = ({ ring }) => {
  const format = useFormat();
  const palette = usePalette();
  const { over, under, range, summary, labels } = wordFuelRing(ring, format);
  const wholeL = sum(ring.parts, ({ fuelL }) => fuelL);
  const arcs = ring.parts.map(({ kind, fuelL }) => ({
    share: fuelL / wholeL,
    color: palette[TONES[kind] ?? "accent"],
  }));
  return (
    <View style={styles.figure}>
      <HeroRing arcs={arcs} summary={summary}>
        {over ? <Inside style={styles.over}>{over}</Inside> : null}
        <Inside variant="hero" maxFontSizeMultiplier={1}>
          {format.fuel.number(ring.totalL)}
        </Inside>
        <Inside style={styles.under}>{under}</Inside>
        {range ? <Inside variant="caption">{range}</Inside> : null}
      </HeroRing>
      <View style={styles.key}>
        {labels.map((label, index) => (
          <LegendItem key={label} label={label}>
            <Swatch color={arcs[index].color} />
          </LegendItem>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { gap: SPACE.small },
  over: { marginBottom: -SPACE.tiny },
  under: { marginTop: -SPACE.tiny },
  key: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACE.page },
});
