const LOSSES = {
  all: "could not be read",
  recording: "saved without its recording",
  part: "saved with a part missing",
  route: "saved without its route",
  aiReport: "saved without its AI Report",
};

/** @typedef {{ title: string, startedAt?: number, lost: keyof typeof LOSSES }} Loss What an export could not read. */

/** @param {Loss} loss */
export const lossInWords = ({ title, startedAt, lost }, format) =>
  `${title}${startedAt ? `, ${format.date(startedAt)}, ${format.time(startedAt)}` : ""}: ${LOSSES[lost]}.`;
