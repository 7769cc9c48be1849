import { FAST_KMH } from "../analysis/measuring/causeRules.js";

const gap = ({ value, usual }) => Math.abs(value - usual);

// Each pair is for more fuel than usual, then for less.

/** By cause and measure: what was different on this trip. */
const EVIDENCE = {
  uneven: {
    slowdowns: (evidence, { count }) => [
      `You sped up and slowed again ${count(Math.round(gap(evidence)), "more time")} than usual.`,
      `You sped up and slowed again ${count(Math.round(gap(evidence)), "fewer time")} than usual.`,
    ],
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
    count: (evidence, { count }) => [
      `You had ${count(Math.round(gap(evidence)), "more stop")} than usual.`,
      `You had ${count(Math.round(gap(evidence)), "fewer stop")} than usual.`,
    ],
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
      `The way was ${height(gap(evidence))} more uphill than usual.`,
      `The way was ${height(gap(evidence))} more downhill than usual.`,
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
      `The roads ran at ${speed(value)}, which takes more than your usual ${speed(usual)}.`,
      `The roads ran at ${speed(value)}, which takes less than your usual ${speed(usual)}.`,
    ],
  },
};

/** Where no measure shows the difference. */
const PLAIN = {
  uneven: ["Your pace was less even than usual.", "Your pace was more even than usual."],
  speed: ["High speed took more than usual.", "High speed took less than usual."],
  waiting: ["Waiting took more than usual.", "Waiting took less than usual."],
  stops: ["Slowing and stopping took more than usual.", "Slowing and stopping took less than usual."],
  crawling: ["Slow traffic took more than usual.", "Slow traffic took less than usual."],
  hills: ["Hills took more than usual.", "Hills took less than usual."],
  cold: ["Warming up took more than usual.", "Warming up took less than usual."],
  pace: ["These roads take more than your usual ones.", "These roads take less than your usual ones."],
};

const unexplained = (size) => [
  `The car burnt ${size} more than the driving explains.`,
  `The car burnt ${size} less than the driving explains.`,
];

/** One step of the difference from the usual trip, as a sentence. */
export const differenceInWords = ({ cause, share, evidence }, format) => {
  const measured = evidence && EVIDENCE[cause][evidence.name](evidence, format);
  return (measured ?? PLAIN[cause] ?? unexplained(format.percent(Math.abs(share))))[share > 0 ? 0 : 1];
};
