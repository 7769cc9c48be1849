import { screen } from "@testing-library/react-native";
import { freshInstall, openTab, renderApp } from "../../test/renderApp.js";

test("the app opens on Trips, and each tab leads to its screen", async () => {
  await freshInstall();
  await renderApp();
  expect(screen.getByRole("tab", { name: "Trips" })).toBeSelected();
  for (const name of ["Record", "Vehicles", "Settings"]) {
    await openTab(name);
    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  }
});
