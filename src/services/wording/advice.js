import { amountInWords, paragraph } from "./amounts.js";
import { CAUSE_LABELS } from "./causes.js";

/** `worse` and `better` are the titles for a driver who lost more to the cause than usual, or less. */
const CHANGES = {
  smooth: {
    title: "Lift off earlier",
    worse: "Less smooth than usual: lift off earlier",
    better: "Smoother than usual: keep it up",
    text: ({ amount }) => `Leaving a longer gap and lifting off early would save ${amount}.`,
  },
  slower: {
    title: "Ease off on fast roads",
    worse: "More high speed than usual: ease off",
    better: "Less high speed than usual: keep it up",
    text: ({ amount, fromKmh, toKmh, addedS }, format) =>
      `Averaging ${format.speed(toKmh)} instead of ${format.speed(fromKmh)} on the fast stretches would save ${amount}, and take ${format.duration(addedS)} longer.`,
  },
  switchOff: {
    title: "Switch off while you wait",
    worse: "More waiting than usual: switch off",
    better: "Less waiting than usual: keep it up",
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
  uneven: ({ from, to, lowKmh, topKmh, slowdowns }, { count, speed }) =>
    slowdowns > 2
      ? `From minute ${from} to ${to}, you sped up and slowed again ${count(slowdowns, "time")}.`
      : `From minute ${from} to ${to}, your speed swung between ${speed.number(lowKmh)} and ${speed(topKmh)}.`,
  speed: ({ from, to, topKmh }, { speed }) =>
    `From minute ${from} to ${to}, you drove at up to ${speed(topKmh)}.`,
  waiting: ({ from, to, knowsEngine }) =>
    knowsEngine
      ? `From minute ${from} to ${to}, you waited with the engine running.`
      : `From minute ${from} to ${to}, you stood and waited.`,
};

const SECONDS_PER_MINUTE = 60;

/** Minutes are as the timeline's axis counts them. Unlike "9:05", they cannot be taken for the time of day. */
const whatHappened = (stretch, format) => {
  const from = Math.floor(stretch.fromS / SECONDS_PER_MINUTE);
  const to = Math.max(from + 1, Math.round(stretch.toS / SECONDS_PER_MINUTE));
  return HAPPENED[stretch.cause]({ ...stretch, from, to }, format);
};

export const wordStretch = (stretch, format) => ({
  title: CAUSE_LABELS[stretch.cause],
  figure: stretch.fuelL === null ? format.percent(stretch.share) : format.fuel(stretch.fuelL),
  text: paragraph(whatHappened(stretch, format), `That added ${amountInWords(stretch, format)}.`),
});

const PROGRESS = {
  better: (size) => `That took ${size} off your usual fuel, and there is more to gain.`,
  same: () => "You were no better or worse at this than on your other trips.",
  worse: (size) => `That put ${size} on your usual fuel.`,
};

const yearInWords = ({ savedL, cost }, { fuel, money }) => {
  const worth =
    cost === null ? `${Math.max(1, Math.round(fuel.convert(savedL)))} ${fuel.unit}` : money.round(cost);
  return `Over a year of driving like this, that is about ${worth}.`;
};

export const wordNextStep = (finding, format) => {
  const { change, stretch, progress, yearly } = finding;
  const { title, text } = wordChange(finding, format);
  return {
    title: CHANGES[change][progress?.trend] ?? title,
    lead: paragraph(
      progress && PROGRESS[progress.trend](format.percent(Math.abs(progress.share))),
      stretch ? whatHappened(stretch, format) : "It was not down to any one moment.",
    ),
    text: paragraph(text, yearly && yearInWords(yearly, format)),
  };
};

export const wordNothingToChange = ({ driver }, format) => ({
  title: "Nothing to change",
  text: driver.causes.length
    ? `Your own part was small: ${amountInWords(driver, format)} on top of steady driving. No one change would save much of that.`
    : "Your own driving added next to nothing on this trip.",
});

export const wordLastingRest = ({ tripCount, share }, format) => ({
  title: "Worth a look at the car",
  text: `Your last ${format.count(tripCount, "trip")} each burnt about ${format.percent(share)} more than the driving explains. Soft tyres, a roof box or a heavy load would do that.`,
  caveat: "So would a spell of cold, wind or air conditioning. This is a hint, not a diagnosis.",
});
