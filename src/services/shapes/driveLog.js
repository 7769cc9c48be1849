/**
 * @typedef {object} DriveLog A drive file as it was read, before it is cut into trips.
 * @property {boolean} isOwn It is this app's own CSV.
 * @property {Iterable<{ tS: number }>[]} drives Rows of channels in order of time, for each run of the file's clock.
 * @property {number | null} originMs The time of the first drive's second 0, if the file or its name gives a date.
 *   For the app's own CSV, the minute in which its trip began.
 * @property {{ untilMs: number, utcOffsetMin?: number }[]} zones In order of time. Empty if the file names none.
 * @property {ImportNote[]} notes
 *
 * @typedef {{ kind: "sparse" | "undated" } | { kind: "untimed", count: number }
 *   | { kind: "unknownUnit", label: string } | { kind: "openMonth", word: string, months: number[] }} ImportNote
 *
 * @typedef {object} FileResult What became of one file.
 * @property {string} name
 * @property {string[]} tripIds Those that were added.
 * @property {number} distanceKm Theirs.
 * @property {number} extended Drives that were here in part, and were joined with that part.
 * @property {number} alreadyHere
 * @property {number} routesRestored
 * @property {number} routesNotKept For their age.
 * @property {number} tooShort
 * @property {ImportNote[]} notes
 * @property {string} [problem] Why the file was refused.
 */

export {};
