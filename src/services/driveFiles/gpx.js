import { parseISO } from "date-fns/parseISO";
import sax from "sax";
import { KMH_PER_MS } from "../../constants/physics.js";
import { lineError, quoted, readCell } from "./csvRows.js";
import { MAX_LINE_LENGTH } from "./limits.js";
import { createRowTable } from "./rowTable.js";
import { readZone } from "./stamps.js";

const BATCH_LENGTH = 50_000;
const MAX_DEPTH = 32;
const MAX_ATTRIBUTES = 100;
const POINT_CHANNELS = ["lat", "lon", "altM", "gpsSpeedKmh"];
/** A point's numbers, by their element's name in any namespace. */
const ELEMENTS = new Map([
  ["ele", { channel: "altM", factor: 1 }],
  ["speed", { channel: "gpsSpeedKmh", factor: KMH_PER_MS }],
]);

export const isGpx = (head) => /<(\w{1,20}:)?gpx[\s>]/i.test(head);

const localName = (name) => name.slice(name.indexOf(":") + 1);

/**
 * Gives `take` each whole point `{ atMs, ...channels }` of the tracks, so a file that was cut off ends with its last
 * one. Returns their zones, and how many had no time.
 */
const readPoints = async (text, take, onProgress) => {
  // Not strictly: loggers put a bare & in a track's name, and people append one file to another.
  const parser = sax.parser(false, { lowercase: true });
  const zones = [];
  let [point, content, depth, attributeCount, untimed] = [null, "", 0, 0, 0];
  const fail = (cause) => {
    throw lineError(parser.line + 1, cause);
  };
  const numberOf = (cell, name) => readCell(cell.trim(), { name, channel: name }, ".", parser.line + 1);

  const takeTime = (cell) => {
    // The format's times are UTC unless they say otherwise.
    const utcOffsetMin = readZone(cell);
    point.atMs = parseISO(utcOffsetMin !== undefined || cell.endsWith("Z") ? cell : `${cell}Z`).getTime();
    if (!(point.atMs >= 0)) fail(`time ${quoted(cell)} is no date and time`);
    if (zones[zones.length - 1]?.utcOffsetMin !== utcOffsetMin) zones.push({ utcOffsetMin });
    if (zones.length) zones[zones.length - 1].untilMs = point.atMs;
  };

  parser.onerror = () => fail("the XML is broken");
  parser.onattribute = () => ++attributeCount > MAX_ATTRIBUTES && fail("an element has too many attributes");
  parser.ontext = parser.oncdata = (piece) => point && content.length < MAX_LINE_LENGTH && (content += piece);
  parser.onopentag = ({ name, attributes }) => {
    if (++depth > MAX_DEPTH) fail("the XML is nested too deeply");
    content = "";
    attributeCount = 0;
    if (localName(name) === "trkpt")
      point = { lat: numberOf(attributes.lat ?? "", "lat"), lon: numberOf(attributes.lon ?? "", "lon") };
  };
  parser.onclosetag = (fullName) => {
    depth--;
    if (!point) return;
    const name = localName(fullName);
    const element = ELEMENTS.get(name);
    const value = element ? numberOf(content, name) : null;
    if (value !== null) point[element.channel] = value * element.factor;
    else if (name === "time" && content.trim()) takeTime(content.trim().toUpperCase());
    // A fix from a mast or a Wi-Fi list can be streets away.
    else if (name === "src" && content.trim().toLowerCase() === "network") point.lat = null;
    else if (name === "trkpt") {
      if (point.atMs === undefined) untimed++;
      else if (point.lat !== null && point.lon !== null) take(point);
      point = null;
    }
  };

  for (let from = 0; from < text.length; from += BATCH_LENGTH) {
    parser.write(text.slice(from, from + BATCH_LENGTH));
    await onProgress(Math.min(1, (from + BATCH_LENGTH) / text.length));
  }
  return { zones, untimed };
};

/** A GPX file as a `DriveLog`, but for who wrote it. */
export const readGpx = async (text, { onProgress }) => {
  const table = createRowTable();
  const columns = POINT_CHANNELS.map((channel) => table.addColumn(channel));
  let originMs = null;
  const take = (point) => {
    originMs ??= Math.floor(point.atMs / 1000) * 1000;
    table.addRow((point.atMs - originMs) / 1000);
    for (let i = 0; i < columns.length; i++)
      if (point[columns[i].into] !== undefined) table.addValue(columns[i], point[columns[i].into]);
  };
  const { zones, untimed } = await readPoints(text, take, onProgress);
  if (originMs === null) {
    throw new Error(
      untimed
        ? "Its points have no times, so it is a planned route and no drive."
        : "It holds no track points.",
    );
  }
  const notes = untimed ? [{ kind: "untimed", count: untimed }] : [];
  return { drives: [table.inOrder()], originMs, zones, notes };
};
