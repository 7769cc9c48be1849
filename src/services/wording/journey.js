// What a journey's page and its row in Progress say.
import { extent } from "d3-array";
import { daysInWeek, daysInYear } from "date-fns/constants";
import { READ } from "../analysis/choices/limits.js";
import { amountInWords, paragraph } from "./amounts.js";

const CLOCK_STEP_MIN = 5;
/** Less than this is lost in any trip's traffic. */
const NOTICEABLE_S = 30;
const WEEKS_IN_YEAR = daysInYear / daysInWeek;

const capital = (text) => text[0].toUpperCase() + text.slice(1);
const inALine = (...parts) => parts.filter(Boolean).join(" · ");

const clockOf = (minuteOfDay, { time }) =>
  time(new Date(2000, 0, 1, 0, CLOCK_STEP_MIN * Math.round(minuteOfDay / CLOCK_STEP_MIN)));

/** "€2.10", else "1.17 L", else "+8%" against the usual while litres are held back. */
export const figureOf = ({ fuelL, cost, share }, format) => {
  if (cost !== null) return format.money(cost);
  if (fuelL !== null) return format.fuel(fuelL);
  const percent = Math.round(100 * (share - 1));
  return percent ? `${percent > 0 ? "+" : "−"}${Math.abs(percent)}%` : "±0%";
};

const withAbout = (amount, format) =>
  `${amount.estimated && amount.fuelL !== null ? "about " : ""}${figureOf(amount, format)}`;

/** What the figure leaves unsaid of the fuel. */
const besideFigure = ({ fuelL, cost, estimated }, format) => {
  if (fuelL === null) return "estimated fuel against the usual";
  if (cost === null) return estimated && "estimated";
  return estimated ? `${format.fuel(fuelL)}, estimated` : format.fuel(fuelL);
};

/** Its name, else what tells it from the others without a place. */
export const journeyTitle = ({ journey, km, minuteOfDay }, format) =>
  journey.name ??
  (minuteOfDay === null
    ? `${format.distance(km)} at any hour`
    : `${format.distance(km)} at about ${clockOf(minuteOfDay, format)}`);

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
    figure: usual?.fuelL == null ? null : withAbout(usual, format),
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
    taking: (better, worse) => `Taking ${better} instead of ${worse}`,
    settled: (better) => `You already take the better way, ${better}.`,
    tangled: "Try both in the same week and at the same hour.",
  },
  hour: {
    name: ({ minuteOfDay }, format) => `leaving at about ${clockOf(minuteOfDay, format)}`,
    taking: (better, worse) => `${capital(better)} instead of ${worse}`,
    settled: (better) => `You already pick the better hour, ${better}.`,
    tangled: "Try both on weekdays, and by the same way.",
  },
  pace: {
    name: ({ kmh }, format) => format.speed(kmh),
    taking: (better, worse) => `Averaging ${better} instead of ${worse} on the fast stretches`,
  },
};

const timeInWords = (addedS, about, { duration }) => {
  if (Math.abs(addedS) < NOTICEABLE_S && about !== "pace") return "and take no longer";
  return addedS > 0 ? `and take ${duration(addedS)} longer a trip` : `and ${duration(-addedS)} a trip`;
};

const yearInWords = ({ fuelL, cost, estimated }, { fuel, money }) => {
  const worth =
    cost === null ? `${Math.max(1, Math.round(fuel.convert(fuelL)))} ${fuel.unit}` : money.round(cost);
  return `${estimated ? "an estimated" : "about"} ${worth} a year`;
};

const CHOICES = {
  change: ({ about, saved, yearly, addedS }, [better, worse], format) => {
    const aTrip = amountInWords(saved, format);
    const hasYear = yearly?.fuelL != null;
    const worth = hasYear ? yearInWords(yearly, format) : `${aTrip} each time`;
    return {
      text: `${ABOUT[about].taking(better, worse)} would save ${worth}, ${timeInWords(addedS, about, format)}.`,
      detail: hasYear
        ? `That is ${aTrip} each time, on about ${format.count(Math.max(1, Math.round(yearly.tripCount)), "trip")} a year.`
        : null,
    };
  },
  settled: ({ about, saved }, [better, worse], format) => ({
    text: ABOUT[about].settled(better),
    detail: `${capital(worse)} takes ${amountInWords(saved, format)} more.`,
  }),
  tooFew: ({ moreTrips }, names, format) => ({
    text: `It will take at least ${format.count(moreTrips, "more trip")} to tell ${names.join(" from ")}.`,
    detail: "Trips count most on the one that you have tried less.",
  }),
  alike: (_, names) => ({ text: `${capital(names.join(" and "))} take much the same fuel.` }),
  tangled: ({ about }, names) => ({
    text: `${capital(names.join(" and "))} cannot be compared yet, since other things changed with them.`,
    detail: ABOUT[about].tangled,
  }),
  unclear: (_, names) => ({ text: `These trips vary too much to tell ${names.join(" from ")}.` }),
};

const choiceInWords = (choice, format) => {
  if (choice.kind === "untried")
    return {
      text: "You have kept to one way and one hour, so there is nothing to compare yet.",
      detail: "Try another a few times, and this page will say whether it takes less fuel.",
    };
  const { name } = ABOUT[choice.about];
  const names = [choice.better, choice.worse].map((option) => name(option, format));
  // The order must not hint at a better one that the trips have not shown.
  return CHOICES[choice.kind](choice, choice.saved ? names : names.sort(), format);
};

/** The page's one figure and one sentence, with a second line of `detail` or null. */
export const journeyAnswer = ({ usual, km, choice, isWaiting }, format) => {
  if (!usual)
    return {
      figure: format.distance(km),
      caption: "this journey",
      text: isWaiting
        ? "Its trips' reports are being brought up to date."
        : "None of its latest trips was recorded whole, so they cannot be compared.",
      detail: null,
    };
  const caption = usual.estimated ? "usual for this journey, estimated" : "usual for this journey";
  return {
    ...(usual.fuelL === null
      ? { figure: format.duration(usual.durationS), caption: "usual for this journey" }
      : { figure: figureOf(usual, format), caption }),
    detail: null,
    ...choiceInWords(choice, format),
  };
};

export const wayInWords = (way, format) => ({
  title: `Way ${way.letter}`,
  figure: figureOf(way, format),
  text: inALine(
    besideFigure(way, format),
    format.duration(way.durationS),
    format.distance(way.km),
    format.count(way.tripCount, "trip"),
  ),
});

/** One dot. */
export const tripInWords = (trip, format) =>
  inALine(
    figureOf(trip, format),
    besideFigure(trip, format),
    format.duration(trip.durationS),
    trip.letter ? `way ${trip.letter}` : "another way",
  );

/** The one line under the dots. */
export const tripsInWords = ({ trips }, format) => {
  const count = format.count(trips.length, "trip");
  const isKnown = (name) => trips.every((trip) => trip[name] !== null);
  const [name, written] = isKnown("cost") ? ["cost", format.money] : ["fuelL", format.fuel];
  const about = trips.some(({ estimated }) => estimated) ? "an estimated " : "";
  if (trips.length < 2) return `${capital(count)} so far.`;
  if (isKnown(name)) {
    const [least, most] = extent(trips, (trip) => trip[name]).map((amount) => written(amount));
    return `These ${count} took from ${about}${least} to ${most}.`;
  }
  const [least, most] = extent(trips, ({ share }) => share);
  return `The thirstiest of these ${count} took ${about}${format.percent(most / least - 1)} more fuel than the leanest.`;
};

/** Paragraphs for "How this is worked out". */
export const methodInWords = ({ usual }) =>
  [
    `The figure at the top is the usual that this journey's next trip will be held against. The dots are its latest ${READ.latestTrips} trips, and a few earlier ones of a way that you have not taken much since.`,
    "Ways and hours are compared like for like: cold starts, long waits, weekends and the season are taken out, and a day with a jam counts for less. One is called better only when the gap is beyond what this journey's trips vary by chance.",
    "A year counts how often you have driven this journey lately, and only the trips on which you made the costlier choice.",
    usual?.estimated &&
      paragraph(
        "The fuel is estimated from how the car moved.",
        usual.fuelL === null && "Litres and money appear once the car is known, from fill-ups or an adapter.",
      ),
  ].filter(Boolean);
