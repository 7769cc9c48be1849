import { useFormat } from "../../hooks/useFormat.js";
import { basisInWords, figuresOfPeriod, periodInBrief } from "../../services/wording/progress.js";
import { Card } from "../Card.js";
import { FigureRow } from "../FigureRow.js";
import { Sentence } from "../report/Sentence.js";

/** This `span`'s distance, fuel and cost, and under them the last one's. `span` is "week" or "month". */
export const PeriodCard = ({ span, progress }) => {
  const format = useFormat();
  const { now, before } = progress[span];
  const { distance, fuel, cost, isEstimate } = figuresOfPeriod(now, progress.showsLitres, format);
  const figures = [
    { label: "Distance", figure: distance },
    fuel
      ? { label: isEstimate ? "Fuel (estimate)" : "Fuel", figure: fuel }
      : { label: "Trips", figure: String(now.tripCount) },
    ...(cost ? [{ label: "Cost", figure: cost }] : []),
  ];
  const lines = [
    now.tripCount ? basisInWords(now, progress.showsLitres, format) : "No trips yet.",
    before.tripCount > 0 && `Last ${span}: ${periodInBrief(before, progress.showsLitres, format)}`,
  ].filter(Boolean);
  return (
    <Card title={`This ${span}`}>
      {now.tripCount ? <FigureRow figures={figures} /> : null}
      {lines.length ? <Sentence variant="secondary" text={lines.join("\n")} /> : null}
    </Card>
  );
};
