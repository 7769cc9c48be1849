export const said = ({ title, text, detail }) => [title, text, detail].filter(Boolean).join(" ");
/** What stands on the screen before any tap. */
export const shown = ({ title, text }) => said({ title, text });
export const wordsIn = (text) => text.split(/\s+/).filter((run) => /[\p{L}\d]/u.test(run)).length;
export const allOf = (story, topics = Object.keys(story)) => topics.flatMap((topic) => story[topic]);
/** The bars of the chart under the tiles. */
export const rowsOf = ({ steps }) => steps.flatMap(({ chart }) => chart.groups.flatMap(({ rows }) => rows));
export const numberIn = (text) => Number(text.replace("−", "-").match(/-?\d[\d.]*/)[0]);
/** The first amount of fuel in a sentence, as its litres, gallons or percent. */
export const amountIn = (text) => Number(text.match(/(?:added|saved?) (?:about|an estimated) ([\d.]+)/)?.[1]);
