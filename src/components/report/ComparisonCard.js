import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { compareTrip } from "../../services/analysis/compareTrip.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { ComparisonChart } from "../charts/ComparisonChart.js";
import { TrendBadge } from "../trips/TrendBadge.js";
import { quantityOf } from "../trips/tripWords.js";
import { ChartCard } from "./ChartCard.js";

const Figure = ({ label, figure, children }) => (
  <View style={styles.figure}>
    <AppText variant="secondary">{label}</AppText>
    <View style={styles.line}>
      <AppText variant="figure">{figure}</AppText>
      {children}
    </View>
  </View>
);

const Comparison = ({ trip, comparison }) => {
  const { metric, value, average, tripCount } = comparison;
  const quantity = quantityOf(metric, useFormat());
  const earlier = tripCount === 1 ? "Previous trip" : `Average of previous ${countOf(tripCount, "trip")}`;
  return (
    <>
      <View style={styles.figures}>
        <Figure label="This trip" figure={quantity.number(value)}>
          <TrendBadge comparison={comparison} />
        </Figure>
        <Figure label={earlier} figure={quantity.number(average)} />
      </View>
      <ComparisonChart
        values={[value, ...trip.baseline.map((other) => other[metric])]}
        average={average}
        quantity={quantity}
        summary={`This trip: ${quantity(value)}. ${earlier}: ${quantity(average)}.`}
      />
    </>
  );
};

export const ComparisonCard = ({ trip, takeaway }) => {
  const comparison = compareTrip(trip);
  return (
    <ChartCard title="Against recent trips" takeaway={takeaway}>
      {comparison ? <Comparison trip={trip} comparison={comparison} /> : null}
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  figures: { flexDirection: "row-reverse", justifyContent: "space-between", gap: SPACE.page },
  figure: { flexShrink: 1, justifyContent: "space-between" },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.small },
});
