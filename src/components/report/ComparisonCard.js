import { useFormat } from "../../hooks/useFormat.js";
import { ComparisonChart } from "../charts/ComparisonChart.js";
import { quantityOf } from "../trips/tripWords.js";
import { ChartCard } from "./ChartCard.js";

const Bars = ({ finding: { metric, value, average, earlier, skippedCount } }) => {
  const format = useFormat();
  const quantity = quantityOf(metric, format);
  const others = skippedCount
    ? format.count(earlier.length, "earlier trip")
    : `previous ${format.count(earlier.length, "trip")}`;
  return (
    <ComparisonChart
      bars={[
        { name: "This", value },
        ...earlier.map((other) => ({ name: format.day(other.startedAt), value: other.value })),
      ]}
      average={average}
      quantity={quantity}
      summary={`This trip: ${quantity(value)}. Average of ${others}: ${quantity(average)}.`}
    />
  );
};

export const ComparisonCard = ({ finding }) => (
  <ChartCard title={finding.title} takeaway={finding.text}>
    {finding.whyNot ? null : <Bars finding={finding} />}
  </ChartCard>
);
