import { parseISO } from "date-fns/parseISO";
import sax from "sax";
import { KMH_PER_MS } from "../../constants/physics.js";
import { lineError, quoted, readCell } from "./csvRows.js";
import { fillSparseTrack } from "./sparseTrack.js";
import { readZone } from "./stamps.js";

const BATCH_LENGTH = 50_000;
const MAX_DEPTH = 32;
/** A point's numbers, by their element's name in any namespace. */
const ELEMENTS = new Map([
  ["ele", { channel: "altM", factor: 1 }],
  ["speed", { channel: "gpsSpeedKmh", factor: KMH_PER_MS }],
]);

export const isGpx = (head) => /<(\w{1,20}:)?gpx[\s>]/i.test(head);

const localName = (name) => name.slice(name.indexOf(":") + 1);

/** The track's points in the file's order, each `{ atMs, ...channels }`, with their zones and how many had no time. */
const readPoints = async (text, onProgress) => {
  const parser = sax.parser(true);
  const [points, zones] = [[], []];
  let [point, content, depth, untimed, isClosed] = [null, "", 0, 0, false];
  const fail = (cause) => {
    throw lineError(parser.line + 1, cause);
  };
  const numberOf = (cell, name) =>
    readCell(cell.trim(), { name, channel: name, decimalMark: "." }, parser.line + 1);

  const takeTime = (cell) => {
    // The format's times are UTC unless they say otherwise.
    const utcOffsetMin = readZone(cell);
    point.atMs = parseISO(utcOffsetMin !== undefined || cell.endsWith("Z") ? cell : `${cell}Z`).getTime();
    if (!(point.atMs >= 0)) fail(`time ${quoted(cell)} is no date and time`);
    if (zones[zones.length - 1]?.utcOffsetMin !== utcOffsetMin) zones.push({ utcOffsetMin });
    if (zones.length) zones[zones.length - 1].untilMs = point.atMs;
  };

  parser.onerror = (error) => {
    // Loggers put a bare & in a track's name, and people append one file to another.
    if (/entity|outside of root node|before first tag/i.test(error.message)) parser.resume();
    else fail(`the XML is broken or cut off (${error.message.split("\n")[0].slice(0, 60)})`);
  };
  parser.ontext = parser.oncdata = (piece) => point && (content += piece);
  parser.onopentag = ({ name, attributes }) => {
    if (++depth > MAX_DEPTH) fail("the XML is nested too deeply");
    content = "";
    isClosed = false;
    if (localName(name) === "trkpt")
      point = { lat: numberOf(attributes.lat ?? "", "lat"), lon: numberOf(attributes.lon ?? "", "lon") };
  };
  parser.onclosetag = (fullName) => {
    isClosed = --depth === 0;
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
      else if (point.lat !== null && point.lon !== null) points.push(point);
      point = null;
    }
  };

  for (let from = 0; from < text.length; from += BATCH_LENGTH) {
    parser.write(text.slice(from, from + BATCH_LENGTH));
    await onProgress(Math.min(1, (from + BATCH_LENGTH) / text.length));
  }
  if (!isClosed) fail("the XML is cut off");
  return { points, zones, untimed };
};

/** A GPX file as `{ rows, originMs, zones, notes }`. */
export const readGpx = async (text, { onProgress }) => {
  const { points, zones, untimed } = await readPoints(text, onProgress);
  if (!points.length) {
    throw new Error(
      untimed
        ? "Its points have no times, so it is a planned route and no drive."
        : "It holds no track points.",
    );
  }
  points.sort((a, b) => a.atMs - b.atMs);
  const originMs = Math.floor(points[0].atMs / 1000) * 1000;
  const logged = points.map(({ atMs, lat, lon, altM, gpsSpeedKmh }) => {
    return { tS: (atMs - originMs) / 1000, lat, lon, altM, gpsSpeedKmh };
  });
  const rows = fillSparseTrack(logged);
  const notes = [
    ...(rows === logged ? [] : [{ kind: "sparse" }]),
    ...(untimed ? [{ kind: "untimed", count: untimed }] : []),
  ];
  return { rows, originMs, zones, notes };
};
