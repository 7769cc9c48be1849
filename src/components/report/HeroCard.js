import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { Card } from "../Card.js";
import { JourneyLink, hasJourneyPage } from "../journey/JourneyLink.js";
import { FuelFigure, ScoreFigure } from "./HeroFigure.js";
import { MoreLink } from "./MoreLink.js";
import { Sentence } from "./Sentence.js";

/** The trip's litres if it has a `ring` of them, else its score, and the answer. `why` unfolds under them. */
export const HeroCard = ({ trip, ring, answer, why }) => {
  const [open, setOpen] = useState(false);
  return (
    <Card shape="hero" style={styles.hero}>
      {ring ? <FuelFigure ring={ring} /> : <ScoreFigure score={trip.drivingScore} />}
      <View testID="answer" style={styles.answer}>
        <Sentence variant="strong" center text={answer.title} />
        {answer.text ? <Sentence variant="secondary" center text={answer.text} /> : null}
      </View>
      {why || hasJourneyPage(trip) ? (
        <View style={styles.links}>
          {why ? <MoreLink title="See why" expanded={open} onPress={() => setOpen(!open)} /> : null}
          <JourneyLink trip={trip} />
        </View>
      ) : null}
      {open ? why : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  hero: { paddingVertical: SPACE.page + SPACE.tiny },
  answer: { gap: SPACE.tiny, paddingHorizontal: SPACE.small },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACE.hero,
    paddingTop: SPACE.tiny,
  },
});
