import { isLogsOwnStep } from "../analysis/cleaning/longSteps.js";

/** Whether a drive's samples `{ t }` lie so far apart, somewhere, that the driving between them is a guess. */
export const isSparse = (samples) => {
  const t = samples.map((sample) => sample.t);
  return t.some((_, i) => isLogsOwnStep(t, i));
};
