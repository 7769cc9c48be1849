// The log holds no date and no time of day, so it can never tell when a trip was driven, be that kept or deleted.
// An entry says only how soon it followed the one before.

export const MAX_LOG_LENGTH = 32_000;
const MAX_ENTRY_LENGTH = 2000;
/** An entry's further lines are indented, so a line that is not begins the next entry. */
const BETWEEN_ENTRIES = /\n(?! )/;
/** Longer waits are not told, so that they cannot be added up, back from the moment that the log is shared. */
const LONGEST_TOLD_S = 60;
const LATER = "[later]";
/** How release 1.1.0 began an entry. */
const DATED = /^\d\d-\d\d \d\d:\d\d:\d\d/gm;

// The app logs only fixed words. Errors are worded by others, and may repeat what they were handed.
const PRIVATE = [
  // First all that is quoted, since a property's name cannot be told from one that the driver typed.
  [/"[^\n]*"|“[^\n]*”|‘[^\n]*’|`[^\n]*`|(?<!\w)'[^\n]*'/g, "[text]"],
  // In a stack, the name of the code's file helps, and its folders do not.
  [/^( +at (?:.*?\()?)[^()\n]*\//gm, "$1"],
  // Any other path leads to a file of the driver's, whose name may hold spaces.
  [/(?:\w+:\/)?\/[^\s/]*\/.*/g, "[file]"],
  // Bluetooth addresses on Android, and the ids of adapters on iOS, of vehicles and of trips.
  [/\b[\da-f]{2}(?::[\da-f]{2}){5}\b|\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/gi, "[id]"],
  // Dates, times of day (in the app's file names too) and timestamps.
  [
    /\b\d{4}-\d\d-\d\d(?:T[\d:.]+|-\d{4})?|(?:\w{3} \w{3} \d\d \d{4} )?(?<![\w:])\d\d?:\d\d:\d\d\b|\b\d{10,}\b/g,
    "[time]",
  ],
  // Coordinates, in degrees or as they are stored.
  [/-?\d+\.\d{3,}|(?<![\w:])-?[1-9]\d{6,8}\b/g, "[number]"],
];

const describeError = (error) => {
  const summary = error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  const stack = error?.stack ?? "";
  const text = stack.startsWith(summary) ? stack : `${summary}\n${stack}`;
  return PRIVATE.reduce(
    (kept, [pattern, mark]) => kept.replace(pattern, mark),
    text.slice(0, 4 * MAX_ENTRY_LENGTH),
  );
};

/**
 * A small log that stays on the device, newest entry first. `file` is `{ read(), write(text) }`, and
 * synchronous, so that an error that ends the app is written first.
 */
export const createEventLog = ({ file, clock }) => {
  const latest = new Map();
  let lastMs = -Infinity;

  const stamp = () => {
    const waitS = Math.round((clock.now() - lastMs) / 1000);
    lastMs = clock.now();
    return waitS >= 0 && waitS <= LONGEST_TOLD_S ? `[+${waitS} s]` : LATER;
  };

  const add = (text) => {
    const lines = text.slice(0, MAX_ENTRY_LENGTH).trim().replace(/\n\s*/g, "\n  ");
    try {
      const all = `${stamp()} ${lines}\n${file.read().replace(DATED, LATER)}`;
      const whole = all.slice(0, MAX_LOG_LENGTH).split(BETWEEN_ENTRIES).slice(0, -1);
      file.write(`${whole.join("\n")}\n`);
    } catch {
      // A full disk must not turn the note of one failure into another.
    }
  };

  /** Adds "topic: value", unless that is what was last said of the topic. `detail` does not count as a change. */
  const state = (topic, value, detail = "") => {
    if (latest.get(topic) === value) return;
    latest.set(topic, value);
    add(`${topic}: ${value}\n${detail}`);
  };

  return {
    add,
    state,
    /** The same error again and again, as on a full disk, is noted once. */
    error: (topic, error) => state(topic, describeError(error)),
    read: file.read,
    /** After the file has been removed. */
    forget: () => latest.clear(),
  };
};
