import { loadPayload } from "../../src/services/aiReport/payload.js";
import { planDrive } from "../../src/services/analysis/steady/planDrive.js";
import { openingQuestion } from "../../src/services/analysis/steady/planSpeeds.js";
import { importFiles } from "../../src/services/recording/importFiles.js";
import { previewList, saveList } from "../../src/services/recording/importFillUps.js";
import { ADAPTER_CHARACTERS } from "../../src/services/simulation/adapterCharacters.js";
import { addDemo } from "../../src/services/simulation/demo.js";
import { playDrive } from "../../src/services/simulation/playDrive.js";
import { simulateDrive } from "../../src/services/simulation/simulateDrive.js";
import { createStorage } from "../../src/services/storage/createStorage.js";
import { readDriveCsv } from "../../src/services/driveFiles/driveCsv.js";
import { exportData } from "../../src/services/storage/transfer/exportData.js";
import { importData } from "../../src/services/storage/transfer/importData.js";
import { tripToCsv } from "../../src/services/storage/transfer/tripCsv.js";
import { loadEffects } from "../../src/services/trips/loadEffects.js";
import { loadJourney, loadJourneys } from "../../src/services/trips/loadJourney.js";
import { loadPlan } from "../../src/services/trips/loadPlan.js";
import { loadProgress } from "../../src/services/trips/loadProgress.js";
import { loadReport } from "../../src/services/trips/loadReport.js";
import { loadSaved } from "../../src/services/trips/loadSaved.js";
import { refreshReports } from "../../src/services/trips/refresh.js";
import { effectInWords } from "../../src/services/wording/carChanges.js";
import { journeyAnswer } from "../../src/services/wording/journey.js";
import { wordPlan } from "../../src/services/wording/plan.js";
import { savedInWords } from "../../src/services/wording/saved.js";
import { storyOf } from "../../src/services/wording/storyOf.js";
import { sumInWords } from "../../src/services/wording/sum.js";
import { asText } from "../../src/utils/asText.js";
import { dayOf } from "../../src/utils/calendar.js";
import { FORMATS } from "../../src/utils/format.js";
import { LOOK_ALIKE_LISTS, inventFillUps } from "../lib/lookAlikeLists.js";
import { LOOK_ALIKES, chosenFile } from "../lib/lookAlikeLogs.js";
import { playMishaps, throughLock } from "./lockScenario.js";

const NOW_MS = Date.UTC(2026, 4, 11, 12);
const DAY_MS = 86_400_000;
const DRIVE_S = 900;
const LOG_S = 300;
const DRIVES = [
  { fuelType: "petrol", character: ADAPTER_CHARACTERS.genuine },
  { fuelType: "petrol", character: ADAPTER_CHARACTERS.kLine, haste: 1 },
  { fuelType: "petrol", phone: true },
  { fuelType: "diesel", character: ADAPTER_CHARACTERS.genuine },
  { fuelType: "hybrid", character: ADAPTER_CHARACTERS.genuine },
];

const openStorage = (driver) => {
  let count = 0;
  return createStorage({ driver, newId: () => `id-${++count}`, now: () => NOW_MS });
};

/** Through the simulated adapter, the ELM327 dialogue and the recorder. */
const recordDrives = async (storage) => {
  const vehicles = {};
  const tripIds = [];
  for (const [seed, { fuelType, haste, ...playback }] of DRIVES.entries()) {
    const details = {
      name: `Škoda 🚗 ${fuelType}`,
      fuelType,
      massClass: "medium",
      displacementL: 2,
      averageLPer100: 6.5,
    };
    const vehicle = (vehicles[fuelType] ??= await storage.vehicles.add(details));
    const rows = simulateDrive({ seed, fuelType, haste, durationS: DRIVE_S });
    const originMs = NOW_MS - (DRIVES.length - seed) * DAY_MS;
    tripIds.push(...(await playDrive({ storage, rows, vehicle, originMs, ...playback })));
  }
  return tripIds;
};

const readReports = async (storage) => {
  const reports = [];
  for (const { id } of await storage.trips.page()) {
    const loaded = await loadReport(storage, id);
    const { trip, report, route, explanation } = loaded;
    const stories = Object.values(FORMATS).map((format) => storyOf(loaded, format));
    reports.push({ trip, report, route, explanation, stories });
  }
  return reports;
};

const readJourneys = async (storage, vehicleId) => {
  const listed = await loadJourneys(storage, vehicleId);
  const pages = await Promise.all(listed.map(({ journey }) => loadJourney(storage, journey.id)));
  const answers = pages.map((page) => Object.values(FORMATS).map((format) => journeyAnswer(page, format)));
  return { listed, pages, answers };
};

const readProgress = async (storage, vehicleId) => {
  const today = dayOf(NOW_MS);
  const progress = await loadProgress(storage, vehicleId, { today, firstWeekday: 0 });
  const [saved, effects] = [await loadSaved(storage, vehicleId), await loadEffects(storage, vehicleId)];
  const words = Object.values(FORMATS).map((format) => [
    sumInWords(progress, today, format),
    savedInWords(saved, format),
  ]);
  return { weeks: progress.weeks, saved, effects, words: [...words, effects.map(effectInWords)] };
};

const readPlans = async (storage, vehicleId) => {
  const loaded = await loadPlan(storage, vehicleId);
  return Object.values(FORMATS).map((format) =>
    wordPlan(planDrive(loaded, openingQuestion(null, format)), format),
  );
};

/** Each app's list of fill-ups, for a vehicle of its own. */
const importLists = async (storage) => {
  for (const [name, write] of Object.entries(LOOK_ALIKE_LISTS)) {
    const vehicle = await storage.vehicles.add({ name, fuelType: "petrol", massClass: "medium" });
    const file = chosenFile({ name: "list.csv", text: write(inventFillUps(12)) });
    let list;
    await importFiles(storage, [file], { vehicle, onList: (found) => (list = found.list) });
    const { fillUps } = previewList(list, { vehicle, here: [], nowMs: NOW_MS, format: FORMATS.metric });
    await saveList(storage, vehicle.id, fillUps, NOW_MS);
  }
  return storage.fillUps.list();
};

/** One log in each of the other apps' formats, and a trip's own CSV, twice. */
const importLogs = async (storage, csv) => {
  const vehicle = await storage.vehicles.add({ name: "Logged", fuelType: "petrol", massClass: "medium" });
  const logs = Object.values(LOOK_ALIKES).map((write, seed) =>
    write(simulateDrive({ seed, durationS: LOG_S }), NOW_MS - (seed + 30) * DAY_MS),
  );
  const files = [...logs, { name: "drive.csv", text: csv }, { name: "again.csv", text: csv }].map(chosenFile);
  const results = await importFiles(storage, files, { vehicle, autoEndMin: 5, keepsRoute: () => true });
  return { results, reports: await readReports(storage) };
};

const moveToNewPhone = async (from, to) => {
  const file = await throughLock(asText((write) => exportData(from, { withRoutes: true, write })));
  const added = await importData(to, file);
  await refreshReports(to);
  return added;
};

/** Uses the app's services from end to end on the databases that `newDriver()` gives, and returns all that came out. */
export const playScenario = async (newDriver) => {
  const [storage, newPhone] = [openStorage(newDriver()), openStorage(newDriver())];
  const tripIds = await recordDrives(storage);
  const demoTrip = await storage.trips.get(await addDemo(storage, { phone: false }));
  const recordings = [];
  for (const id of tripIds) recordings.push(await storage.samples.readPacked(id));
  const csv = await tripToCsv(storage, tripIds[0], { withPositions: true });
  await storage.privacy.removeRoute(tripIds[2]);
  return {
    recordings,
    csvRows: readDriveCsv(csv),
    logs: await importLogs(openStorage(newDriver()), csv),
    aiPayload: await loadPayload(storage, tripIds[1]),
    reports: await readReports(storage),
    journeys: await readJourneys(storage, demoTrip.vehicleId),
    progress: await readProgress(storage, demoTrip.vehicleId),
    plans: await readPlans(storage, demoTrip.vehicleId),
    fillUps: await importLists(openStorage(newDriver())),
    imported: await moveToNewPhone(storage, newPhone),
    importedReports: await readReports(newPhone),
    lockMishaps: await playMishaps(),
  };
};
