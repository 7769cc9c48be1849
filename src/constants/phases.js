/** The spec's phases, in the order in which they are tried. */
export const PHASES = ["idle", "pullaway", "climb", "cruise", "decel"];

/** What a driver sees: `decel` split by direction, idling split by whether the engine ran, and gaps. */
export const PART_LABELS = {
  pullaway: "Pulling away",
  speedingUp: "Speeding up",
  cruise: "Cruising",
  climb: "Climbing",
  slowingDown: "Slowing down",
  idle: "Idling",
  stopped: "Stopped",
  engineOff: "Stopped, engine off",
  gap: "Not recorded",
};
