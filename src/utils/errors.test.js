import Database from "better-sqlite3";
import { errorOfKind, explainError, isOutOfReach, isStorageFull, kindOfError } from "./errors.js";

const thrownBy = (work) => {
  try {
    work();
  } catch (error) {
    return error;
  }
};

const sound = () => new Database().exec("CREATE TABLE rows (value); INSERT INTO rows VALUES (1)");
const readZeroed = (from, to) =>
  new Database(sound().serialize().fill(0, from, to)).exec("SELECT * FROM rows");

describe.each([
  ["storageFull", 13, () => sound().exec("PRAGMA max_page_count = 2; CREATE TABLE more (value)")],
  ["damagedPage", 11, () => readZeroed(4096, 8192)],
  ["unreadableFile", 26, () => readZeroed(0, 100)],
  ["storageFailed", 14, () => new Database("no such file.db", { fileMustExist: true })],
])("SQLite's own failure of the kind %s", (kind, number, work) => {
  const { code, message } = thrownBy(work);

  test("is known by its code alone", () => expect(kindOfError({ code, message: "Fehler" })).toBe(kind));

  test("is known as expo-sqlite passes it on, on iOS, on Android and in a browser", () => {
    const onPhone = (shown) => ({
      code: "ERR_INTERNAL_SQLITE_ERROR",
      message: `Error code ${shown}: ${message}`,
    });
    const passedOn = [onPhone(number), onPhone(String.fromCharCode(number)), new Error(`Error: ${message}`)];
    expect(passedOn.map(kindOfError)).toEqual([kind, kind, kind]);
  });
});

test("the app's own failures are known by their kind, and never by their words", () => {
  expect(isOutOfReach(errorOfKind("newerDatabase", "Bitte aktualisieren."))).toBe(true);
  expect(isOutOfReach(new Error("This export is from a newer version."))).toBe(false);
  const quoting = errorOfKind("badFile", 'Line 2: "no space left" is not a number.');
  expect([isStorageFull(quoting), explainError(quoting)]).toEqual([false, quoting.message]);
});
