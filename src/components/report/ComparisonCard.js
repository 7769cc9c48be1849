import { useFormat } from "../../hooks/useFormat.js";
import { ComparisonChart } from "../charts/ComparisonChart.js";
import { quantityOf } from "../trips/tripWords.js";
import { FoldCard } from "./FoldCard.js";
import { Sentence } from "./Sentence.js";

/** Unfolded, the earlier bars have their figures and dates. */
export const ComparisonCard = ({ finding }) => {
  const { title, text, detail, metric, value, average, earlier, skippedCount } = finding;
  const format = useFormat();
  const quantity = quantityOf(metric, format);
  const others = skippedCount
    ? format.count(earlier.length, "earlier trip")
    : `previous ${format.count(earlier.length, "trip")}`;
  const chart = (open) => (
    <ComparisonChart
      bars={[
        { name: "This trip", value },
        ...earlier.map((other) => ({ name: open ? format.day(other.startedAt) : null, value: other.value })),
      ]}
      average={average}
      quantity={quantity}
      summary={`This trip: ${quantity(value)}. Average of ${others}: ${quantity(average)}.`}
    />
  );
  return (
    <FoldCard title={title} takeaway={text} chart={chart}>
      <Sentence variant="secondary" text={detail} />
    </FoldCard>
  );
};
