import { sum } from "d3-array";
import { FAST_KMH } from "../../src/services/analysis/measuring/addedFuel.js";
import { finding } from "./finding.js";

const CAUSES = {
  uneven: { title: "Uneven driving", what: "Speeding up and then braking between stops" },
  speed: { title: "High speed", what: "Pushing through the air at over {speed}, for {time}," },
  waiting: { title: "Waiting", what: "Waiting for {time} with the engine on, outside normal traffic," },
  stops: { title: "Traffic", what: "Slowing, standing and getting back up to speed in traffic" },
  hills: { title: "Hills", what: "Climbing, less what the descents gave back," },
  cold: { title: "Warming up", what: "Running on a cold engine for {time}" },
};

const CHANGES = {
  smooth: {
    title: "Hold a steadier speed",
    text: "Looking further ahead and lifting off early, instead of braking late, would have saved an estimated {fuel}.",
  },
  slower: {
    title: "Ease off on fast roads",
    text: "Cruising at {lowerSpeed} instead of {speed} would have saved an estimated {fuel}, and added {time}.",
  },
  switchOff: {
    title: "Switch off while you wait",
    text: "Switching the engine off for {time} of waiting would have saved an estimated {fuel}.",
  },
  combineTrips: {
    title: "Combine short trips",
    text: "Making this trip straight after another, with the engine still warm, would have saved an estimated {fuel}.",
  },
};

const listOf = (names) => names.join(", ").replace(/, (?!.*, )/, " and ");
const shareWords = ({ modelled }) => (modelled ? "{share} of the estimated total" : "{share} of the fuel");
const amountOf = (fuelL, { totalL }) => ({ fuel: fuelL, share: fuelL / totalL });

/** Largest first. The analysis shares the fuel out, so the causes never overlap. */
export const causes = ({ added, totals }) =>
  added.causes.map(({ kind, fuelL, seconds }) =>
    finding(
      CAUSES[kind].title,
      [
        `${CAUSES[kind].what} added an estimated {fuel}, or ${shareWords(added)}.`,
        kind === "stops" && totals.stopCount > 0 && "You made {stops} on the way.",
      ],
      { ...amountOf(fuelL, added), speed: FAST_KMH, time: seconds, stops: totals.stopCount },
    ),
  );

export const shareInControl = ({ added }, controllable) => {
  const chosen = added.causes.filter((cause) => cause.controllable === controllable);
  const title = controllable ? "Down to you" : "Down to the road and the car";
  if (!chosen.length) {
    const subject = controllable ? "Nothing that you did" : "Nothing outside your control";
    return finding(title, `${subject} added a noticeable amount of fuel.`);
  }
  const names = listOf(chosen.map(({ kind }) => CAUSES[kind].title.toLowerCase()));
  return finding(
    title,
    `An estimated {fuel}, or ${shareWords(added)}, went on ${names}.`,
    amountOf(
      sum(chosen, ({ fuelL }) => fuelL),
      added,
    ),
  );
};

export const changes = ({ added }) =>
  added.changes.length
    ? added.changes.map(({ kind, savedL, fromKmh, toKmh, addedS, seconds }) =>
        finding(CHANGES[kind].title, CHANGES[kind].text, {
          fuel: savedL,
          speed: fromKmh,
          lowerSpeed: toKmh,
          time: addedS ?? seconds,
        }),
      )
    : [finding("Nothing to change", "No change of habit would have saved a noticeable amount on this trip.")];
