import Anthropic from "@anthropic-ai/sdk";
import { zodOutputFormat } from "@anthropic-ai/sdk/helpers/zod";
import { z } from "zod";
import { fillItem } from "../src/services/aiReport/reply.js";
import { FORMATS } from "../src/utils/format.js";
import { faultIn } from "./wordingRules.js";

/** Every call, retry and correction shares this, which leaves the upload its part of the app's 90 s. */
export const MODEL_DEADLINE_MS = 70_000;
const MAX_ANSWERS = 2;
/** The model's thinking counts towards this, and cannot be switched off. The words take under 3,000. */
const MAX_TOKENS = 16_000;

const INSTRUCTIONS = `You word a fuel report for the driver of a car. Code has computed every finding from the trip.
For each finding, rewrite its draft as a few short, friendly sentences in plain English that explain why it costs or saves fuel.
- Keep the draft's meaning, any condition ("if the engine ran") and any word that marks a figure as an estimate. Add no fact about this trip and no diagnosis.
- The app works the figures out again each time the report is read, and may order the findings differently. So never call a figure large or small, and never rank a finding or refer to another.
- Use every placeholder of the draft, such as {fuel}, and no other. The app replaces each with a figure and its unit, in the driver's own units; "example" shows how that reads. {amount} brings its own "about" or "an estimated".
- Write no number of your own, in digits or in words (not even "half" or "twice"), and no unit of fuel, distance, speed, time or temperature.
- Never advise anything unsafe or unlawful, such as coasting in neutral or not stopping.
- Plain text only, under 500 characters a finding.`;

const FORMAT = zodOutputFormat(z.object({ wordings: z.array(z.object({ id: z.int(), text: z.string() })) }));

class RejectedWordingError extends Error {}

/** `reason` is the model's stop reason, or what was wrong with a reply that ended normally. */
class NoAnswerError extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}

// The stop reason comes first: a cut-off or a refusal may hold text, which need not fit the format.
const readAnswer = ({ stop_reason: stopReason, content }) => {
  if (stopReason !== "end_turn") throw new NoAnswerError(stopReason);
  const block = content.find(({ type }) => type === "text");
  if (!block) throw new NoAnswerError("no_text");
  return FORMAT.parse(block.text);
};

// Only the findings go to the model. The per-second values stay on this server.
const briefOf = (findings) =>
  findings.map((finding, id) => ({
    id,
    title: finding.title,
    draft: finding.text,
    example: fillItem(finding, FORMATS.metric),
  }));

export const createModelWriter = ({ apiKey, baseURL, model, effort, deadlineMs = MODEL_DEADLINE_MS }) => {
  const client = new Anthropic({
    apiKey,
    baseURL,
    timeout: deadlineMs,
    maxRetries: 1,
    // Either could be switched on from the environment, and would record what is asked.
    logLevel: "off",
    openTelemetry: false,
  });

  const ask = async (findings, signal) => {
    const messages = [{ role: "user", content: JSON.stringify(briefOf(findings)) }];

    for (let answers = 0; answers < MAX_ANSWERS; answers++) {
      const request = { model, max_tokens: MAX_TOKENS, system: INSTRUCTIONS, messages };
      const answer = readAnswer(
        await client.messages.create({ ...request, output_config: { format: FORMAT, effort } }, { signal }),
      );
      const texts = findings.map(
        (_finding, id) => answer.wordings.find((wording) => wording.id === id)?.text,
      );
      const faults = findings.flatMap((finding, id) => {
        const fault = faultIn(texts[id], finding);
        return fault ? [`Finding ${id}: ${fault}.`] : [];
      });
      if (!faults.length) return texts;
      messages.push(
        { role: "assistant", content: JSON.stringify(answer) },
        { role: "user", content: `${faults.join("\n")}\nAnswer again, with every finding.` },
      );
    }
    throw new RejectedWordingError();
  };

  // AbortSignal.any holds an AbortSignal.timeout weakly on Node 20, so a garbage collection would remove the deadline.
  const word = (findings, clientGone) => {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), deadlineMs);
    return ask(findings, AbortSignal.any([clientGone, deadline.signal])).finally(() => clearTimeout(timer));
  };

  return { model, word };
};
