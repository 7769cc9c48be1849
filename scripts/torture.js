// Exits 1 if any trip shows a fault.
import { sum } from "d3-array";
import { killForReal } from "./torture/killForReal.js";
import { tortureTrip } from "./torture/tortureTrip.js";

const args = process.argv.slice(2);
const isReal = args.includes("--sigkill");
const [trips = isReal ? 20 : 1000, firstSeed = 1] = args.filter((arg) => arg !== "--sigkill").map(Number);
if (![trips, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
  console.error("Usage: npm run torture -- [--sigkill] [trips] [first seed], both whole numbers above 0.");
  process.exit(1);
}

const runs = [];
let faulty = 0;
for (let seed = firstSeed; seed < firstSeed + trips; seed++) {
  const { faults, counts } = await (isReal ? killForReal : tortureTrip)(seed);
  runs.push(...counts);
  faulty += Math.sign(faults.length);
  for (const fault of faults) console.log(`seed ${seed}, ${fault}`);
}
const totals = ["fixes", "readings", "kills"].map((name) => `${sum(runs, (run) => run[name])} ${name}`);
console.log(`${trips} trips, ${totals.join(", ")}, ${faulty} trips with a fault`);
process.exitCode = Math.sign(faulty);
