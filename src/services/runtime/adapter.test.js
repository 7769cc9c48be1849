import { FAKE_ADAPTER_ID, radio } from "../../../test/fakeBluetooth.js";
import { phone } from "../../../test/fakePhone/phone.js";
import { newPhone, startTrip, stopTrip } from "../../../test/fakePhone/trip.js";
import { renderApp } from "../../../test/renderApp.js";
import { FORMATS } from "../../utils/format.js";
import { engineFindings } from "../analysis/findings/engineFindings.js";
import { wordFinding } from "../wording/wordFinding.js";
import { constantCar } from "../simulation/carFromDrive.js";
import { storage } from "./storage.js";

/** Records on a locked Android phone, through Bluetooth, the dialogue, the recorder and the analysis. */
const record = async (adapterOptions, drive) => {
  await newPhone({ system: "android" }, { adapterId: FAKE_ADAPTER_ID });
  radio.reset();
  const adapter = radio.addAdapter(adapterOptions);
  await renderApp();
  const tripId = await startTrip();
  await phone.lock();
  await drive(adapter);
  await phone.unlock();
  await stopTrip();
  return storage.reports.get(tripId);
};

test("a drop while moving marks the trip mixed, and fuel resumes by itself", async () => {
  const { trip } = await record({ car: constantCar({ rpm: 1800, fuelRateLh: 3.6 }) }, async (adapter) => {
    await phone.drive(60, 200);
    adapter.unplug(60_000);
    await phone.drive(60, 260);
  });
  expect(trip).toMatchObject({ mode: "adapter", mixed: true });
  expect(trip.fuelUsedL).toBeCloseTo(0.4, 1);
  expect(trip.lPer100).toBeCloseTo(6, 0);
});

test.each([
  [{ rpm: 1500, coolantC: 90, voltageV: 11.4 }, ["dtc_present", "high_idle_rpm", "low_voltage"]],
  [{ rpm: 800, coolantC: 30, voltageV: 14.2 }, ["coolant_slow", "dtc_present"]],
])("a slow K-line car at %j gives the signals %j, each with a caveat", async (values, kinds) => {
  const car = { ...constantCar({ ...values, mafGs: 6 }), faultCodes: ["P0420"] };
  const stored = await record({ car, character: "kLine" }, async () => {
    await phone.stand(120);
    await phone.drive(60, 1200);
  });
  expect(stored.signals.map(({ kind }) => kind).sort()).toEqual(kinds);
  const engineNotes = engineFindings(stored)
    .filter(({ signal }) => kinds.includes(signal))
    .map((finding) => wordFinding(finding, FORMATS.metric));
  expect(engineNotes.filter(({ caveat }) => caveat)).toHaveLength(kinds.length);
  expect(engineNotes.map(({ text }) => text).join()).toContain("P0420");
});
