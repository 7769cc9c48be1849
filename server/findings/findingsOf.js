import { measureSeries } from "../../src/services/analysis/measureSeries.js";
import { causes, changes, shareInControl } from "./causeFindings.js";
import { healthHints } from "./healthFindings.js";
import { drivingScore, fuelUsed } from "./tripFindings.js";

/** Less than this would read as "0.00 L". */
const NOTICEABLE_L = 0.005;

const withoutTrifles = ({ added, ...measured }) => ({
  ...measured,
  added: {
    ...added,
    causes: added.causes.filter(({ fuelL }) => fuelL > NOTICEABLE_L),
    changes: added.changes.filter(({ savedL }) => savedL > NOTICEABLE_L),
  },
});

/**
 * Every item of a report, in order, as `{ section, title, text, amounts, caveat? }`. The figures come from the
 * Trip Report's own code, and `text` is a plain draft with a placeholder for each.
 */
export const findingsOf = async (payload) => {
  const measured = withoutTrifles(await measureSeries(payload.perSecond, payload.vehicle));
  const sections = {
    addedFuel: [fuelUsed(measured, payload.recentAverage), ...causes(measured)],
    inControl: [shareInControl(measured, true), drivingScore(measured, payload.recentAverage)],
    notInControl: [shareInControl(measured, false)],
    changes: changes(measured),
    health: healthHints(measured, payload),
  };
  return Object.entries(sections).flatMap(([section, items]) => items.map((item) => ({ section, ...item })));
};
