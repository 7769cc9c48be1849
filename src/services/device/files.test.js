import { Platform } from "react-native";
import { fakeFiles, foundOnPhone } from "../../../test/fakeFiles.js";
import { emptyCache, readChosenFiles, removeSharedCopies, shareFile } from "./files.js";

const MINUTE_MS = 60_000;
const FILE = { name: "trips.csv", mimeType: "text/csv" };

const share = (text, file = FILE) => shareFile(file, async (write) => write(Buffer.from(text)));

const textOf = ({ open }) =>
  open(async ({ size, readBytes }) => Buffer.from(await readBytes(0, size)).toString());

describe.each(["ios", "android"])("on %s", (system) => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, "OS", system);
    fakeFiles.documents.clear();
  });
  afterEach(() => {
    emptyCache();
    jest.useRealTimers();
  });

  test("a shared file can still be read after the sheet has answered, and then goes", async () => {
    await share("Secret");
    await share("Log", { ...FILE, name: "log.txt" });
    jest.advanceTimersByTime(9 * MINUTE_MS);
    expect(fakeFiles.shared.slice(-2).map(({ text }) => text)).toEqual(["Secret", "Log"]);
    jest.advanceTimersByTime(MINUTE_MS);
    expect(foundOnPhone(["Secret", "Log"])).toEqual([]);
  });

  test("a file that is shared again gets its full time", async () => {
    await share("First");
    jest.advanceTimersByTime(9 * MINUTE_MS);
    await share("Second");
    jest.advanceTimersByTime(9 * MINUTE_MS);
    expect(fakeFiles.shared.at(-1).text).toBe("Second");
  });

  test.each([removeSharedCopies, emptyCache])("%p takes it back at once", async (remove) => {
    await share("Secret");
    remove();
    expect([foundOnPhone(["Secret"]), jest.getTimerCount()]).toEqual([[], 0]);
  });

  test("a trip that is deleted while the file is written is not in it", async () => {
    const trips = ["Deleted", "Kept"];
    await shareFile(FILE, async (write) => {
      write(Buffer.from(trips.join()));
      if (trips.length === 1) return;
      trips.shift();
      removeSharedCopies();
    });
    expect([fakeFiles.shared.at(-1).text, foundOnPhone(["Deleted"])]).toEqual(["Kept", []]);
  });

  test("a file that could not be finished is not kept", async () => {
    const fill = async (write) => {
      write(Buffer.from("Secret"));
      throw new Error("Stopped");
    };
    await expect(shareFile(FILE, fill)).rejects.toThrow("Stopped");
    expect(foundOnPhone(["Secret"])).toEqual([]);
  });

  test("chosen files are read whole, from a cloud drive too, and only the app's own copies are deleted", async () => {
    fakeFiles.nextPick = [
      ["a.csv", "First drive"],
      ["b.csv", "Second drive", { isPiped: true }],
      ["empty.csv", ""],
    ];
    const texts = await readChosenFiles(async ([a, b, c]) => [
      await textOf(a),
      await textOf(b),
      await textOf(c),
    ]);
    expect(texts).toEqual(["First drive", "Second drive", ""]);
    expect([foundOnPhone(["First drive", "Second drive"]), fakeFiles.documents.size]).toEqual([
      [],
      system === "android" ? 3 : 0,
    ]);
  });

  test("an import that fails leaves no copy, of a file that it never opened either", async () => {
    fakeFiles.nextPick = [
      ["a.csv", "First drive"],
      ["b.csv", "Second drive"],
    ];
    const fail = ({ readBytes }) => readBytes(0, 1).then(() => Promise.reject(new Error("Stopped")));
    await expect(readChosenFiles(([first]) => first.open(fail))).rejects.toThrow("Stopped");
    expect(foundOnPhone(["First drive", "Second drive"])).toEqual([]);
  });
});

test("on Android, only the file that is being read takes room", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const texts = ["First drive", "Second drive", "Third drive"];
  fakeFiles.nextPick = texts.map((text) => [`${text}.csv`, text]);
  const held = await readChosenFiles(async ([first, second]) => {
    const atFirst = foundOnPhone(texts);
    await textOf(first);
    return [atFirst, await second.open(({ readBytes }) => readBytes(0, 1).then(() => foundOnPhone(texts)))];
  });
  expect(held).toEqual([[], ["Second drive"]]);
});
