import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { wayInWords } from "../../services/wording/journey.js";
import { ChartCard } from "../report/ChartCard.js";
import { FigureLine, spokenOf } from "./FigureLine.js";
import { WaySwatch } from "./WayMark.js";
import { WaysChart } from "./WaysChart.js";

const WayRow = ({ way, loaded, saysUndrawn }) => {
  const words = wayInWords(way, loaded, useFormat());
  if (saysUndrawn && !way.route) words.text += " · route removed";
  return (
    <View accessible role="group" aria-label={spokenOf(words)} style={styles.row}>
      <WaySwatch letter={way.letter} />
      <FigureLine {...words} />
    </View>
  );
};

export const WaysCard = ({ loaded }) => {
  const { ways } = loaded;
  const drawn = ways.filter(({ route }) => route).map(({ letter }) => `way ${letter}`);
  return (
    <ChartCard
      title={ways.length > 1 ? "The ways" : "The way"}
      takeaway={drawn.length ? null : "No route is kept, so there is nothing to draw."}
    >
      {drawn.length ? (
        <WaysChart
          ways={ways}
          summary={`A drawing of ${ways.length > 1 ? drawn.join(" and ") : "the way"}.`}
        />
      ) : null}
      {ways.map((way) => (
        <WayRow key={way.id} way={way} loaded={loaded} saysUndrawn={drawn.length > 0} />
      ))}
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.medium },
});
