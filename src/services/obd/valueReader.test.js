import { engineDrive, judgeRows } from "../../../test/engines.js";
import { createValueReader } from "./valueReader.js";

const LPG_PER_PETROL = 1.296;

test.each([
  ["petrol", "5E", 1, (petrolLh) => petrolLh],
  ["petrol", "9D", 1, (petrolLh) => (petrolLh * 740) / 3600],
  ["LPG", "5E", 5, (petrolLh) => petrolLh * LPG_PER_PETROL],
  ["LPG", "9D", 12, (petrolLh) => (petrolLh * LPG_PER_PETROL * 535) / 3600],
])("an LPG car that names %s and gives only PID %s has its litres of LPG", async (_, pid, word, answer) => {
  const reader = createValueReader(["51", pid], "lpg");
  reader.learnScale(reader.scaleDue(1), word);
  const rows = engineDrive(({ fuelRateLh }) => ({
    fuelRateLh: reader.read(pid, answer(fuelRateLh)),
    mafGs: null,
    mapKpa: null,
  }));
  expect((await judgeRows(rows, "lpg")).share).toBeCloseTo(LPG_PER_PETROL);
});
