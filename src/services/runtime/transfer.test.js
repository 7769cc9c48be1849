import { useTransferStore } from "../../stores/transferStore.js";
import { runTransfer, stopTransfer } from "./transfer.js";

let nowMs, shown, unsubscribe;
beforeEach(() => {
  [nowMs, shown] = [1e12, []];
  jest.spyOn(Date, "now").mockImplementation(() => nowMs);
  unsubscribe = useTransferStore.subscribe(({ share }) => share && shown.push(share));
});
afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
});

/** The outcome of work that takes 100 steps of 10 ms, each of which adds one thing and then calls `afterStep`. */
const transfer = (afterStep = () => {}) =>
  new Promise((resolve) => {
    const stop = useTransferStore.subscribe((state) => {
      if (state.share !== undefined) return;
      stop();
      resolve(state);
    });
    runTransfer("import", async (onProgress) => {
      for (let step = 1; step <= 100; step++) {
        nowMs += 10;
        afterStep(step);
        await onProgress(step / 100, step);
      }
      return { added: 100 };
    });
  });

test("progress shows at the first step, and then once for every 50 ms of work", async () => {
  expect(await transfer()).toEqual({ task: "import", added: 100 });
  expect(shown).toEqual(Array.from({ length: 20 }, (_, i) => (1 + 5 * i) / 100));
});

test("progress goes on showing after the clock is set back", async () => {
  await transfer((step) => step === 3 && (nowMs -= 3_600_000));
  expect(shown.slice(0, 4)).toEqual([0.01, 0.03, 0.08, 0.13]);
});

test("a stop is noticed at the next step, shown or not, and what that step added is reported", async () => {
  expect(await transfer((step) => step === 3 && stopTransfer())).toEqual({
    task: "import",
    stopped: true,
    added: 3,
  });
  expect(shown).toEqual([0.01]);
});

test("a failure reports what steps that were never shown had added", async () => {
  const error = new Error("No room.");
  const failAtFour = (step) => {
    if (step === 4) throw error;
  };
  expect(await transfer(failAtFour)).toEqual({ task: "import", error, added: 3 });
});
