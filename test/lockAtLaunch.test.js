import { makeKey } from "../src/services/storage/locking/key.js";
import { locked } from "../src/services/storage/locking/locked.js";

const mockLoaded = jest.fn();
jest.mock("age-encryption", () => {
  mockLoaded();
  return jest.requireActual("age-encryption");
});

// A phone has none until the app is loaded.
delete globalThis.crypto;
jest.requireActual("../src/App.js");

test("loading the app gives the lock its random numbers, but not yet its library", async () => {
  expect(mockLoaded).not.toHaveBeenCalled();

  const written = [];
  await locked(makeKey(), async () => {})((bytes) => written.push(bytes));
  expect(Buffer.concat(written).toString()).toMatch(/^age-encryption\.org\/v1\n/);
  expect(mockLoaded).toHaveBeenCalled();
});
