import { useState } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import {
  dragPair,
  openingQuestion,
  pairAmong,
  speedChoices,
} from "../../services/analysis/steady/planSpeeds.js";
import { distanceText } from "../../services/wording/plan.js";
import { distanceField } from "../../utils/distanceField.js";

/**
 * What the driver asks of a plan: a `pair` of speeds, and `km` that were typed as `text` or are the fast part of the
 * journey of `journeyId`. While the text has an `error`, `km` is the last good distance.
 */
export const useQuestion = ({ bySpeed, journeys }, firstJourneyId) => {
  const format = useFormat();
  const openOn = (journeyId) => {
    const fastPart = journeys.find(({ journey }) => journey.id === journeyId)?.fastPart;
    const question = openingQuestion(fastPart, format);
    return { ...question, text: distanceText(question.km, format), journeyId };
  };
  const [asked, setAsked] = useState(null);
  const question = asked ?? openOn(firstJourneyId);
  const choices = speedChoices(bySpeed, format);
  const pair = pairAmong(choices, question.pair);
  const ask = (changes) => setAsked({ ...question, ...changes });
  return {
    ...question,
    pair,
    isChanged: asked !== null,
    pickJourney: (journeyId) => setAsked(openOn(journeyId)),
    type: (text) => {
      const { data, error } = distanceField(format).safeParse(text);
      ask({ text, km: data ?? question.km, error: error?.issues[0].message, journeyId: null });
    },
    /** The handler that moves one of the pair `by` so many choices, or undefined where it cannot go. */
    stepping: (which, by) => {
      const next = pair.map((kmh, i) => (i === which ? choices[choices.indexOf(kmh) + by] : kmh));
      return next[0] < next[1] ? () => ask({ pair: next }) : undefined;
    },
    drag: (kmh) => {
      const next = dragPair(pair, kmh, choices);
      if (next.some((each, i) => each !== pair[i])) ask({ pair: next });
    },
  };
};
