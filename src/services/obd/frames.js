const CAN_11_BIT = /^7E.(..)+$/;
const CAN_29_BIT = /^18DA....(..)+$/;
// J1850 and ISO 9141 address the tester as 6B, KWP2000 as F1.
const OLDER_BUS = /^(4[18]6B|[89AB].F1)..(..)+$/;
const BARE_LENGTH = /^...$/;
const BARE_PART = /^.:(..)+$/;
const BARE_MESSAGE = /^(..)+$/;

const digitAt = (hex, at) => {
  const code = hex.charCodeAt(at);
  return code - (code > 57 ? 55 : 48);
};

const toBytes = (hex, from) => {
  const bytes = [];
  for (let at = from; at < hex.length; at += 2) bytes.push(digitAt(hex, at) * 16 + digitAt(hex, at + 1));
  return bytes;
};

const continueMessage = (messages, sender, part, bytes) => {
  const message = messages.find((open) => open.sender === sender && open.nextPart === part);
  if (!message) return;
  message.bytes.push(...bytes);
  message.nextPart = message.bytes.length < message.length ? (part + 1) % 16 : null;
};

const addCanFrame = (messages, line, headerDigits) => {
  const sender = line.slice(0, headerDigits);
  const type = digitAt(line, headerDigits);
  const count = digitAt(line, headerDigits + 1);
  const bytes = toBytes(line, headerDigits + 2);
  if (type === 0) messages.push({ sender, isCan: true, length: count, bytes });
  if (type === 1)
    messages.push({ sender, isCan: true, length: count * 256 + bytes.shift(), bytes, nextPart: 1 });
  if (type === 2) continueMessage(messages, sender, count, bytes);
};

const olderBusMessage = (line) => {
  const [format, , , ...bytes] = toBytes(line, 0);
  bytes.pop(); // The checksum, which the adapter has verified.
  const length = format & 0x80 ? format & 0x3f || bytes.shift() : bytes.length;
  return { sender: line.slice(4, 6), isCan: false, length, bytes };
};

/**
 * Joins a reply's lines of hex digits into one `{ sender, bytes, isCan }` a message, lowest sender first.
 * Each line's shape tells its framing, because clones ignore the header setting. `isCan` is undefined
 * without headers. Messages that were cut short are left out, and padding is removed where a length is given.
 */
export const assembleMessages = (lines) => {
  const messages = [];
  for (const line of lines) {
    if (BARE_PART.test(line)) continueMessage(messages, "", digitAt(line, 0), toBytes(line, 2));
    else if (line[1] === ":") continue;
    else if (BARE_LENGTH.test(line))
      messages.push({ sender: "", isCan: true, length: parseInt(line, 16), bytes: [], nextPart: 0 });
    else if (CAN_11_BIT.test(line)) addCanFrame(messages, line, 3);
    else if (CAN_29_BIT.test(line)) addCanFrame(messages, line, 8);
    else if (OLDER_BUS.test(line)) messages.push(olderBusMessage(line));
    else if (BARE_MESSAGE.test(line))
      messages.push({ sender: "", length: line.length / 2, bytes: toBytes(line, 0) });
  }
  const whole = messages.filter(({ bytes, length }) => bytes.length >= length);
  for (const message of whole) message.bytes.length = message.length;
  return whole.sort((a, b) => Number(a.sender > b.sender) - Number(a.sender < b.sender));
};
