import { FORMATS } from "../../utils/format.js";
import { amountInWords } from "../wording/amounts.js";
import { wordFinding } from "../wording/wordFinding.js";
import { FORMAT_KINDS } from "./reply.js";

/** These state a limit or rest on history, so no model may put them another way. */
const PLAIN_KINDS = ["recentAverage", "causesUnknown", "engineChecks"];

const MARK = /<(\{.*?\})>/g;
const mark = (amount) => `<${JSON.stringify(amount)}>`;

/** A format that writes down what it was asked for, in place of the figure. */
const MARKING = Object.fromEntries(
  FORMAT_KINDS.map((kind) => [kind, (value, noun, plural) => mark({ kind, value, noun, plural })]),
);

/** A finding's fuel is one figure, however it is then told: measured or estimated, priced, or only as a share. */
const markFuelAsOne = (text, finding) => {
  const { fuelL, share, cost, estimated } = finding;
  if (share === undefined) return text;
  const amount = mark({ kind: "amount", value: share, fuelL, cost, estimated });
  return text.replace(amountInWords(finding, MARKING), amount);
};

/**
 * A finding as a report's item: the Trip Report's own sentences with a placeholder for each figure, and the metric
 * `amounts` behind them. An item that a model may reword also keeps those sentences as its `draft`.
 */
export const draftOf = (finding) => {
  const amounts = {};
  const counts = {};
  const text = markFuelAsOne(wordFinding(finding, MARKING).text, finding).replace(MARK, (_mark, json) => {
    const amount = JSON.parse(json);
    const nth = (counts[amount.kind] = (counts[amount.kind] ?? 0) + 1);
    const name = nth > 1 ? amount.kind + nth : amount.kind;
    amounts[name] = amount;
    return `{${name}}`;
  });
  const { title, caveat } = wordFinding(finding, FORMATS.metric);
  const item = { title, text, amounts, ...(caveat && { caveat }) };
  return PLAIN_KINDS.includes(finding.kind) ? item : { ...item, draft: text };
};
