import { findingsOf } from "../analysis/findings/findingsOf.js";
import { wordFinding } from "./wordFinding.js";

const TOPICS = [
  ...["answer", "steps", "nextStep", "hint", "stretch", "total", "cause", "owner", "change", "aside"],
  ...["score", "engine", "timeline", "phases", "hills", "comparison", "limit"],
];

/**
 * A loaded report's findings with their words, for the screen and for replay.
 * @returns {import("../shapes/findings.js").Story}
 */
export const storyOf = (stored, format) => {
  const story = Object.fromEntries(TOPICS.map((topic) => [topic, []]));
  for (const finding of findingsOf(stored))
    story[finding.topic].push({ ...finding, ...wordFinding(finding, format) });
  return story;
};
