import { PermissionsAndroid } from "react-native";
import { SYSTEMS } from "../../../test/fakePhone/characters.js";
import { phone } from "../../../test/fakePhone/phone.js";
import { askForLocation, readLocationBlock, requireLocation } from "./locationAccess.js";

const askAndroid = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");

beforeEach(() => askAndroid.mockClear());

describe.each(SYSTEMS)("on %s", (system) => {
  test.each([
    [{ permission: "always" }, null],
    [{ permission: "whileUsing" }, null],
    [{ permission: "unasked" }, "unasked"],
    [{ permission: "denied" }, "denied"],
    [{ precise: false }, "approximate"],
    [{ locationOn: false }, "off"],
  ])("%j reads as %s, with no question shown", async (settings, block) => {
    phone.reset({ system, ...settings });
    expect(await readLocationBlock()).toBe(block);
    expect(phone.questions).toEqual([]);
  });

  test("onboarding asks for location, then for Always, then on Android for notifications", async () => {
    phone.reset({ system, permission: "unasked" });
    await askForLocation();
    expect(phone.questions).toEqual(["location", "always"]);
    expect(askAndroid.mock.calls).toEqual(
      system === "android" ? [["android.permission.POST_NOTIFICATIONS"]] : [],
    );
  });

  test("after a refusal nothing more is asked", async () => {
    phone.reset({ system, permission: "unasked", allows: "denied" });
    await askForLocation();
    expect(phone.questions).toEqual(["location"]);
    expect(askAndroid).not.toHaveBeenCalled();
  });

  test.each([
    ["always", null],
    ["denied", "denied"],
  ])("Start asks one question only, and the answer %s leaves %s", async (allows, block) => {
    phone.reset({ system, permission: "unasked", allows });
    expect(await requireLocation()).toBe(block);
    expect(phone.questions).toEqual(["location"]);
  });
});
