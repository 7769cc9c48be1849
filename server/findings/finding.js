import { placeholdersIn } from "../../src/services/aiReport/reply.js";

/** The kind of amount behind each placeholder. */
const KINDS = {
  fuel: "fuel",
  consumption: "consumption",
  usualConsumption: "consumption",
  share: "share",
  time: "duration",
  speed: "speed",
  lowerSpeed: "speed",
  temperature: "temperature",
  warmTemperature: "temperature",
  rpm: "rpm",
  score: "score",
  usualScore: "score",
  earlierTrips: "earlierTrips",
  stops: "stops",
  harshEvents: "harshEvents",
};

/** One item of a report. Of the metric `values` it keeps those that its sentences name. */
export const finding = (title, sentences, values = {}) => {
  const text = [sentences].flat().filter(Boolean).join(" ");
  const amounts = placeholdersIn(text).map((name) => [name, { kind: KINDS[name], value: values[name] }]);
  return { title, text, amounts: Object.fromEntries(amounts) };
};
