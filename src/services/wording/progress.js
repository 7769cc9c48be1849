// Progress's weeks and months.
import { noonOf } from "../../utils/calendar.js";
import { paragraph } from "./amounts.js";

/** Less than this would be written as nothing. */
const LEAST_L = 0.005;

const hasEstimate = ({ estimatedL }) => estimatedL >= LEAST_L;

export const isMostlyEstimated = ({ fuel, estimatedL }) => estimatedL > fuel.fuelL / 2;

/** "84.0 km · about 5.90 L · €10.62". A trip with no report has no fuel, and a damaged one never gets any. */
export const periodInBrief = (period, showsLitres, format) => {
  const { tripCount, pendingCount, km, fuel } = period;
  if (!tripCount) return "no trips";
  if (!showsLitres || pendingCount === tripCount) return format.distance(km);
  const litres = `${hasEstimate(period) ? "about " : ""}${format.fuel(fuel.fuelL)}`;
  const line = [format.distance(km), litres, fuel.cost && format.money(fuel.cost)]
    .filter(Boolean)
    .join(" · ");
  return pendingCount ? `${line}, without the fuel of ${format.count(pendingCount, "trip")}` : line;
};

/** The `index` is among the `weeks`, which end with this one. */
export const weekName = (weeks, index, format) =>
  ["This week", "Last week"][weeks.length - 1 - index] ??
  `Week of ${format.day(noonOf(weeks[index].fromDay))}`;

export const lastDrivenAmong = (weeks) => weeks.map(({ tripCount }) => tripCount > 0).lastIndexOf(true);

/** One of the `weeks` in a line, by default the latest with a trip. */
export const weekInBrief = ({ weeks, showsLitres }, format, index = lastDrivenAmong(weeks)) =>
  weeks.length
    ? `${weekName(weeks, index, format)}: ${periodInBrief(weeks[index], showsLitres, format)}`
    : "This week: no trips";

/** What a week's bar shows. `consumption` words one as the chart does. */
export const barInWords = (week, consumption, format) =>
  week.lPer100 === null
    ? ""
    : paragraph(
        `${hasEstimate(week) ? "An estimated " : ""}${consumption(week.lPer100)}.`,
        `Your own driving took ${format.percent(week.driver.share)} of the fuel.`,
      );

export const monthsInWords = ({ months: [before, now], showsLitres }, format) =>
  [
    `This month: ${periodInBrief(now, showsLitres, format)}`,
    before.tripCount > 0 && `Last month: ${periodInBrief(before, showsLitres, format)}`,
  ].filter(Boolean);
