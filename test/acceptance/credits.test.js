import { act, screen } from "@testing-library/react-native";
import { receipt } from "../../src/services/device/receipt.js";
import { fakeStore, setOnline } from "../fakeStore.js";
import { addVehicle, freshInstall, openTab, press, renderApp } from "../renderApp.js";
import { storeTrip } from "../storeTrip.js";

jest.mock("../../src/services/device/billing.js", () =>
  jest.requireActual("../../src/services/device/billing.web.js"),
);

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const seeBalance = async (name) => expect(await screen.findByRole("group", { name })).toBeOnTheScreen();

beforeEach(() => freshInstall());

test("acceptance check 1: on a fresh install Trips shows its empty state, and the balance is 5", async () => {
  await renderApp();
  await see("No trips yet. Start one from Record.");
  await openTab("Settings");
  await see("5 credits left");
});

test("acceptance check 10: a sandbox purchase of the 10-pack moves the balance from 0 to 10", async () => {
  await receipt.saveReceipt({ unspent: 0, grantGiven: true, purchaseTokens: [] });
  await storeTrip(await addVehicle());
  await renderApp();
  await press(/^Day 0\./);
  expect(await screen.findByRole("button", { name: "Get AI Report" })).toBeDisabled();

  await press("Buy credits");
  await seeBalance("0 credits left");
  await see(/unspent credits cannot move to a new phone/);
  await press(/^Buy 10 AI Reports/);
  await seeBalance("10 credits left");
  await press("Restore purchases");
  await see("Your credits are up to date.");
  await seeBalance("10 credits left");
  await press("Back");
  expect(await screen.findByRole("button", { name: "Get AI Report" })).toBeEnabled();
});

test("offline, the Store says so and sells nothing until it is tried again online", async () => {
  fakeStore.online = false;
  await renderApp();
  await openTab("Settings");
  await press(/^AI Report credits/);
  await see("You're offline");
  fakeStore.online = true;
  await press("Try again");
  await screen.findByRole("button", { name: /^Buy 5 AI Reports/ });
  fakeStore.online = false;
  await press(/^Buy 5 AI Reports/);
  await see("You're offline");
  await seeBalance("5 credits left");
});

test("the Store's offline notice gives way to the packs when the connection returns", async () => {
  fakeStore.online = false;
  await renderApp();
  await openTab("Settings");
  await press(/^AI Report credits/);
  await see("You're offline");
  await act(async () => setOnline(true));
  await screen.findByRole("button", { name: /^Buy 5 AI Reports/ });
  expect(screen.queryByText("You're offline")).toBeNull();
});

test("a double tap on Buy buys once, and a later tap buys again", async () => {
  await renderApp();
  await openTab("Settings");
  await press(/^AI Report credits/);
  const now = jest.spyOn(Date, "now");
  for (const atMs of [1e12, 1e12 + 300, 1e12 + 5000]) {
    now.mockReturnValue(atMs);
    await press(/^Buy 5 AI Reports/);
    await act(() => new Promise(setImmediate));
  }
  now.mockRestore();
  await seeBalance("15 credits left");
});
