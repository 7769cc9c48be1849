import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { loadPreferences, resetPreferences, usePreferenceStore } from "./preferenceStore.js";

const installIn = (regionCode) => {
  getLocales.mockReturnValueOnce([{ regionCode }]);
  return resetPreferences();
};

test("a new install starts from the phone's region", async () => {
  await installIn("GB");
  await loadPreferences();
  expect(usePreferenceStore.getState()).toMatchObject({ units: "uk", currency: "GBP", onboarded: false });
});

test("the settings of release 1.0.0 open whole, and gain the region's currency and the new defaults", async () => {
  await installIn("GB");
  const state = { units: "us", autoEndMin: 8, onboarded: true, lastVehicleId: "golf" };
  await AsyncStorage.setItem("preferences", JSON.stringify({ state, version: 1 }));
  await loadPreferences();
  expect(usePreferenceStore.getState()).toEqual({
    ...state,
    currency: "GBP",
    keepRoutes: "always",
    lastBackupAt: null,
    backupFolder: null,
    hasKeptKey: false,
    remindToExport: true,
    isLinkOn: false,
    linkSecret: null,
    menuSecret: null,
    lastFiring: null,
  });
});
