import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { ScoreRing } from "../charts/ScoreRing.js";
import { leadFigureOf } from "../trips/tripWords.js";
import { Sentence } from "./Sentence.js";

/** The ring is always the Driving Score. The figure inside is the consumption, where the trip has one. */
export const HeroCard = ({ trip, headline }) => {
  const lead = leadFigureOf(trip, useFormat());
  const score = `Driving Score ${trip.drivingScore} out of 100`;
  return (
    <Card shape="hero" style={styles.hero}>
      <ScoreRing
        share={trip.drivingScore / 100}
        summary={lead.isScore ? score : `${lead.spoken}. ${score}`}
        caption={
          <AppText variant="strong" tone="accentText" center maxFontSizeMultiplier={1.3}>
            {lead.isScore ? "Driving Score" : `Score ${trip.drivingScore}`}
          </AppText>
        }
      >
        <AppText variant="hero">{lead.figure}</AppText>
        <AppText tone="secondary" maxFontSizeMultiplier={1.3}>
          {lead.isScore ? "out of 100" : lead.unit}
        </AppText>
      </ScoreRing>
      <Sentence center text={headline} style={styles.headline} />
    </Card>
  );
};

const styles = StyleSheet.create({
  hero: { padding: SPACE.hero, gap: SPACE.page },
  headline: { fontWeight: "500" },
});
