import { least } from "d3-array";
import { FUEL_TYPES } from "../../constants/vehicles.js";
import { LARGEST } from "./sql.js";

const OF_FUEL = `FROM trips INDEXED BY tripsByFuel
  WHERE vehicleId = ? AND fuelType = value AND state = 'complete' AND NOT fuelInDoubt`;
const NEXT = `SELECT value AS fuelType, (SELECT min(startedAt) ${OF_FUEL} AND startedAt > ?) AS firstMs FROM json_each(?)`;
const LAST = `SELECT (SELECT max(startedAt) ${OF_FUEL} AND startedAt <= ?) AS lastMs FROM json_each(?)`;

/** The first trip after a `spell` that is on another fuel. */
const nextAfter = async (db, vehicleId, spell) => {
  const others = Object.keys(FUEL_TYPES).filter((fuelType) => fuelType !== spell?.fuelType);
  const firsts = await db.getAllAsync(NEXT, [vehicleId, spell?.firstMs ?? -LARGEST, JSON.stringify(others)]);
  return least(firsts, ({ firstMs }) => firstMs ?? NaN);
};

/**
 * It skips from one spell to the next, so the trips in between cost nothing.
 * @returns {Promise<import("../shapes/car.js").FuelSpell[]>} Oldest first.
 */
export const readFuelSpells = async (db, vehicleId) => {
  const spells = [];
  for (let spell = await nextAfter(db, vehicleId); spell;) {
    const next = await nextAfter(db, vehicleId, spell);
    const values = [vehicleId, next?.firstMs ?? LARGEST, JSON.stringify([spell.fuelType])];
    spells.push({ ...spell, ...(await db.getFirstAsync(LAST, values)) });
    spell = next;
  }
  return spells;
};
