import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { ScoreRing } from "../charts/ScoreRing.js";
import { leadFigureOf } from "../trips/tripWords.js";
import { Sentence } from "./Sentence.js";

/** The ring is always the Driving Score. The figure inside is the consumption, where that was measured. */
export const HeroCard = ({ trip, explanation, answer }) => {
  const lead = leadFigureOf(trip, explanation, useFormat());
  const score = `Driving Score ${trip.drivingScore} out of 100`;
  return (
    <Card shape="hero" style={styles.hero}>
      <ScoreRing
        share={trip.drivingScore / 100}
        summary={lead.isScore ? score : `${lead.spoken}. ${score}`}
        caption={
          <AppText
            variant="secondary"
            tone="accentText"
            center
            maxFontSizeMultiplier={1.1}
            style={styles.caption}
          >
            {lead.isScore ? "Driving Score" : `Score ${trip.drivingScore}`}
          </AppText>
        }
      >
        <AppText variant="hero" maxFontSizeMultiplier={1.1}>
          {lead.figure}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
          {lead.isScore ? "out of 100" : lead.unit}
        </AppText>
        {lead.isPartial || lead.isEstimate ? (
          <AppText
            variant="caption"
            tone={lead.isPartial ? "warning" : undefined}
            maxFontSizeMultiplier={1.1}
          >
            {lead.isPartial ? "part of the way" : "estimate"}
          </AppText>
        ) : null}
      </ScoreRing>
      <View style={styles.answer}>
        <Sentence variant="strong" center text={answer.title} />
        <Sentence variant="secondary" center text={answer.text} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  hero: { paddingHorizontal: SPACE.hero },
  caption: { fontWeight: "600" },
  answer: { gap: SPACE.tiny },
});
