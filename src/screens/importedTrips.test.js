import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, renderAsync, screen } from "@testing-library/react-native";
import * as fc from "fast-check";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { addAiReport, asFile, exportText, rewritten } from "../../test/exportFiles.js";
import { addVehicle, freshInstall } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { TripCard } from "../components/trips/TripCard.js";
import { storage } from "../services/runtime/storage.js";
import { importData } from "../services/storage/transfer/importData.js";
import { loadPage } from "../services/trips/loadReport.js";
import { AiPayloadScreen } from "./AiPayloadScreen.js";
import { AiReportScreen } from "./AiReportScreen.js";
import { RouteMapScreen } from "./RouteMapScreen.js";
import { SteadySpeedScreen } from "./SteadySpeedScreen.js";
import { TripReportScreen } from "./TripReportScreen.js";

/** EVERY_EDIT=1 tries them all, which takes minutes. */
const SAMPLED_EDITS = 25;
const TRIP_LINE = 2;
const SCREENS = [TripReportScreen, SteadySpeedScreen, RouteMapScreen, AiPayloadScreen, AiReportScreen];
const WORDS = ["phone", "adapter", "hybrid", "fuel", "interrupted"];
const Stack = createNativeStackNavigator();

const wrongValuesFor = (value) => {
  if (typeof value === "number") return [0, -1, 1e9];
  if (typeof value === "string") return ["", "constructor", ...WORDS];
  if (Array.isArray(value)) return [[], value.slice(0, 1), value.map(() => null), value.map(() => value[0])];
  return [true, false, 1, {}];
};

/** Each `[path, value]` that puts something else in one place. A list's first item stands for the rest. */
const editsOf = (value, path = []) => [
  ...(path.length ? [undefined, null, ...wrongValuesFor(value)].map((wrong) => [path, wrong]) : []),
  ...(value && typeof value === "object" ? Object.keys(value) : [])
    .slice(0, Array.isArray(value) ? 1 : undefined)
    .flatMap((key) => editsOf(value[key], [...path, key])),
];

const showEverywhere = async () => {
  const [trip] = await loadPage(storage);
  const route = { params: { tripId: trip.id, vehicleId: trip.vehicleId } };
  const All = () => (
    <>
      <TripCard trip={trip} />
      {SCREENS.map((Screen, i) => (
        <Screen key={i} route={route} />
      ))}
    </>
  );
  await renderAsync(
    <GestureHandlerRootView>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="All" component={All} />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  // A card that appears with the first answer asks storage a question of its own.
  for (let round = 0; round < 3; round++) await act(() => new Promise(setImmediate));
  expect(screen.queryByText("This could not be loaded")).toBeNull();
  const hasReport = Boolean(screen.queryByTestId("timeline"));
  await screen.unmountAsync();
  return hasReport;
};

test.each([
  ["an adapter trip", { durationS: 1500 }],
  ["a phone-only trip", { phone: true }],
])(
  "%s with a wrong value and a matching checksum is refused, or shows on every screen",
  async (_name, options) => {
    await freshInstall();
    await addAiReport(storage, (await storeTrip(await addVehicle(), options)).id);
    const text = await exportText(storage);
    const edits = editsOf(JSON.parse(text.split("\n")[TRIP_LINE]));
    const tried = process.env.EVERY_EDIT
      ? edits
      : fc.sample(fc.constantFrom(...edits), { seed: 1, numRuns: SAMPLED_EDITS });

    const failures = [];
    let shown = 0;
    for (const [path, wrong] of tried) {
      const file = rewritten(text, (records) => {
        path.slice(0, -1).reduce((holder, key) => holder[key], records[TRIP_LINE])[path.at(-1)] = wrong;
      });
      await storage.connection.destroy();
      const refusal = await importData(storage, asFile(file)).then(
        () => null,
        (error) => error,
      );
      try {
        if (refusal) expect(refusal.message).toMatch(/^This export is /);
        else if (await showEverywhere()) shown++;
      } catch (error) {
        failures.push(
          `${path.join(".")} = ${JSON.stringify(wrong)?.slice(0, 30)}: ${error.message.slice(0, 120)}`,
        );
      }
    }
    expect(failures).toEqual([]);
    expect(shown).toBeGreaterThan(0);
  },
  900_000,
);
