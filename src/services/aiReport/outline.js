import { drivingFindingsOf } from "../analysis/findings/findingsOf.js";

/** Fault codes and voltage are not sent, so they stay in the Trip Report. */
const UNSENT_SIGNALS = ["dtc_present", "low_voltage"];

/**
 * The Trip Report's findings in the AI Report's sections, in the Trip Report's order. The server outlines the
 * payload with this, and the app outlines the trip as it knows it now. `recentAverage` is as in the payload.
 * @returns {Object<string, import("../shapes/findings.js").Finding[]>}
 */
export const outlineOf = (stored, recentAverage) => {
  const findings = drivingFindingsOf(stored);
  const about = (topic) => findings.filter((finding) => finding.topic === topic);
  const orElse = (found, fallback = [{ kind: "causesUnknown" }]) => (found.length ? found : fallback);
  const partOf = (owner) => orElse(about("owner").filter((finding) => finding.owner === owner));
  const averageOf = (metric) =>
    recentAverage?.metric === metric ? [{ kind: "recentAverage", ...recentAverage }] : [];
  const [score] = about("score");

  return {
    // A trip with no owners is one whose answer says why no cause can be named.
    addedFuel: [
      ...about("total"),
      ...averageOf("lPer100"),
      ...about(about("owner").length ? "cause" : "answer"),
    ],
    inControl: [...partOf("driver"), { ...score, kind: "scored" }, ...averageOf("drivingScore")],
    notInControl: partOf("road"),
    changes: orElse(about("change"), orElse(about("nextStep"))),
    health: [
      ...about("engine").filter(({ signal }) => !UNSENT_SIGNALS.includes(signal)),
      { kind: "engineChecks", ...stored.report.engineChecks },
    ],
  };
};
