// Usage: npm run torture -- [trips] [first seed]. Exits 1 if any trip shows a fault.
import { tortureTrip } from "./torture/tortureTrip.js";

const [trips = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![trips, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
  console.error("Usage: npm run torture -- [trips] [first seed], both whole numbers above 0.");
  process.exit(1);
}

const totals = { kills: 0, samples: 0, faulty: 0 };
for (let seed = firstSeed; seed < firstSeed + trips; seed++) {
  const { faults, kills, samples } = await tortureTrip(seed);
  totals.kills += kills;
  totals.samples += samples;
  totals.faulty += Math.sign(faults.length);
  for (const fault of faults) console.log(`seed ${seed}, ${fault}`);
}
console.log(
  `${trips} trips, ${totals.samples} committed fixes, ${totals.kills} kills, ${totals.faulty} trips with a fault`,
);
process.exitCode = Math.sign(totals.faulty);
