const LOSSES = {
  all: "could not be read",
  recording: "saved without its recording",
  part: "saved, but damage took a part of it",
  route: "saved without its route",
  aiReport: "saved without its AI Report",
  untilRepaired: "free some space and export again, since a repair may save more",
};

/** @typedef {{ title: string, startedAt?: number, lost: keyof typeof LOSSES }} Loss What an export could not read. */

/** @param {Loss} loss */
export const lossInWords = ({ title, startedAt, lost }, format) =>
  `${title}${startedAt ? `, ${format.date(startedAt)}, ${format.time(startedAt)}` : ""}: ${LOSSES[lost]}.`;
