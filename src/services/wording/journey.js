// What a journey's page and its row in Progress say.
import { extent } from "d3-array";
import { daysInWeek, daysInYear } from "date-fns/constants";
import { READ } from "../analysis/choices/limits.js";
import { isNoticeableShare } from "../analysis/findings/amounts.js";
import { amountInWords, capital, fuelAndCost, paragraph, qualifierOf, roundWorth } from "./amounts.js";

const CLOCK_STEP_MIN = 5;
/** Less than this is lost in any trip's traffic. */
const NOTICEABLE_S = 30;
const WEEKS_IN_YEAR = daysInYear / daysInWeek;

const inALine = (...parts) => parts.filter(Boolean).join(" · ");

const clockOf = (minuteOfDay, { time }) =>
  time(new Date(2000, 0, 1, 0, CLOCK_STEP_MIN * Math.round(minuteOfDay / CLOCK_STEP_MIN)));

/** "€2.10", else "1.17 L", else "8% more fuel" than the usual while litres are held back. */
const figureOf = ({ fuelL, cost, share }, format) => {
  if (cost !== null) return format.money(cost);
  if (fuelL !== null) return format.fuel(fuelL);
  const size = Math.abs(share - 1);
  return isNoticeableShare(size)
    ? `${format.percent(size)} ${share > 1 ? "more" : "less"} fuel`
    : "Usual fuel";
};

/** What the figure leaves unsaid of the fuel. */
const besideFigure = ({ fuelL, cost, estimated }, format) =>
  [cost !== null && format.fuel(fuelL), estimated && "estimated"].filter(Boolean).join(", ");

/** Its name, else what tells it from the others without a place. The length is rough, so that it holds still. */
export const journeyTitle = ({ journey, km, minuteOfDay }, format) => {
  const length = `${Number(format.distance.convert(km).toPrecision(2))} ${format.distance.unit}`;
  const hour = minuteOfDay === null ? "any hour" : `about ${clockOf(minuteOfDay, format)}`;
  return journey.name ?? `${length} at ${hour}`;
};

const howOften = (tripsAYear, { count }) => {
  const weekly = Math.round(tripsAYear / WEEKS_IN_YEAR);
  return tripsAYear >= 0.75 * WEEKS_IN_YEAR
    ? `${count(weekly, "trip")} a week`
    : `${count(Math.round(tripsAYear), "trip")} a year`;
};

/** A row of Progress. */
export const journeyInBrief = (brief, format) => {
  const { journey, usual, km, tripsAYear } = brief;
  return {
    title: journeyTitle(brief, format),
    figure: usual?.fuelL == null ? null : `${usual.estimated ? "about " : ""}${figureOf(usual, format)}`,
    text: inALine(
      journey.name !== null && format.distance(km),
      usual && format.duration(usual.durationS),
      tripsAYear && howOften(tripsAYear, format),
    ),
  };
};

/** By what is compared: an option's `name`, what `taking` the better one is, and how to tell a `tangled` pair apart. */
const ABOUT = {
  way: {
    name: ({ letter }) => `way ${letter}`,
    taking: ({ better, worse }) => `Taking way ${better.letter} instead of way ${worse.letter}`,
    settled: ({ better, worse }) => `You already take way ${better.letter}, which beats way ${worse.letter}.`,
    tangled: "Try both in the same week, and at the same hour.",
  },
  hour: {
    name: (hour, format) => `leaving at ${clockOf(hour.minuteOfDay, format)}`,
    taking: ({ better, worse }, format) =>
      `Leaving at about ${clockOf(better.minuteOfDay, format)} instead of ${clockOf(worse.minuteOfDay, format)}`,
    settled: ({ better, worse }, format) =>
      `You already leave at about ${clockOf(better.minuteOfDay, format)}, which beats ${clockOf(worse.minuteOfDay, format)}.`,
    tangled: "Try both on weekdays, and by the same way.",
  },
  pace: {
    taking: ({ better, worse }, { speed }) =>
      `Averaging ${speed(better.kmh)} instead of ${speed(worse.kmh)} on the fast stretches`,
  },
};

/** In the order of the alphabet, which hints at no better one. */
const bothOf = ({ about, better, worse }, link, format) =>
  [better, worse]
    .map((option) => ABOUT[about].name(option, format))
    .sort()
    .join(` ${link} `);

/** Only a pace's seconds are exact enough to name when they are few. */
const timeInWords = ({ about, addedS }, { duration }) => {
  if (Math.abs(addedS) < NOTICEABLE_S && about !== "pace") return "and take about as long";
  return addedS > 0 ? `and take ${duration(addedS)} longer a trip` : `and ${duration(-addedS)} a trip`;
};

const changeInWords = (choice, format) => {
  const { about, saved, yearly } = choice;
  const saving = (worth) =>
    `${ABOUT[about].taking(choice, format)} would save ${worth}, ${timeInWords(choice, format)}.`;
  const trips = yearly && format.count(Math.max(1, Math.round(yearly.tripCount)), "trip");
  if (yearly?.fuelL == null)
    return {
      text: saving(amountInWords(saved, format)),
      detail: trips && `That would apply to about ${trips} a year.`,
    };
  return {
    text: saving(`${qualifierOf(yearly)} ${roundWorth(yearly, format)} a year`),
    detail: `That is ${fuelAndCost(saved, format)} on each of about ${trips} a year.`,
  };
};

const CHOICES = {
  change: changeInWords,
  settled: (choice, format) => ({
    text: ABOUT[choice.about].settled(choice, format),
    detail: `That saves you ${amountInWords(choice.saved, format)} each time.`,
  }),
  tooFew: (choice, format) => ({
    text: `About ${format.count(choice.moreTrips, "more trip")} should show whether ${bothOf(choice, "or", format)} takes less fuel.`,
    detail: "The one that you have tried less needs them most.",
  }),
  alike: (choice, format) => ({ text: `${capital(bothOf(choice, "and", format))} take much the same fuel.` }),
  tangled: (choice, format) => ({
    text: `${capital(bothOf(choice, "and", format))} cannot be compared yet, since other things changed with them.`,
    detail: ABOUT[choice.about].tangled,
  }),
  unclear: (choice, format) => ({
    text: `These trips do not show a clear gap between ${bothOf(choice, "and", format)}.`,
  }),
  untried: () => ({
    text: "You have kept to one way and one hour, so there is nothing to compare yet.",
    detail: "Try another a few times, and this page will say whether it takes less fuel.",
  }),
};

/** A way needs its letter only beside another. */
export const hasOtherWays = ({ trips }) => new Set(trips.map(({ letter }) => letter)).size > 1;

/** The page's one figure and one sentence, with a second line of `detail` or null. */
export const journeyAnswer = (loaded, format) => {
  const { usual, km, choice, ways, isWaiting } = loaded;
  if (!usual)
    return {
      figure: format.distance(km),
      caption: "this journey",
      text: isWaiting
        ? "Its trips' reports are being brought up to date."
        : "None of its latest trips was recorded whole, so they cannot be compared.",
      detail: null,
    };
  const way = hasOtherWays(loaded) && ways.find(({ isUsual }) => isUsual);
  const caption = way ? `usual by way ${way.letter}` : "usual for this journey";
  return {
    ...(usual.fuelL === null
      ? { figure: format.duration(usual.durationS), caption }
      : { figure: figureOf(usual, format), caption: usual.estimated ? `${caption}, estimated` : caption }),
    detail: null,
    ...CHOICES[choice.kind](choice, format),
  };
};

export const wayInWords = (way, loaded, format) => ({
  title: hasOtherWays(loaded) ? `Way ${way.letter}` : "Your way",
  figure: figureOf(way, format),
  text: inALine(
    besideFigure(way, format),
    format.duration(way.durationS),
    format.distance(way.km),
    hasOtherWays(loaded) && format.count(way.tripCount, "trip"),
  ),
});

/** One dot, in two short lines. */
export const tripInWords = (trip, loaded, format) => [
  inALine(figureOf(trip, format), besideFigure(trip, format)),
  inALine(
    format.duration(trip.durationS),
    hasOtherWays(loaded) && (trip.letter ? `way ${trip.letter}` : "another way"),
  ),
];

/** The one line under the dots, which are litres since money follows the price. */
export const tripsInWords = ({ trips }, format) => {
  if (trips.length < 2) return "One trip so far.";
  const these = `these ${trips.length} trips`;
  const about = trips.some(({ estimated }) => estimated) ? "about " : "";
  if (trips.every(({ fuelL }) => fuelL !== null)) {
    const [least, most] = extent(trips, ({ fuelL }) => fuelL);
    const from = format.fuel(least) === format.fuel(most) ? "" : `${format.fuel.number(least)} to `;
    return `${capital(these)} took ${about}${from}${format.fuel(most)} each.`;
  }
  const [least, most] = extent(trips, ({ share }) => share);
  return `The leanest of ${these} took an estimated ${format.percent(1 - least / most)} less fuel than the thirstiest.`;
};

/** Paragraphs for "How this is worked out". */
export const methodInWords = ({ usual }) =>
  [
    `The figure at the top is the usual that this journey's next trip will be held against, from the last few by its usual way. Another way's figures are that plus what it adds. The dots are its latest ${READ.latestTrips} trips, and a few earlier ones of a way that you have not taken much since.`,
    "Ways and hours are compared like for like: cold starts, long waits, weekends and the season are taken out, and a day with a jam counts for less. One is called better only when the gap is beyond what this journey's trips vary by chance.",
    "A year counts how often you have driven this journey lately, and only the trips on which you made the costlier choice.",
    usual?.estimated &&
      paragraph(
        "The fuel is estimated from how the car moved.",
        usual.fuelL === null && "Litres and money appear once you have said what the car usually uses.",
      ),
  ].filter(Boolean);
