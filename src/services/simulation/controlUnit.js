import { FUEL_TYPES, countedDensityGPerL } from "../../constants/vehicles.js";
import { HEX_BYTES, LIST_PIDS } from "../obd/pids.js";

const within = (value, most) => Math.max(0, Math.min(most, Math.round(value)));
const oneByte = (value) => [within(value, 0xff)];
const twoBytes = (value) => [within(value, 0xffff) >> 8, within(value, 0xffff) & 0xff];

const DEFAULT_LAMBDA_SCALE = 2;
const WIDE_LAMBDA_SCALE = 32;
const lambdaBytes = (lambda, { lambdaScale }) => twoBytes((lambda * 65536) / lambdaScale);
const sensorLambda = (lambda, unit) => [...lambdaBytes(lambda, unit), 0x80, 0];
const fuelMass = (rateLh, { densityGPerL }) => twoBytes((rateLh * densityGPerL * 50) / 3600);

/** Written from the standard, apart from the app's decoders, so that each checks the other. */
const ENCODERS = {
  "03": ["fuelStatus", (status) => [within(status, 0xff), 0]],
  "04": ["engineLoadPct", (load) => oneByte(load * 2.55)],
  "05": ["coolantC", (celsius) => oneByte(celsius + 40)],
  "0B": ["mapKpa", (kpa, { mapScaleKpa }) => oneByte((kpa * 255) / mapScaleKpa)],
  "0C": ["rpm", (rpm) => twoBytes(rpm * 4)],
  "0D": ["wheelSpeedKmh", oneByte],
  "0F": ["intakeC", (celsius) => oneByte(celsius + 40)],
  10: ["mafGs", (air) => twoBytes(air * 100)],
  24: ["lambda", sensorLambda],
  34: ["lambda", sensorLambda],
  42: ["voltageV", (volts) => twoBytes(volts * 1000)],
  44: ["lambda", lambdaBytes],
  52: ["ethanolPct", (share) => oneByte(share * 2.55)],
  "5E": ["fuelRateLh", (rateLh) => twoBytes(rateLh * 20)],
  66: ["mafGs", (air) => [3, ...twoBytes(air * 16), ...twoBytes(air * 16)]],
  67: ["coolantC", (celsius) => [1, ...oneByte(celsius + 40), 0]],
  "9D": ["fuelRateLh", (rateLh, unit) => [...fuelMass(rateLh, unit), ...fuelMass(rateLh, unit)]],
};
const ONLY_WHEN_NAMED = ["34", "66", "67", "9D"];
const FUEL_CODES = { petrol: 1, diesel: 4, hybrid: 17, e85: 3, lpg: 5 };

/** The answers to 00, 20 and so on. The last bit of each says that another list follows. */
const listBytes = (pids) => {
  const numbers = pids.map((pid) => parseInt(pid, 16));
  const lists = {};
  for (const listPid of LIST_PIDS) {
    const base = parseInt(listPid, 16);
    if (base && !numbers.some((number) => number > base)) break;
    const bytes = [0, 0, 0, 0];
    for (const number of numbers.filter((listed) => listed > base)) {
      const bit = Math.min(31, number - base - 1);
      bytes[bit >> 3] |= 0x80 >> (bit & 7);
    }
    lists[listPid] = bytes;
  }
  return lists;
};

const faultCodeBytes = (code) => twoBytes(("PCBU".indexOf(code[0]) << 14) + parseInt(code.slice(1), 16));

/** A car's control unit. Its answers are message bytes, or null where it stays silent. */
export const createControlUnit = (car) => {
  const { lambda = 0, mapKpa = 0 } = car.peaks;
  const unit = {
    lambdaScale: lambda > DEFAULT_LAMBDA_SCALE ? WIDE_LAMBDA_SCALE : DEFAULT_LAMBDA_SCALE,
    mapScaleKpa: mapKpa > 255 ? Math.ceil(mapKpa / 10) * 10 : 255,
    densityGPerL: countedDensityGPerL(FUEL_TYPES[car.fuelType ?? "petrol"]),
  };
  const fixed = {};
  if (lambda > DEFAULT_LAMBDA_SCALE || mapKpa > 255) {
    fixed["4F"] = [unit.lambdaScale, 0, 0, mapKpa > 255 ? unit.mapScaleKpa / 10 : 0];
  }
  if (car.fuelType) fixed[51] = [FUEL_CODES[car.fuelType]];
  const pids =
    car.pids ??
    Object.keys(ENCODERS).filter((pid) => ENCODERS[pid][0] in car.peaks && !ONLY_WHEN_NAMED.includes(pid));
  Object.assign(fixed, listBytes([...pids, ...Object.keys(fixed)]));

  const valueBytes = (pid, atMs) => {
    if (fixed[pid]) return car.isOn(atMs) ? fixed[pid] : null;
    const encoder = pids.includes(pid) && ENCODERS[pid];
    const value = encoder ? car.read(encoder[0], atMs, pid) : null;
    return value === null ? null : encoder[1](value, unit);
  };

  const answerValues = (asked, atMs) => {
    const bytes = [0x41];
    for (const pid of asked) {
      const data = valueBytes(pid, atMs);
      if (data) bytes.push(parseInt(pid, 16), ...data);
    }
    return bytes.length > 1 ? bytes : null;
  };

  /** CAN sends a count and all codes at once; older buses send three to a message. */
  const answerFaultCodes = (isCan) => {
    const codes = (car.faultCodes ?? []).map(faultCodeBytes);
    if (isCan) return [[0x43, codes.length, ...codes.flat()]];
    return Array.from({ length: Math.ceil(codes.length / 3) || 1 }, (_, message) => [
      0x43,
      ...[0, 1, 2].flatMap((slot) => codes[message * 3 + slot] ?? [0, 0]),
    ]);
  };

  return { answerValues, answerFaultCodes };
};

export const toHex = (bytes, separator) => bytes.map((value) => HEX_BYTES[value]).join(separator);
