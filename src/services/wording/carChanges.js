// What a marked change did. Its name is the driver's own text, so it always stands in quotes.
import { paragraph } from "./amounts.js";

export const EFFECT_CAVEAT =
  "Each range is meant to hold nine times in ten. The weather is not taken out, so a change made in autumn can be blamed for the cold.";

export const quoted = ({ name }) => `“${name}”`;

const percents = (share) => Math.round(100 * Math.abs(share));
const signed = (share) => (percents(share) ? `${share > 0 ? "+" : "−"}${percents(share)}` : "0");

const basisOf = ({ isTrafficOut }) => (isTrafficOut ? "with traffic taken out" : "by the tanks alone");

/** By verdict. `what` names the change, and `when` the time after it. */
const EFFECTS = {
  more: ({ share, range: [low, high], when, basis }) =>
    `About ${percents(share)}% more fuel ${when} (${percents(low)} to ${percents(high)}%), ${basis}.`,
  less: ({ share, range: [low, high], when, basis }) =>
    `About ${percents(share)}% less fuel ${when} (${percents(high)} to ${percents(low)}%), ${basis}.`,
  same: ({ range: [low, high], when, basis }) =>
    `About the same fuel ${when} (${signed(low)} to ${signed(high)}%), ${basis}.`,
  unclear: ({ range, what, when, basis }) =>
    range
      ? `No clear difference in fuel ${when} (${signed(range[0])} to ${signed(range[1])}%), ${basis}.`
      : `The trips and tanks on either side of ${what} are too few or too unlike to compare.`,
  tooSoon: ({ what, hasAdapterTrips }) =>
    paragraph(
      `Too soon to tell the effect of ${what}.`,
      hasAdapterTrips ? "More trips with the adapter will show it." : "More full fill-ups will show it.",
    ),
  nothingBefore: ({ what }) => `No fuel was measured before ${what}, so there is nothing to compare with.`,
};

/** Changes with nothing measured between them share one figure, which none may be credited with alone. */
const withOthers = (subject, others) => {
  if (others.length > 1) return `${subject} and ${others.length} other changes`;
  return others.length ? `${subject} and ${quoted(others[0])}` : subject;
};

const wordEffect = (effect, { subject, preposition }) => {
  const what = withOthers(subject, effect.together);
  return EFFECTS[effect.verdict]({ ...effect, what, when: `${preposition} ${what}`, basis: basisOf(effect) });
};

/**
 * For the vehicle's row: "About 7% more fuel since “Roof box” (3 to 11%), with traffic taken out."
 * @param {import("../shapes/car.js").ChangeEffect} effect
 */
export const latestEffectInWords = (effect) =>
  wordEffect(effect, { subject: quoted(effect.change), preposition: "since" });

/** For under the change's own name. */
export const effectInWords = (effect) =>
  paragraph(
    wordEffect(effect, { subject: "this change", preposition: "after" }),
    effect.together.length > 0 && effect.range && "Too little was measured between them to tell them apart.",
    effect.verdict === "nothingBefore" &&
      "Full fill-ups from before it would tell, if you can enter or import them.",
  );
