import * as fc from "fast-check";
import { parseReply } from "./parseReply.js";

const reply = (command, lines, isCanBus) => parseReply(command, `${lines}\r\r>`, isCanBus);

describe("values", () => {
  test.each([
    ["both bytes of air flow are divided", "0110", "41 10 02 58", { 10: 6 }],
    ["a three-digit header is not data", "01 0D", "7E8 03 41 0D 00", { "0D": 0 }],
    ["a long CAN header, with padding", "015E", "18DAF11004415E0064AAAAAA", { "5E": 5 }],
    ["an ISO 9141 header and checksum", "0105", "48 6B 10 41 05 7B 84", { "05": 83 }],
    ["a KWP2000 header", "010C", "84F111410C1F4032", { "0C": 2000 }],
    ["a KWP2000 header with a length byte", "010C", "80F11104410C1F4032", { "0C": 2000 }],
    ["a J1850 header, which begins as an answer does", "010D", "41 6B 10 41 0D 32 9A", { "0D": 50 }],
    ["echo, line feeds, lower case and noise", "010c", "010c\r\n\0\xfc41 0c 1f 40 \r\n", { "0C": 2000 }],
    ["progress on the same line", "010D", "BUS INIT: ...OK 41 0D 32", { "0D": 50 }],
    ["the lowest address wins", "0105", "7EA03410550\r7E80341057B", { "05": 83 }],
    ["a unit's filler loses to a measurement", "010C", "7E804410CFFFF\r7E904410C1F40", { "0C": 2000 }],
    ["an answer after a request to wait", "010D", "7E8037F0178\r7E803410D32", { "0D": 50 }],
    ["two air-flow sensors are added", "0166", "7E807416603004000C0", { 66: 8 }],
    ["a sensor that is absent is no value", "0167", "7E8054167020050", { 67: null }],
    [
      "frames of two units, interleaved and in another order than asked",
      "010C0D10",
      "7E8100941100258 0C1F\r7E906410C1F000D31\r7E821400D3255555555",
      { 10: 6, "0C": 2000, "0D": 50 },
    ],
    [
      "frames without headers",
      "010C0D10",
      "009\r0:410C1F400D32\r1:10025800000000",
      { 10: 6, "0C": 2000, "0D": 50 },
    ],
  ])("%s", (_, command, lines, values) => expect(reply(command, lines).values).toEqual(values));
});

describe("lists of PIDs", () => {
  test("ignore padding", () => expect(reply("0100", "410000190000AA").supported).toEqual(["0C", "0D", "10"]));

  test("merge all units", () =>
    expect(reply("0140", "7E906414040000000\r7E806414000000005").supported).toEqual(["42", "5E", "60"]));
});

describe("fault codes", () => {
  test.each([
    ["none from two units is not C0300", "4300\r4300", []],
    ["SEARCHING is not a code", "SEARCHING...\r4300", []],
    ["CAN gives a count first", "7E806430204209234", ["P0420", "B1234"]],
    ["older buses fill with zeros", "48 6B 10 43 01 71 C1 00 00 00 39", ["P0171", "U0100"]],
    ["several frames", "7E81008430301010202\r7E8214303AAAAAAAAAA", ["P0101", "P0202", "C0303"]],
  ])("%s", (_, lines, faultCodes) => expect(reply("03", lines)).toEqual({ faultCodes }));

  test("padding without headers is no code, once the bus is known to be CAN", () =>
    expect(reply("03", "43010420AAAAAA", true)).toEqual({ faultCodes: ["P0420"] }));
});

describe("failures", () => {
  test.each([
    ["0110", "NO DATA", "no-data"],
    ["0100", "BUS INIT: ...ERROR", "no-connection"],
    ["0100", "SEARCHING...\rUNABLE TO CONNECT", "no-connection"],
    ["0110", "CAN ERROR", "bus-error"],
    ["0110", "48 6B 10 41 10 02 58 00 <DATA ERROR", "bus-error"],
    ["0110", "STOPPED", "stopped"],
    ["ATS0", "?", "unknown-command"],
    ["0110", "7E8037F0112", "refused"],
    ["0110", "7E804411002", "malformed"],
    ["0110", "411002", "malformed"],
    ["0110", "7E804410C1F40", "malformed"],
    ["010C0D10", "7E81009411002580C1F", "malformed"],
    ["010C0D10", "7E81009411002580C1F\r7E822400D3255555555", "malformed"],
    ["03", "43020420", "malformed"],
    ["ATRV", "410C1F40", "malformed"],
  ])("%s answered %j is %s", (command, lines, error) => expect(reply(command, lines).error).toBe(error));

  test.each(["ERR94", "LV RESET", "\rELM327 v2.1"])("%j says that the settings are gone", (lines) =>
    expect(reply("0110", lines).restarted).toBe(true),
  );
});

test("a reply that lost its end gives the whole values or none", () => {
  for (const [command, whole] of [
    ["0110", "7E80441100258"],
    ["0110", "486B10411002586E"],
    ["0110", "41100258"],
    ["010C0D10", "7E81009411002580C1F\r7E821400D32"],
  ]) {
    for (let length = 0; length < whole.length; length++) {
      expect([whole, length, reply(command, whole.slice(0, length)).values]).toEqual([
        whole,
        length,
        undefined,
      ]);
    }
  }
});

test("any text gives exactly one kind of result", () => {
  const pieces = [
    "7E8",
    "18DAF110",
    "486B10",
    "80F1",
    "41",
    "43",
    "0C",
    "10",
    "00",
    "FF",
    "21",
    "0:",
    "1:",
    "\r",
    "7F",
  ];
  const text = fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: "binary", maxLength: 2 })), {
    maxLength: 30,
  });
  fc.assert(
    fc.property(fc.constantFrom("0100", "010C10", "03", "ATRV", "ATZ", ""), text, (command, parts) => {
      const { restarted, ...result } = parseReply(command, parts.join(""));
      expect(Object.keys(result)).toHaveLength(1);
      expect(JSON.stringify(result)).not.toMatch(/null|undefined|NaN/);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
