import { makeKey } from "../src/services/storage/locking/key.js";
import { locked } from "../src/services/storage/locking/locked.js";

const mockLoaded = jest.fn();
jest.mock("age-encryption", () => {
  mockLoaded();
  return jest.requireActual("age-encryption");
});

test("loading the app gives the lock its random numbers, which a phone lacks, but not yet its library", async () => {
  delete globalThis.crypto;
  expect(makeKey).toThrow("crypto");

  jest.requireActual("../src/App.js");
  expect(mockLoaded).not.toHaveBeenCalled();

  const written = [];
  await locked(makeKey(), async () => {})((bytes) => written.push(bytes));
  expect(Buffer.concat(written).toString()).toMatch(/^age-encryption\.org\/v1\n/);
  expect(mockLoaded).toHaveBeenCalled();
});
