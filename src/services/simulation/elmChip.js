import { createControlUnit, toHex } from "./controlUnit.js";

const ENGINE_ADDRESS = 0x10;
const K_LINE = 3;
const CAN_LONG_ADDRESSES = 7;
const FRAME_BYTES = 7;
const PADDING = [0x55, 0x55, 0x55, 0x55, 0x55, 0x55];
const SWITCHES = { E: "echo", L: "lineFeeds", S: "spaces", H: "headers" };
const POWER_ON = { echo: true, lineFeeds: true, spaces: true, headers: false, foundCar: false };

const splitIntoFrames = (bytes) => {
  const frames = [bytes.slice(0, FRAME_BYTES - 1)];
  for (let at = FRAME_BYTES - 1; at < bytes.length; at += FRAME_BYTES) {
    frames.push([...bytes.slice(at, at + FRAME_BYTES), ...PADDING].slice(0, FRAME_BYTES));
  }
  return frames;
};

const printMessage = (bytes, address, protocol, { headers, spaces }) => {
  const gap = spaces ? " " : "";
  if (protocol === K_LINE) {
    const framed = [0x48, 0x6b, address, ...bytes];
    return [toHex(headers ? [...framed, framed.reduce((a, b) => a + b) & 0xff] : bytes, gap)];
  }
  const fitsOneFrame = bytes.length <= FRAME_BYTES;
  if (!headers) {
    if (fitsOneFrame) return [toHex(bytes, gap)];
    const parts = splitIntoFrames(bytes).map((frame, index) => `${index}:${gap}${toHex(frame, gap)}`);
    return [`0${toHex([bytes.length])}`, ...parts];
  }
  const header =
    protocol === CAN_LONG_ADDRESSES
      ? toHex([0x18, 0xda, 0xf1, address], gap)
      : `7E${address === ENGINE_ADDRESS ? 8 : 9}`;
  if (fitsOneFrame) return [header + gap + toHex([bytes.length, ...bytes], gap)];
  return splitIntoFrames(bytes).map(
    (frame, index) =>
      header + gap + toHex(index ? [0x20 + index, ...frame] : [0x10, bytes.length, ...frame], gap),
  );
};

const createOtherUnit = (car, { address, pids, values }) => {
  const read = (field, atMs) =>
    car.read(field, atMs) === null ? null : (values[field] ?? car.read(field, atMs));
  return { address, ...createControlUnit({ peaks: {}, isOn: car.isOn, read, pids }) };
};

/** An ELM327's firmware. `respond(command, nowMs)` gives the text that it prints, and how long that takes. */
export const createElmChip = (car, character) => {
  const { protocol } = character;
  const units = [
    ...character.otherUnits.map((other) => createOtherUnit(car, other)),
    { address: ENGINE_ADDRESS, ...createControlUnit(car) },
  ];
  let state = { ...POWER_ON };

  const applySetting = (command, nowMs) => {
    const toggle = /^AT([ELSH])([01])$/.exec(command);
    if (character.refuses.includes(command)) return "?";
    if (command === "ATRV") return `${(car.read("voltageV", nowMs) ?? 0).toFixed(1)}V`;
    if (command === "ATDPN") return `A${state.foundCar ? protocol : 0}`;
    if (toggle) state[SWITCHES[toggle[1]]] = toggle[2] === "1";
    else if (command === "ATSP0") state.foundCar = false;
    else return "?";
    return "OK";
  };

  const messagesFor = (unit, command, atMs) => {
    if (command === "03") return car.isOn(atMs) ? unit.answerFaultCodes(protocol !== K_LINE) : [];
    const asked = command.slice(2).match(/../g) ?? [];
    if (!command.startsWith("01") || (asked.length > 1 && !character.pidsPerRequest)) return [];
    const answer = unit.answerValues(asked.slice(0, character.pidsPerRequest || 1), atMs);
    return answer ? [answer] : [];
  };

  const askCar = (command, atMs) => {
    const lines = [];
    for (const unit of units) {
      for (const bytes of messagesFor(unit, command, atMs)) {
        lines.push(...printMessage(bytes, unit.address, protocol, state));
      }
    }
    return lines.length ? lines : ["NO DATA"];
  };

  const execute = (command, nowMs) => {
    if (command === "ATZ") {
      state = { ...POWER_ON };
      return [[character.resetNoise, character.version], character.resetMs];
    }
    if (!/^[0-9A-F]+$/.test(command)) return [[applySetting(command, nowMs)], character.settingMs];
    if (state.foundCar) return [askCar(command, nowMs), character.requestMs];

    const foundMs = nowMs + character.searchMs;
    state.foundCar = car.isOn(foundMs);
    if (!state.foundCar) return [["SEARCHING...", "UNABLE TO CONNECT"], character.failedSearchMs];
    const progress = protocol === K_LINE ? "BUS INIT: ...OK" : "SEARCHING...";
    return [[progress, ...askCar(command, foundMs)], character.searchMs];
  };

  const print = (lines) => {
    const lineEnd = state.lineFeeds ? "\r\n" : "\r";
    return `${lines.join(lineEnd)}${lineEnd}${lineEnd}>`;
  };

  const respond = (command, nowMs) => {
    const echo = state.echo ? `${command}\r` : "";
    const [lines, delayMs] = execute(command, nowMs);
    return { text: echo + print(lines), delayMs };
  };

  return { respond, interrupt: () => ({ text: print(["STOPPED"]), delayMs: character.settingMs }) };
};
