import { secondsInMinute } from "date-fns/constants";
import { HOURS_FROM_S } from "../../constants/timeline.js";
import { amountInWords, paragraph, roundDistance, roundWorth } from "./amounts.js";
import { CAUSE_LABELS } from "./causes.js";

const CHANGES = {
  usualWay: {
    title: "Take your usual way",
    text: ({ amount, usualDurationS }, { duration }) =>
      `That way would have saved ${amount} on this trip, and usually takes ${duration(usualDurationS)}.`,
  },
  smooth: {
    title: "Lift off earlier",
    text: ({ amount }) => `Leaving a longer gap and lifting off early would save ${amount}.`,
  },
  slower: {
    title: "Ease off on fast roads",
    text: ({ amount, fromKmh, toKmh, addedS }, format) =>
      `Averaging ${format.speed(toKmh)} instead of ${format.speed(fromKmh)} on the fast stretches would save ${amount}, and take ${format.duration(addedS)} longer.`,
  },
  switchOff: {
    title: "Switch off while you wait",
    text: ({ amount, knowsEngine }) =>
      knowsEngine
        ? `Switching the engine off for long waits would save ${amount}.`
        : `If the engine ran during the long waits, switching it off would save ${amount}.`,
  },
};

export const wordChange = (finding, format) => {
  const { title, text } = CHANGES[finding.change];
  return { title, text: text({ ...finding, amount: amountInWords(finding, format) }, format) };
};

const HAPPENED = {
  uneven: ({ when, lowKmh, topKmh, slowdowns }, { count, speed }) =>
    slowdowns > 2
      ? `${when}, you sped up and slowed again ${count(slowdowns, "time")}.`
      : `${when}, your speed swung between ${speed.number(lowKmh)} and ${speed(topKmh)}.`,
  speed: ({ when, topKmh }, { speed }) => `${when}, you drove at up to ${speed(topKmh)}.`,
  waiting: ({ when, knowsEngine }) =>
    knowsEngine ? `${when}, you waited with the engine running.` : `${when}, you stood and waited.`,
};

/** As the timeline's axis counts. Unlike "9:05", neither way can be taken for the time of day. */
const whenInWords = ({ fromS, toS, tripS }, { duration }) => {
  const from = Math.floor(fromS / secondsInMinute);
  const to = Math.max(from + 1, Math.round(toS / secondsInMinute));
  if (tripS < HOURS_FROM_S) return `From minute ${from} to ${to}`;
  const [start, end] = [from, to].map((minutes) => duration(minutes * secondsInMinute));
  return from ? `From ${start} to ${end} into the trip` : `In the first ${end}`;
};

const whatHappened = (stretch, format) =>
  HAPPENED[stretch.cause]({ ...stretch, when: whenInWords(stretch, format) }, format);

export const wordStretch = (stretch, format) => ({
  title: CAUSE_LABELS[stretch.cause],
  figure: stretch.fuelL === null ? format.percent(stretch.share) : format.fuel(stretch.fuelL),
  text: paragraph(whatHappened(stretch, format), `That added ${amountInWords(stretch, format)}.`),
});

/** The distance is named, so that a driver can tell whether the year is theirs. */
const yearInWords = ({ km, savedL, cost }, format) =>
  `Over all your driving, it is worth an estimated ${roundWorth({ fuelL: savedL, cost }, format)} in a year of ${roundDistance(km, format)}.`;

export const wordNextStep = (finding, format) => {
  const { stretch, yearly } = finding;
  return {
    ...wordChange(finding, format),
    detail: paragraph(yearly && yearInWords(yearly, format), stretch && whatHappened(stretch, format)),
  };
};

export const wordNothingToChange = ({ driver, isBlamed, isPraised, metTraffic }) => {
  if (isBlamed)
    return {
      title: "Little to gain",
      text: "Your own part was so little fuel that no change would save much.",
    };
  return {
    title: isPraised ? "Keep it up" : "Nothing to change at the wheel",
    text: driver.causes.length
      ? "No one change to your driving would have saved much."
      : "Your own driving added next to nothing on this trip.",
    detail: metTraffic ? "The journey's page shows whether another hour or way takes less fuel." : "",
  };
};

export const wordLastingRest = ({ sinceMs, share }, format) => ({
  title: "Worth a look at the car",
  text: `Since ${format.date(sinceMs)} the car has burnt about ${format.percent(share)} more than the driving explains. Soft tyres, a roof box or a heavy load would do that.`,
  caveat: "So would a spell of cold, wind or air conditioning. This is a hint, not a diagnosis.",
});
