import { TEMPLATE_MODEL } from "../src/services/aiReport/localServer.js";

/** Keeps each finding's own plain wording. */
export const templateWriter = {
  model: TEMPLATE_MODEL,
  word: async (findings) => findings.map(({ text }) => text),
};
