import { group, index } from "d3-array";
import { prepareForMany } from "../fillUpRepository.js";
import { createNaming } from "../merging/sameVehicle.js";
import { pick, updateRow } from "../sql.js";
import { ROW_KINDS } from "./rowKinds.js";

/** @typedef {Record<keyof typeof ROW_KINDS, object[]>} Rows */

const isEmpty = (value) => value == null || value === false;

/** @returns {Promise<Rows>} */
export const listRows = async (storage) => {
  const rows = {};
  for (const [kind, { list }] of Object.entries(ROW_KINDS)) rows[kind] = await list(storage);
  return rows;
};

/** Whether the driver has typed any price. The demo's are in whatever currency is set. */
export const holdsMoney = (rows) => {
  const demoIds = new Set(rows.vehicle.filter(({ demo }) => demo).map(({ id }) => id));
  return Object.entries(ROW_KINDS).some(([kind, { money }]) =>
    rows[kind].some((row) => row[money] != null && !demoIds.has(row.vehicleId ?? row.id)),
  );
};

/** The row that each arriving one is here: by its id, else by the kind's own rule. */
const findHere = ({ pair }, arriving, here, evidence) => {
  const [byId, arrivingIds] = [index(here, ({ id }) => id), new Set(arriving.map(({ id }) => id))];
  const strangers = arriving.filter(({ id }) => !byId.has(id));
  const pairs = pair(
    strangers,
    here.filter(({ id }) => !arrivingIds.has(id)),
    evidence,
  );
  return (row) => byId.get(row.id) ?? pairs.get(row);
};

/** An `optional` field that was cleared here, on the row with this very id, stays cleared. */
const fillIn = async (db, { table, money, needed, optional, toRow = (fields) => fields }, same, row) => {
  const fields = [money, needed, ...(same.id === row.id ? [] : optional)];
  const gained = fields
    .map((names) => [names].flat())
    .flatMap((names) => (isEmpty(same[names[0]]) && !isEmpty(row[names[0]]) ? names : []));
  if (gained.length) await updateRow(db, table, same.id, toRow(pick(row, gained)));
};

/** @returns {import("../merging/sameVehicle.js").Evidence} */
const evidenceOf = (arriving, here, keepers) => {
  const [theirs, ours] = [arriving, here].map(({ fillUp }) => group(fillUp, ({ vehicleId }) => vehicleId));
  return {
    fillUpsOf: ({ id }) => ours.get(id) ?? theirs.get(id) ?? [],
    keeperOf: ({ id }) => keepers.get(id),
  };
};

/**
 * Stores the `arriving` rows that are not `here`, inside a transaction. Gives the id that each of the file's vehicles has
 * on this phone, and the counts of what was added. There is only ever one demo car.
 *
 * @param {Rows} arriving
 * @param {Rows} here
 * @param {object} options
 * @param {Map<string, string>} options.keepers For each of the file's vehicles, the one here that has its last trip.
 * @param {boolean} options.takesMoney If not, prices are left out.
 */
export const mergeRows = async (db, arriving, here, { keepers, takesMoney }) => {
  const [vehicleIds, counts] = [new Map(), { vehicles: 0, fillUps: 0, carChanges: 0, pricesLeftOut: 0 }];
  const evidence = evidenceOf(arriving, here, keepers);
  const nameFor = createNaming(here.vehicle, arriving.vehicle);
  let demoCar = here.vehicle.find(({ demo }) => demo);
  await prepareForMany(db, arriving.fillUp.length + arriving.carChange.length);

  for (const [kind, rules] of Object.entries(ROW_KINDS)) {
    const rows = arriving[kind].map((row) => ({ ...row, vehicleId: vehicleIds.get(row.vehicleId) }));
    const sameAs = findHere(rules, rows, here[kind], evidence);
    for (const row of rows) {
      const same = (row.demo && demoCar) || sameAs(row);
      if (kind === "vehicle") vehicleIds.set(row.id, (same ?? row).id);
      if (!takesMoney && row[rules.money] != null && same?.[rules.money] == null) {
        row[rules.money] = null;
        counts.pricesLeftOut++;
      }
      if (same) await fillIn(db, rules, same, row);
      else if (row.demo) await rules.insert(db, (demoCar = row));
      else {
        await rules.insert(db, kind === "vehicle" ? { ...row, name: nameFor(row) } : row);
        counts[rules.table]++;
      }
    }
  }
  return { vehicleIds, counts };
};
