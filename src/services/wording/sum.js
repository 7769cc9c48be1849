// What Progress opens with: what the driver's own driving adds, and the one change that would save most.
import { noonOf } from "../../utils/calendar.js";
import { isNoticeableShare } from "../analysis/findings/amounts.js";
import { UNRECORDED_SHARE } from "../analysis/year/odometerYear.js";
import { paragraph, roundDistance, roundWorth } from "./amounts.js";
import { CAUSE_LABELS } from "./causes.js";

/** By cause. The phone alone cannot know that the engine ran. */
const CHANGES = {
  uneven: (saving) => `Leaving a longer gap and lifting off early would save ${saving}.`,
  speed: (saving, { addedS }, { duration }) =>
    `Easing off on fast roads would save ${saving}, for ${duration(Math.max(1, addedS))} a trip.`,
  waiting: (saving, { estimated }) =>
    estimated
      ? `If the engine runs through long waits, switching it off would save ${saving}.`
      : `Switching the engine off for long waits would save ${saving}.`,
};

const CAREFUL = "You already drive carefully: no one change at the wheel would save much.";

/** "€140", else "78 L", else "9%" while litres are held back. */
const worthOf = (worth, { showsLitres }, format) =>
  showsLitres ? roundWorth(worth, format) : format.percent(worth.share);

const changeInWords = (change, year, format) =>
  CHANGES[change.cause](
    `${worthOf(change, year, format)} ${year.showsLitres ? "of it" : "of your fuel"}`,
    { ...change, estimated: year.estimated },
    format,
  );

const yearHeadline = (year, format) => {
  const { driver, changes, showsLitres, estimated } = year;
  if (!isNoticeableShare(driver.share))
    return { sentence: "You already drive carefully: your own driving adds next to nothing." };
  return {
    lead: `Your own driving ${showsLitres ? "adds" : "takes"} ${estimated ? "an estimated" : "about"}`,
    figure: worthOf(driver, year, format),
    unit: showsLitres ? "a year" : "of your fuel",
    sentence: changes.length ? changeInWords(changes[0], year, format) : CAREFUL,
  };
};

const waitInWords = ({ moreTrips, fromDay }, today, format) => {
  const date = fromDay > today && format.day(noonOf(fromDay));
  if (moreTrips === 1)
    return `A year's figure comes with your ${date ? `first trip from ${date}` : "next trip"}.`;
  return `A year's figure needs ${moreTrips} more trips${date ? `, the last of them from ${date}` : ""}.`;
};

const soFarHeadline = ({ soFar, wait, showsLitres }, today, format) => {
  const { driver, tripCount, pendingCount, estimatedL } = soFar;
  if (pendingCount === tripCount) return { sentence: "The trips' reports are being brought up to date." };
  const count = tripCount - pendingCount;
  const trips = count === 1 ? "your last trip" : `your last ${count} trips`;
  const sentence = waitInWords(wait, today, format);
  if (!isNoticeableShare(driver.share))
    return { sentence: `On ${trips}, your own driving added next to nothing. ${sentence}` };
  const amount = driver.cost === null ? format.fuel(driver.fuelL) : format.money(driver.cost);
  return {
    lead: `Your own driving ${showsLitres ? "added" : "took"} ${estimatedL ? "an estimated" : "about"}`,
    figure: showsLitres ? amount : format.percent(driver.share),
    unit: showsLitres ? `on ${trips}` : `of the fuel on ${trips}`,
    sentence,
  };
};

/** `lead`, `figure` and `unit` read as one sentence, and are left out where there is nothing to count. */
export const sumInWords = (progress, today, format) =>
  progress.year ? yearHeadline(progress.year, format) : soFarHeadline(progress, today, format);

/** The year in one line, or null. */
export const sumInBrief = ({ year }, format) => {
  const { lead, figure, unit } = year ? yearHeadline(year, format) : {};
  return figure ? `${lead} ${figure} ${unit}` : null;
};

/**
 * The rows behind the tap, each `{ title, figure, text }`: the whole bill, and then each of the driver's causes. The one
 * whose change is in the headline has no text.
 */
export const yearInRows = (year, format) => {
  const { fuel, km, causes, changes, showsLitres } = year;
  const litres = fuel.cost !== null && `${roundWorth({ ...fuel, cost: null }, format)} for`;
  const bill = {
    title: "All your fuel",
    figure: roundWorth(fuel, format),
    text: `About ${paragraph(litres, roundDistance(km, format))} a year.`,
  };
  const rows = causes
    .filter(({ share }) => isNoticeableShare(share))
    .map(({ cause, ...worth }) => {
      const change = changes.find((each) => each.cause === cause);
      const row = { title: CAUSE_LABELS[cause], figure: worthOf(worth, year, format) };
      if (!change) return { ...row, text: "There is little to save here." };
      return change === changes[0] ? row : { ...row, text: changeInWords(change, year, format) };
    });
  return showsLitres ? [bill, ...rows] : rows;
};

/** What the year rests on. */
export const basisInWords = (year, format) => {
  const { tripCount, fromDay, toDay, km, isByOdometer, unrecordedKm, onceKm, pausedWeeks } = year;
  const [from, to] = [format.day(noonOf(fromDay)), format.date(noonOf(toDay))];
  const priced = year.showsLitres && year.fuel.cost !== null ? ", at the latest price" : "";
  return paragraph(
    `This is a year like your ${format.count(tripCount, "trip")} from ${from} to ${to}${priced}.`,
    isByOdometer ? "Its distance is the odometer's." : "Only recorded driving counts.",
    unrecordedKm > UNRECORDED_SHARE * km &&
      `About ${roundDistance(unrecordedKm, format)} of it is not recorded, and is taken to be like the rest.`,
    onceKm > 0 && `Unusually long days and holidays, ${format.odometer(onceKm)} in all, count only once.`,
    pausedWeeks > 0 && `A break of ${format.count(pausedWeeks, "week")} counts only once.`,
    "Traffic, hills and cold starts are not counted as yours.",
  );
};
