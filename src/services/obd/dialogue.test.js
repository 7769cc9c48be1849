import * as fc from "fast-check";
import { createVirtualClock } from "../simulation/virtualClock.js";
import { createDeadlines } from "./deadlines.js";
import { createDialogue } from "./dialogue.js";

const openDialogue = () => {
  const clock = createVirtualClock();
  const deadlines = createDeadlines(clock);
  const line = { sent: [], clock, wake: deadlines.wake };
  const channel = {
    write: (bytes) => line.sent.push(bytes),
    listen: (onPacket, onEnd) => {
      line.receive = async (...packets) => {
        packets.forEach(onPacket);
        await clock.advanceBy(0);
      };
      line.drop = onEnd;
      return () => {};
    },
  };
  return Object.assign(line, createDialogue({ channel, clock, deadlines }));
};

test("any splitting of a reply gives the same values", async () => {
  const replies = [
    "010C0D10\rSEARCHING...\r7E8 10 09 41 10 02 58 0C 1F \r\n7E8 21 40 0D 32 55 55 55 55 \r\n\r\n>",
    "009\r0:410C1F400D32\r1:10025800000000\r>",
    "18DAF11803410DFF\r18DAF110100941100258 0C1F\r18DAF11021400D32\r\r>",
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...replies),
      fc.array(fc.nat(99), { maxLength: 40 }),
      async (raw, cuts) => {
        const line = openDialogue();
        const answer = line.send("010C0D10");
        const ends = [...cuts.sort((a, b) => a - b), 99];
        await line.receive(...ends.map((end, index) => raw.slice(ends[index - 1] ?? 0, end)));
        expect(await answer).toEqual({ values: { 10: 6, "0C": 2000, "0D": 50 } });
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});

test.each([
  ["ATE0", "ATE0\rOK", "\r\r>", { text: "OK" }],
  ["0100", "BUS INIT: OK\r", "48 6B 10 41 00 00 10 00 00 14\r\r>", { supported: ["0C"] }],
])("only the prompt ends the reply to %s", async (command, early, late, expected) => {
  const line = openDialogue();
  const onAnswer = jest.fn();
  line.send(command).then(onAnswer);
  await line.receive(early);
  await line.clock.advanceBy(1500);
  expect(onAnswer).not.toHaveBeenCalled();
  await expect(line.send("ATRV")).rejects.toThrow("Refused");
  await line.receive(late);
  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(line.sent).toEqual([`${command}\r`]);
});

test.each(["0902", "04", "", "ATTPA0", "ATSP6", "010C1", "2E1234", "0104\r04"])(
  "%j is never sent",
  async (command) => {
    const line = openDialogue();
    await expect(line.send(command)).rejects.toThrow("Refused");
    expect(line.sent).toEqual([]);
  },
);

test("what arrives unasked is dropped", async () => {
  const line = openDialogue();
  await line.receive("\0".repeat(20), "410D63\r>");
  const answer = line.send("010D");
  await line.receive("410D32\r>");
  expect(await answer).toEqual({ values: { "0D": 50 } });
});

test("a command times out at the next wake-up while timers are frozen", async () => {
  const line = openDialogue();
  line.clock.freezeTimers(true);
  const answer = line.send("ATSP0");
  await line.clock.advanceBy(2000);
  line.wake();
  expect(await answer).toEqual({ error: "timeout" });
});

test("after a timeout nothing goes to the car until the adapter has shown that it listens", async () => {
  const line = openDialogue();
  line.request("0110");
  await line.clock.advanceBy(2000);
  const answer = line.request("0104");
  await line.receive("41100258\r>");
  await line.receive("STOPPED\r>");
  await line.receive("12.6V\r>");
  await line.receive("4104FF\r>");
  expect(line.sent.join("")).toBe("0110\rATRV\rATRV\rATRV\r0104\r");
  expect((await answer).values).toEqual({ "04": 100 });
});

test.each(["?", "OK", "--.-V"])("a clone that answers %j for its voltage is still in step", async (text) => {
  const line = openDialogue();
  line.send("ATRV");
  await line.receive(`${text}\r>`);
  line.request("0110");
  expect(line.sent).toEqual(["ATRV\r", "0110\r"]);
});

test("a drop fails the command in flight and all later ones", async () => {
  const line = openDialogue();
  const answer = line.send("0110");
  line.drop(new Error("gone"));
  await expect(answer).rejects.toThrow("gone");
  await expect(line.request("0110")).rejects.toThrow("gone");
});
