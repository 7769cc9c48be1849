import { screen } from "@testing-library/react-native";
import { storage } from "../../src/services/runtime/storage.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { newPhone } from "../fakePhone/trip.js";
import { addVehicle, openTab, press, renderApp, type } from "../renderApp.js";

const TAKEN = "You already have a vehicle called “Blue Škoda”. Choose another name.";

const openVehicles = async (system, ...others) => {
  await newPhone({ system }, { name: "Blue Škoda" });
  for (const fields of others) await addVehicle(fields);
  await renderApp();
  await openTab("Vehicles");
};

const saveAs = async (name) => {
  await type("Name", name);
  await press("Save");
};

const names = async () => (await storage.vehicles.list()).map(({ name }) => name);

describe.each(SYSTEMS)("on %s", (system) => {
  test("a new vehicle cannot take the name of another, archived or not", async () => {
    await openVehicles(system, { name: "Van", archived: true });
    await press("Add vehicle");
    await saveAs(" blue  s\u030ckoda");
    expect(await screen.findByText(TAKEN)).toBeOnTheScreen();
    await saveAs("VAN");
    expect(await screen.findByText(/^An archived vehicle is called “Van”/)).toBeOnTheScreen();
    await saveAs("Red Škoda");
    await screen.findByRole("button", { name: "Edit Red Škoda" });
    expect(await names()).toEqual(["Blue Škoda", "Van", "Red Škoda"]);
  });

  test("nor can one be renamed to it", async () => {
    await openVehicles(system, { name: "Van" });
    await press("Edit Van");
    await saveAs("BLUE ŠKODA");
    expect(await screen.findByText(TAKEN)).toBeOnTheScreen();
    expect(await names()).toEqual(["Blue Škoda", "Van"]);
  });

  test("a twin that is already stored can be edited under its name", async () => {
    await openVehicles(system, { name: "blue škoda" });
    await press("Edit blue škoda");
    await type("Engine size in litres (optional)", "1.4");
    await press("Save");
    await screen.findByRole("button", { name: "Edit blue škoda" });
    expect((await storage.vehicles.list())[1]).toMatchObject({ name: "blue škoda", displacementL: 1.4 });
  });
});
