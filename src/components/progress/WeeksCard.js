import { mean } from "d3-array";
import { useState } from "react";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import {
  barInWords,
  isMostlyEstimated,
  lastDrivenAmong,
  monthsInWords,
  weekInBrief,
  weekName,
} from "../../services/wording/progress.js";
import { noonOf } from "../../utils/calendar.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { LegendItem, PartLegend, Swatch } from "../charts/Legend.js";
import { Sentence } from "../report/Sentence.js";
import { WeekBars } from "./WeekBars.js";

/** Until the car is known, its weeks can only be held against each other. */
const againstAverage = (weeks) => {
  const average = mean(weeks, ({ lPer100 }) => lPer100) || 1;
  const convert = (lPer100) => (100 * lPer100) / average;
  return Object.assign((lPer100) => `${Math.round(convert(lPer100))}% of the average`, {
    unit: "% of average",
    convert,
  });
};

/** Consumption week by week, with the driver's own part at the foot of each bar. A tap on a week gives its figures. */
export const WeeksCard = ({ progress }) => {
  const palette = usePalette();
  const format = useFormat();
  const [tapped, setTapped] = useState(null);
  const { weeks, showsLitres } = progress;
  const chosen = weeks[tapped] ? tapped : lastDrivenAmong(weeks);
  // A bar in mpg would have no parts, and would grow as the fuel fell.
  const [scale, consumption] = showsLitres
    ? [format.fuelPer100, format.consumption]
    : Array(2).fill(againstAverage(weeks));
  const spoken = weeks.flatMap((week, index) =>
    week.lPer100 === null
      ? []
      : `${weekName(weeks, index, format)}: ${barInWords(week, consumption, format)}`,
  );

  return (
    <Card title="Week by week">
      <View aria-live="polite">
        <Sentence variant="secondary" tone="text" text={weekInBrief(progress, format, chosen)} />
        <Sentence variant="secondary" text={barInWords(weeks[chosen], consumption, format) || " "} />
      </View>
      <WeekBars
        unit={scale.unit}
        bars={weeks.map((week) => ({
          value: week.lPer100 === null ? null : scale.convert(week.lPer100),
          ownShare: week.driver.share,
          label: format.day(noonOf(week.fromDay)),
          isEstimate: isMostlyEstimated(week),
        }))}
        summary={`Consumption by week. ${spoken.join(" ")}`}
        chosen={weeks.length > 1 ? chosen : null}
        onChoose={setTapped}
      />
      <PartLegend parts={[]}>
        <LegendItem label="Your own driving">
          <Swatch color={palette.fuel} />
        </LegendItem>
        <LegendItem label="The car and the road">
          <Swatch color={palette.accent} />
        </LegendItem>
        {weeks.some(isMostlyEstimated) ? <AppText variant="caption">Hollow: estimated</AppText> : null}
      </PartLegend>
      <Sentence variant="secondary" text={monthsInWords(progress, format).join("\n")} />
    </Card>
  );
};
