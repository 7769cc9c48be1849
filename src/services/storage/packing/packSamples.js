import CRC32 from "crc-32";
import { errorOfKind } from "../../../utils/errors.js";
import { CHANNELS, CHANNEL_NAMES, channelsOf } from "../../shapes/channels.js";
import { LARGEST_WHOLE, packWholes, unpackWholes } from "./wholeNumbers.js";

// A packed part is one line of ASCII:
//
//   checksum count lastT name,scale,known,places,values name,scale,known,places,values ...
//
// `places` says which samples have a value, and is empty if all do.
// A part names its channels and their scales, so the channel table can change without a migration. It is text, since
// in a browser each blob that SQLite hands over copies its whole memory, and so that an export can carry it as it is.

/**
 * @typedef {object} PackedSamples
 * @property {string} channels The seconds, and every channel but the positions.
 * @property {string | null} positions Latitude, longitude and height above sea level, if any is known.
 */

const POSITIONS = channelsOf("position");
const OTHERS = ["t", ...CHANNEL_NAMES.filter((name) => !POSITIONS.includes(name))];

/** Twelve days of seconds. */
const MAX_COUNT = 2 ** 20;
const PART = /^(-?\d{1,10}) ((\d{1,7}) (-1|\d{1,7})[\w ,.+/=]*)$/;

const damaged = () => errorOfKind("damagedRecording", "This trip's recording is damaged.");
export const isDamagedRecording = (error) => error.kind === "damagedRecording";

const packChannel = (name, values) => {
  const scale = CHANNELS[name]?.scale ?? 1;
  const [places, wholes] = [[], []];
  for (let i = 0; i < values.length; i++) {
    const value = values[i];
    // NaN is no measurement either.
    if (value == null || value !== value) continue;
    const whole = Math.round(value * scale);
    places.push(i);
    // A receiver can give the largest float for "no idea".
    wholes.push(whole > LARGEST_WHOLE ? LARGEST_WHOLE : whole < -LARGEST_WHOLE ? -LARGEST_WHOLE : whole);
  }
  if (places.length === 0) return [];
  const placesText = places.length === values.length ? "" : packWholes(places);
  return [[name, scale, places.length, placesText, packWholes(wholes)].join()];
};

const packChannels = (samples, names) => names.flatMap((name) => packChannel(name, samples[name] ?? []));

const sealPart = ({ count, lastT }, channels) => {
  const body = [count, lastT, ...channels].join(" ");
  return `${CRC32.bstr(body)} ${body}`;
};

const sealFor = ({ t }, channels) => sealPart({ count: t.length, lastT: t[t.length - 1] ?? -1 }, channels);

/** A part that holds only the named channels. */
export const packPart = (samples, names) => sealFor(samples, packChannels(samples, names));

/**
 * Every value comes back as the nearest whole number of its channel's 1 / scale.
 *
 * @param {import("../../shapes/channels.js").Samples} samples
 * @returns {PackedSamples}
 */
export const packSamples = (samples) => {
  const positions = packChannels(samples, POSITIONS);
  return {
    channels: packPart(samples, OTHERS),
    positions: positions.length ? sealFor(samples, positions) : null,
  };
};

const openPart = (text) => {
  const [, checksum, body, count, lastT] = PART.exec(text) ?? [];
  if (!body || CRC32.bstr(body) !== Number(checksum) || count > MAX_COUNT) throw damaged();
  const channels = body.split(" ").slice(2);
  return { count: Number(count), lastT: Number(lastT), channels: channels.map((each) => each.split(",")) };
};

const openParts = ({ channels, positions }) => {
  const main = openPart(channels);
  if (main.channels.some(([name]) => POSITIONS.includes(name))) throw damaged();
  if (positions == null) return main;
  const route = openPart(positions);
  if (route.count !== main.count || route.lastT !== main.lastT) throw damaged();
  return { ...main, channels: [...main.channels, ...route.channels] };
};

/**
 * How many samples there are, and the last one's second (-1 with none), without unpacking. Throws if damaged.
 *
 * @param {PackedSamples} packed
 */
export const inspectPacked = (packed) => {
  const { count, lastT } = openParts(packed);
  return { count, lastT };
};

const unpackChannel = (count, [, scaleText, knownText, placesText = "", valuesText = ""]) => {
  const [scale, known] = [Number(scaleText), Number(knownText)];
  if (!(scale >= 1 && known <= count)) throw damaged();
  const wholes = unpackWholes(valuesText, known);
  if (wholes && known === count) return scale === 1 ? wholes : wholes.map((whole) => whole / scale);
  const places = unpackWholes(placesText, known);
  if (!places || !wholes) throw damaged();
  const column = Array(count).fill(null);
  for (let i = 0; i < known; i++) {
    if (column[places[i]] !== null) throw damaged();
    column[places[i]] = wholes[i] / scale;
  }
  return column;
};

/**
 * Throws if either part is damaged. A channel that the table no longer has is passed over. With `names`, only those
 * channels are unpacked.
 *
 * @param {PackedSamples} packed
 * @returns {import("../../shapes/channels.js").Samples}
 */
export const unpackSamples = (packed, names = CHANNEL_NAMES) => {
  const { count, channels } = openParts(packed);
  const columnOf = (name) => {
    const channel = channels.find((each) => each[0] === name);
    return channel ? unpackChannel(count, channel) : Array(count).fill(null);
  };
  const samples = Object.fromEntries(["t", ...names].map((name) => [name, columnOf(name)]));
  const isInOrder = (t, i, all) => Number.isInteger(t) && t > (i ? all[i - 1] : -1) && t < MAX_COUNT;
  if (!samples.t.every(isInOrder)) throw damaged();
  return samples;
};

const withoutChannels = (part, names) => {
  if (!names.some((name) => part.includes(` ${name},`))) return part;
  const opened = openPart(part);
  const kept = opened.channels.flatMap((fields) => (names.includes(fields[0]) ? [] : fields.join()));
  return sealPart(opened, kept);
};

/**
 * A `part` with the `other` one's channels in place of its own named ones. Its checksum is carried on over what is added,
 * which saves reading it: a part that is damaged either throws or stays damaged.
 */
export const replaceChannels = (part, other, names) => {
  const kept = withoutChannels(part, names);
  const added = ["", ...openPart(other).channels.map((fields) => fields.join())].join(" ");
  const bodyAt = kept.indexOf(" ");
  return `${CRC32.bstr(added, Number(kept.slice(0, bodyAt)))}${kept.slice(bodyAt)}${added}`;
};
