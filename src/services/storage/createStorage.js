import { createAiReportRepository } from "./aiReportRepository.js";
import { createCarChangeRepository } from "./carChangeRepository.js";
import { createConnection } from "./connection.js";
import { createDemoRepository } from "./demoRepository.js";
import { createFillUpRepository } from "./fillUpRepository.js";
import { createJourneyRepository } from "./journeyRepository.js";
import { createJourneyTrips } from "./journeyTrips.js";
import { createImportRepository } from "./merging/importRepository.js";
import { createPrivacyRepository } from "./privacyRepository.js";
import { createRecordingRepository } from "./recordingRepository.js";
import { createReportRepository } from "./reportRepository.js";
import { createSampleRepository } from "./sampleRepository.js";
import { createTrackRepository } from "./trackRepository.js";
import { createTripRepository } from "./tripRepository.js";
import { createVehicleRepository } from "./vehicleRepository.js";

const repositoriesOn = (connection, tools) => ({
  connection,
  vehicles: createVehicleRepository(connection, tools),
  fillUps: createFillUpRepository(connection, tools),
  carChanges: createCarChangeRepository(connection, tools),
  trips: createTripRepository(connection, tools),
  journeys: createJourneyRepository(connection),
  journeyTrips: createJourneyTrips(connection, tools),
  samples: createSampleRepository(connection),
  reports: createReportRepository(connection, tools),
  tracks: createTrackRepository(connection),
  recording: createRecordingRepository(connection, tools),
  aiReports: createAiReportRepository(connection, tools),
  demo: createDemoRepository(connection),
  imports: createImportRepository(connection, tools),
  privacy: createPrivacyRepository(connection, tools),
});

export const createStorage = ({ driver, newId, now = Date.now, log, currency = () => null }) => {
  const connection = createConnection(driver, { now });
  const tools = { newId, now };
  return {
    ...repositoriesOn(connection, tools),
    /** The device's log, if there is one, for failures that have no caller to tell. */
    log,
    /** Gives the code of the currency that its prices are in, if that is known. */
    currency,
    /** For a file that will not open: lends `work` a storage that can only be read. */
    withoutWriting: (work) => connection.withoutWriting((reading) => work(repositoriesOn(reading, tools))),
  };
};
