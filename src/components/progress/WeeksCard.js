import { mean } from "d3-array";
import { useState } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { OWN_PART, isMostlyEstimated, weekInWords, weekName } from "../../services/wording/progress.js";
import { noonOf } from "../../utils/calendar.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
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

/** Consumption and the driver's own part, week by week. A tap on a week gives its figures. */
export const WeeksCard = ({ progress: { weeks, showsLitres } }) => {
  const palette = usePalette();
  const format = useFormat();
  const [tapped, setTapped] = useState(null);
  const consumption = showsLitres ? format.consumption : againstAverage(weeks);
  const chosen = weeks[tapped] ? tapped : weeks.map(({ lPer100 }) => lPer100 !== null).lastIndexOf(true);

  const chart = (name, field, quantity) => {
    const driven = weeks.filter((one) => one[field] !== null);
    return {
      unit: `${name}, ${quantity.unit}`,
      bars: weeks.map((one) => ({
        value: one[field] === null ? null : quantity.convert(one[field]),
        label: format.day(noonOf(one.fromDay)),
        isEstimate: isMostlyEstimated(one),
      })),
      summary: `${name}. ${driven.map((one) => `${weekName(one, format)}: ${quantity(one[field])}`).join("; ")}.`,
      chosen: weeks.length > 1 ? chosen : null,
      onChoose: setTapped,
    };
  };

  return (
    <Card title="Week by week">
      <Sentence
        variant="secondary"
        tone="text"
        aria-live="polite"
        text={weekInWords(weeks[chosen], consumption, format)}
      />
      <WeekBars {...chart("Consumption", "lPer100", consumption)} color={palette.accent} />
      <WeekBars
        {...chart("Your own part", "driverLPer100", format.fuelPer100)}
        color={palette.fuel}
        axis="Week starting"
      />
      <AppText variant="caption">
        {weeks.some(isMostlyEstimated) ? "A hollow bar is mostly estimated. " : ""}
        {OWN_PART}
      </AppText>
    </Card>
  );
};
