import { FAST_KMH } from "../analysis/measuring/causeRules.js";
import { quoted } from "./carChanges.js";

export const gap = ({ value, usual }) => Math.abs(value - usual);

// Each pair is for more fuel than usual, then for less. A lone sentence serves both.

/** By cause and measure: what was different on this trip. */
const EVIDENCE = {
  uneven: {
    slowdowns: ({ value, usual }, { count }) =>
      `You sped up and slowed again ${count(value, "time")}, against a usual ${Math.round(usual)} for the distance.`,
  },
  speed: {
    seconds: (evidence, { duration, speed }) => [
      `You spent ${duration(gap(evidence))} more than usual above ${speed(FAST_KMH)}.`,
      `You spent ${duration(gap(evidence))} less than usual above ${speed(FAST_KMH)}.`,
    ],
    kmh: ({ value, usual }, { speed }) => [
      `Your fast stretches averaged ${speed(value)}, up from your usual ${speed(usual)}.`,
      `Your fast stretches averaged ${speed(value)}, down from your usual ${speed(usual)}.`,
    ],
  },
  waiting: {
    seconds: (evidence, { duration }) => [
      `You waited ${duration(gap(evidence))} longer than usual.`,
      `You waited ${duration(gap(evidence))} less than usual.`,
    ],
  },
  stops: {
    count: ({ value, usual }, { count }) =>
      `You had ${value ? count(value, "stop") : "no stops"}, against a usual ${Math.round(usual)} for the distance.`,
    seconds: (evidence, { duration }) => [
      `Your stops lasted ${duration(gap(evidence))} longer than usual.`,
      `Your stops took ${duration(gap(evidence))} less than usual.`,
    ],
  },
  crawling: {
    seconds: (evidence, { duration }) => [
      `You crawled for ${duration(gap(evidence))} longer than usual.`,
      `You crawled for ${duration(gap(evidence))} less than usual.`,
    ],
  },
  hills: {
    riseM: (evidence, { height }) => [
      `You finished ${height(gap(evidence))} further uphill than usual.`,
      `You finished ${height(gap(evidence))} further downhill than usual.`,
    ],
    climbM: (evidence, { height }) => [
      `You climbed ${height(gap(evidence))} more than usual.`,
      `You climbed ${height(gap(evidence))} less than usual.`,
    ],
  },
  cold: {
    startC: ({ value, usual }, { temperature }) => [
      `The engine started at ${temperature(value)}, colder than its usual ${temperature(usual)}.`,
      `The engine started at ${temperature(value)}, warmer than its usual ${temperature(usual)}.`,
    ],
    seconds: (evidence, { duration }) => [
      `The engine ran cold for ${duration(gap(evidence))} longer than usual.`,
      `The engine ran cold for ${duration(gap(evidence))} less than usual.`,
    ],
  },
  pace: {
    kmh: ({ value, usual }, { speed }) => [
      `The roads ran at ${speed(value)}, which takes more fuel than your usual ${speed(usual)}.`,
      `The roads ran at ${speed(value)}, which takes less fuel than your usual ${speed(usual)}.`,
    ],
  },
  way: {
    km: (evidence, { distance }) => [
      `This way is ${distance(gap(evidence))} longer than your usual one.`,
      `This way is ${distance(gap(evidence))} shorter than your usual one.`,
    ],
  },
  ends: {
    km: (evidence, { distance }) => [
      `This recording covers ${distance(gap(evidence))} more than usual.`,
      `This recording covers ${distance(gap(evidence))} less than usual.`,
    ],
  },
};

/** Where no measure shows the difference. */
const PLAIN = {
  uneven: ["Your pace was less even than usual.", "Your pace was more even than usual."],
  speed: ["High speed took more fuel than usual.", "High speed took less fuel than usual."],
  waiting: ["Waiting took more fuel than usual.", "Waiting took less fuel than usual."],
  stops: [
    "Slowing and stopping took more fuel than usual.",
    "Slowing and stopping took less fuel than usual.",
  ],
  crawling: ["Slow traffic took more fuel than usual.", "Slow traffic took less fuel than usual."],
  hills: ["Hills took more fuel than usual.", "Hills took less fuel than usual."],
  cold: ["Warming up took more fuel than usual.", "Warming up took less fuel than usual."],
  pace: [
    "The roads ran at a speed that takes more fuel than usual.",
    "The roads ran at a speed that takes less fuel than usual.",
  ],
  way: [
    "This way's roads and hills take more fuel than your usual one's.",
    "This way's roads and hills take less fuel than your usual one's.",
  ],
  ends: [
    "This recording covers a little more than usual.",
    "This recording covers a little less than usual.",
  ],
};

const unexplained = (size) => [
  `The car burnt ${size} more fuel than the driving explains.`,
  `The car burnt ${size} less fuel than the driving explains.`,
];

/** Some of the usual trips may be from after the change, so this is not its whole effect. */
const sinceChange = (size, what) => [
  `The change ${what} added ${size} to your usual fuel.`,
  `The change ${what} took ${size} off your usual fuel.`,
];

const restOf = ({ share, carChange }, { percent }) => {
  const size = percent(Math.abs(share));
  return carChange ? sinceChange(size, quoted(carChange)) : unexplained(size);
};

/** One step of the difference from the usual trip, as a sentence. */
export const differenceInWords = (step, format) => {
  const { cause, share, evidence } = step;
  const measured = evidence && EVIDENCE[cause][evidence.name](evidence, format);
  const words = measured ?? PLAIN[cause] ?? restOf(step, format);
  return Array.isArray(words) ? words[share > 0 ? 0 : 1] : words;
};

/** What can make a car burn more than the driving explains, and less. */
const RESTS = {
  plain: [
    "A headwind, a load or air conditioning can do that.",
    "A tailwind, mild weather or a lighter load can do that.",
  ],
  hybrid: [
    "Charging the battery can do that, as can a headwind or a load.",
    "Drawing on the battery can do that, as can a tailwind or mild weather.",
  ],
};

export const restInWords = ({ share }, { isHybrid }) =>
  RESTS[isHybrid ? "hybrid" : "plain"][share > 0 ? 0 : 1];
