import { fakeStore } from "../../../test/fakeStore.js";
import { requireOnline } from "./network.js";

test("the connection's state is read without a request to anyone", async () => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  await requireOnline();
  fakeStore.online = false;
  await expect(requireOnline()).rejects.toThrow("You're offline");
  expect(fetch).not.toHaveBeenCalled();
});
