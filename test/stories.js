// Reports of hand-built drives, as a screen is given them but without storage.
import { storyOf } from "../src/services/wording/storyOf.js";
import { FORMATS } from "../src/utils/format.js";
import { PETROL_CAR, analyse } from "./drives.js";
import { historyOf } from "./series.js";

/** The loaded report of the last of one vehicle's analysed trips. */
export const reportOfLast = (analyses, { vehicle, fillUps, endedBy = "stop" } = {}) => {
  const measured = analyses.map((each) => ({ ...each, ...each.figures }));
  const { figures, report, signals } = analyses.at(-1);
  return {
    trip: { ...PETROL_CAR, ...vehicle, ...figures, endedBy },
    report,
    signals,
    explanation: historyOf(measured, { vehicle, fillUps }).last,
  };
};

/** The story of the last of a vehicle's drives, each given as its samples. */
export const storyOfLast = async (drives, { units = "metric", faultCodes, ...options } = {}) => {
  const analyses = await Promise.all(drives.map((samples) => analyse(samples, options.vehicle, faultCodes)));
  return storyOf(reportOfLast(analyses, options), FORMATS[units]);
};
