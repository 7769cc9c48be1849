import { memoryFile } from "../scripts/lib/memoryFile.js";
import { SECTION_TITLES } from "../src/services/aiReport/reply.js";
import { exportData } from "../src/services/storage/transfer/exportData.js";
import { addToChecksum } from "../src/services/storage/transfer/exportFormat.js";

export const exportText = async (storage, options) => {
  const pieces = [];
  await exportData(storage, { write: (text) => pieces.push(text), ...options });
  return pieces.join("");
};

/** Text or bytes as the file that `importData` reads. */
export const asFile = (content) => memoryFile(Buffer.from(content));

/** An export after `edit(records)`, with a checksum that agrees, as a faulty program would write it. */
export const rewritten = (text, edit) => {
  const records = text
    .trim()
    .split("\n")
    .slice(0, -1)
    .map((line) => JSON.parse(line));
  edit(records);
  const lines = records.map((record) => JSON.stringify(record));
  return [...lines, JSON.stringify({ checksum: lines.reduce(addToChecksum, 0) })].join("\n");
};

export const addAiReport = async (storage, tripId) => {
  const item = {
    title: "Hills",
    text: "They took {fuel}.",
    amounts: { fuel: { kind: "fuel", value: 0.2 } },
    caveat: "Roughly.",
  };
  const sections = Object.fromEntries(Object.keys(SECTION_TITLES).map((name) => [name, [item]]));
  const id = `report-of-${tripId}`;
  await storage.aiReports.begin({ id, tripId, bytes: 12_000 });
  await storage.aiReports.complete(id, { sections, model: "scripted" });
};
