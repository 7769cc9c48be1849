import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { journeyInBrief } from "../../services/wording/journey.js";
import { Icon } from "../Icon.js";
import { FigureLine, spokenOf } from "../journey/FigureLine.js";
import { ChartCard } from "../report/ChartCard.js";
import { MoreLink } from "../report/MoreLink.js";
import { Touchable } from "../Touchable.js";

const FIRST_ROWS = 3;

/** A vehicle's repeated `journeys`, each a `JourneyInBrief`, the most driven first. */
export const JourneysCard = ({ journeys }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  if (journeys.length === 0) return null;
  const shown = showsAll ? journeys : journeys.slice(0, FIRST_ROWS);
  return (
    <ChartCard title="Journeys" takeaway="What one trip usually takes.">
      {shown.map((brief) => {
        const words = journeyInBrief(brief, format);
        return (
          <Touchable
            key={brief.journey.id}
            aria-label={spokenOf(words)}
            onPress={() => navigation.navigate("Journey", { journeyId: brief.journey.id })}
            style={styles.row}
          >
            <FigureLine {...words} />
            <Icon name="chevron-right" tone="secondary" />
          </Touchable>
        );
      })}
      {shown.length < journeys.length ? (
        <MoreLink title="More journeys" onPress={() => setShowsAll(true)} />
      ) : null}
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.tiny },
});
