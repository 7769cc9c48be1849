import fs from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { announcePurchase, fakeStore, nativeIap, resetFakeStore, sell } from "../../../test/fakeStore.js";
import { useCreditStore } from "../../stores/creditStore.js";
import { LEDGER_KEY } from "../credits/ledger.js";
import { resetCreditsAfterWipe, shop, startCredits } from "../runtime/credits.js";

const balance = async () => {
  await new Promise(setImmediate);
  return useCreditStore.getState().balance;
};

test("only the browser's bundle holds the sandbox, and no bundle holds the server's templates", () => {
  const importers = fs
    .readdirSync("src", { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .filter((file) =>
      /sandboxBilling\.js|billing\.web\.js|\/server\//.test(fs.readFileSync(`src/${file}`, "utf8")),
    );
  expect(importers).toEqual(["services/device/billing.web.js"]);
});

describe.each(["ios", "android"])("the store on %s", (system) => {
  const finishing = system === "ios" ? "finishTransaction" : "consumePurchaseAndroid";

  beforeEach(async () => {
    jest.restoreAllMocks();
    jest.replaceProperty(Platform, "OS", system);
    resetFakeStore();
    await AsyncStorage.clear();
    await startCredits();
    await balance();
  });

  test("offers the packs at its own prices", async () => {
    expect(await shop.getPacks()).toEqual([
      { id: "ai_reports_5", credits: 5, price: "1,99 €" },
      { id: "ai_reports_10", credits: 10, price: "2,99 €" },
    ]);
  });

  test("credits a purchase by its quantity, and finishes it only once its row is written", async () => {
    const finish = nativeIap[finishing];
    const ledgers = [];
    jest.spyOn(nativeIap, finishing).mockImplementation(async (...values) => {
      ledgers.push(await AsyncStorage.getItem(LEDGER_KEY));
      return finish(...values);
    });
    fakeStore.quantity = 2;
    expect(await shop.buy("ai_reports_10")).toBe("purchased");
    expect([await balance(), fakeStore.unfinished]).toEqual([25, []]);
    expect(ledgers[0]).toContain("order-");
  });

  test("credits a purchase once, though finishing fails and it is announced again after a wipe", async () => {
    const failing = jest.spyOn(nativeIap, finishing).mockRejectedValue(new Error("No answer."));
    await shop.buy("ai_reports_5");
    await balance();
    failing.mockRestore();
    await resetCreditsAfterWipe();
    expect(await shop.restore()).toBe(0);
    expect([await balance(), fakeStore.unfinished]).toEqual([10, []]);
  });

  test("credits a pending purchase only when it clears", async () => {
    fakeStore.outcome = "pending";
    expect(await shop.buy("ai_reports_5")).toBe("pending");
    expect([await shop.restore(), await balance(), fakeStore.unfinished.length]).toEqual([0, 5, 1]);
    announcePurchase(Object.assign(fakeStore.unfinished[0], { purchaseState: "purchased" }));
    expect([await balance(), fakeStore.unfinished]).toEqual([10, []]);
  });

  test.each([
    ["user-cancelled", "cancelled"],
    ["empty", "unconfirmed"],
    ["network-error", "You're offline"],
    ["item-unavailable", "The store could not do that (item-unavailable). Try again later."],
  ])("changes nothing on %s", async (outcome, answer) => {
    fakeStore.outcome = outcome;
    expect(await shop.buy("ai_reports_5").catch(({ message }) => message)).toBe(answer);
    expect(await balance()).toBe(5);
  });

  test("delivers a purchase that the app missed, at launch or when it blocks a new one", async () => {
    sell("ai_reports_10");
    await startCredits();
    expect(await balance()).toBe(15);
    sell("ai_reports_5");
    fakeStore.outcome = "already-owned";
    await shop.buy("ai_reports_5");
    expect([await balance(), fakeStore.unfinished]).toEqual([20, []]);
  });

  test("credits a purchase once when the app was killed while it was being paid", async () => {
    fakeStore.outcome = "killed";
    shop.buy("ai_reports_10");
    expect([await balance(), fakeStore.unfinished.length]).toEqual([5, 1]);
    // At the next launch the store both announces it and lists it.
    announcePurchase(fakeStore.unfinished[0]);
    await startCredits();
    expect([await balance(), fakeStore.unfinished]).toEqual([15, []]);
  });

  test("credits a pending purchase that cleared while the app was closed, and never one that lapsed", async () => {
    fakeStore.outcome = "pending";
    await shop.buy("ai_reports_5");
    await shop.buy("ai_reports_10");
    fakeStore.unfinished = [{ ...fakeStore.unfinished[0], purchaseState: "purchased" }];
    await startCredits();
    expect([await balance(), fakeStore.unfinished]).toEqual([10, []]);
  });

  test("does not hold up the launch when it never answers", async () => {
    await AsyncStorage.clear();
    resetFakeStore();
    useCreditStore.setState({ balance: null });
    jest.spyOn(nativeIap, "initConnection").mockReturnValue(new Promise(() => {}));
    await startCredits();
    expect(useCreditStore.getState().balance).toBe(5);
  });
});
