import { asFile, exportText } from "../../../test/exportFiles.js";
import { newStorage } from "../../../test/scratchTrips.js";
import { FORMATS } from "../../utils/format.js";
import { addDemo } from "../simulation/demo.js";
import { importData } from "../storage/transfer/importData.js";
import { storyOf } from "../wording/storyOf.js";
import { loadReport } from "./loadReport.js";
import { refreshReports } from "./refresh.js";

const read = async (storage, tripId) => {
  const stored = await loadReport(storage, tripId);
  const saysSo = storyOf(stored, FORMATS.metric).limit.some(({ kind }) => kind === "settling");
  return { rangeL: stored.explanation.fuel.rangeL, saysSo };
};

test("a report that is opened straight after an import says that it may shift, until it is as it was", async () => {
  const [oldPhone, newPhone] = [newStorage(), newStorage()];
  const tripId = await addDemo(oldPhone, { phone: true });
  const original = await read(oldPhone, tripId);
  expect(original.saysSo).toBe(false);

  await importData(newPhone, asFile(await exportText(oldPhone, { withRoutes: true })));
  const early = await read(newPhone, tripId);
  expect(early.rangeL).not.toEqual(original.rangeL);
  expect(early.saysSo).toBe(true);

  await refreshReports(newPhone);
  expect(await read(newPhone, tripId)).toEqual({
    rangeL: original.rangeL.map((litres) => expect.closeTo(litres, 9)),
    saysSo: false,
  });
});
