// Where what a report says first is too long, or is not what its usual allows it to say.
import { sum } from "d3-array";
import { allOf, amountIn, numberIn, rowsOf, said, shown, wordsIn } from "./reading.js";

/** The answer's and the next step's part of a report that takes ten seconds to read. */
const MOST_WORDS = 65;
const USUAL_WORDS = { journey: /on this journey/, alike: /similar trips/ };
const NO_USUAL = /No earlier trip|too short to compare/;
const LITRES = /([\d.]+) (?:L|gal)(?: \(.*\))? (more|less) than usual/;

const unless = (holds, text) => (holds ? [] : [text]);

/** Whether a figure in the driver's units is these litres, give or take its rounding and a `share` of the usual. */
const isAbout = (figure, litres, share, { stored, format }) =>
  Math.abs(figure - format.fuel.convert(litres)) <=
  (Math.abs(figure) < 10 ? 0.0051 : 0.051) + format.fuel.convert(share * stored.explanation.usual.usualL);

export const USUAL_RULES = {
  "the answer and the next step are too long": ({ story }) => {
    const text = allOf(story, ["answer", "nextStep"]).map(shown).join(" ");
    return unless(wordsIn(text) <= MOST_WORDS, text);
  },

  "the answer does not say which usual it used": ({ story: { answer }, stored }) => {
    const { usual, standing } = stored.explanation;
    const text = shown(answer[0]);
    return Object.entries({ ...USUAL_WORDS, none: NO_USUAL }).flatMap(([by, words]) =>
      unless(words.test(text) === (standing === "whole" && by === (usual?.by ?? "none")), text),
    );
  },

  "an estimate is not called one": ({ story: { answer }, stored }) => {
    const { usual, fuel } = stored.explanation;
    const sentences = shown(answer[0]).split(/\. /);
    const claims = sentences.filter((text) => /\d(%| L| gal)|^About/.test(text) && !/of the way/.test(text));
    return usual && fuel.isEstimate ? claims.filter((text) => !/estimate/.test(text)) : [];
  },

  "a percentage is not said to be of fuel": ({ story }) => [
    ...story.answer.map(said).filter((text) => /% (?!(more|less|of the) fuel|of the way)|%[.,]/.test(text)),
    ...story.steps
      .filter(({ text }) => /%/.test(rowsOf(story)[0]?.figure) && !/of (the trip's )?fuel/.test(text))
      .map(said),
  ],

  "the answer's litres are not the trip's less the usual, or not its steps'": (reading) => {
    const { story, stored } = reading;
    const [, size, way] = story.answer[0].title.match(LITRES) ?? [];
    if (!size) return [];
    const { usual, fuel } = stored.explanation;
    const figure = way === "more" ? Number(size) : -size;
    const stepsL = (usual.usualL * sum(rowsOf(story), (row) => numberIn(row.figure))) / 100;
    const tripL = (fuel.lPer100 * stored.trip.distanceKm) / 100;
    return unless(
      usual.by === "journey" &&
        isAbout(figure, tripL - usual.usualL, 0.001, reading) &&
        isAbout(figure, stepsL, 0.005, reading),
      story.answer[0].title,
    );
  },

  "the usual way is called another": ({ story, stored }) =>
    stored.explanation.usual?.way?.isOther
      ? []
      : [
          ...allOf(story, ["answer", "nextStep"]).map(said),
          ...rowsOf(story).map(({ label }) => label),
        ].filter((text) => /a way that|another way|this way|your usual way/i.test(text)),

  "a way is the main cause, and the next step is another change": ({
    story: { answer, nextStep },
    stored: {
      explanation: { usual },
    },
  }) =>
    (!usual?.way?.isOther || usual.isWayToAvoid) &&
    /more .*mostly from (.* and )?(a way that|another way)/.test(answer[0].title)
      ? nextStep.filter(({ kind, title }) => kind === "nextStep" && !/usual way/.test(title)).map(said)
      : [],

  "the usual way saves more than the other added": (reading) => {
    const { story, stored, format } = reading;
    const { usual } = stored.explanation;
    const bar = rowsOf(story).find(({ cause }) => cause === "way");
    return story.change
      .filter(({ change, text, fuelL }) => {
        if (change !== "usualWay") return false;
        // A bar may have been rounded down by up to a percent.
        const mostPercent = bar ? numberIn(bar.figure) + 1 : 0;
        const most = fuelL === null ? mostPercent : format.fuel.round((usual.usualL * mostPercent) / 100);
        return !(amountIn(text) <= most);
      })
      .map(said);
  },
};
