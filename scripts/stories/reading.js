export const said = ({ title, text, detail }) => [title, text, detail].filter(Boolean).join(" ");
export const allOf = (story, topics = Object.keys(story)) => topics.flatMap((topic) => story[topic]);
/** The bars of the chart under the tiles. */
export const rowsOf = ({ steps }) => steps.flatMap(({ chart }) => chart.groups.flatMap(({ rows }) => rows));
export const numberIn = (text) => Number(text.replace("−", "-").match(/-?\d[\d.]*/)[0]);
