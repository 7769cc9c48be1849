import { sum } from "d3-array";
import { randomLcg } from "d3-random";
import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";

let storage, dispose, cars;
beforeEach(async () => {
  ({ storage, dispose } = openScratchStorage());
  const add = (name) => storage.vehicles.add({ name, fuelType: "petrol", massClass: "small" });
  cars = [await add("Golf"), await add("Van")];
});
afterEach(() => dispose());

const teach = (id, value) =>
  storage.reports.save(id, madeAnalysis({ lessons: { all: [1, value], [value % 3]: [1] } }));
const addTrip = async (vehicle, value) => {
  const { id } = await storage.trips.begin({ vehicle, originMs: 0, title: "Drive" });
  await teach(id, value);
  return { id, vehicle, value };
};

test("the totals follow trips that are added, made again, moved and deleted in any order", async () => {
  const random = randomLcg(1);
  const below = (limit) => Math.floor(random() * limit);
  const trips = [];
  for (let step = 0; step < 700; step++) {
    const [trip, vehicle, value] = [trips[below(trips.length)], cars[below(2)], below(1000)];
    const action = step < 20 ? 3 : below(7);
    if (action === 0) await storage.trips.remove(trips.splice(trips.indexOf(trip), 1)[0].id);
    else if (action < 3) {
      if (action === 1) await storage.trips.move(trip.id, (trip.vehicle = vehicle).id);
      await teach(trip.id, (trip.value = value));
    } else trips.push(await addTrip(vehicle, value));

    const own = trips.filter((each) => each.vehicle === vehicle).map((each) => each.value);
    const { all = [0, 0], 0: [thirds] = [0] } = await storage.reports.readLessons(vehicle.id);
    expect([...all, thirds]).toEqual([own.length, sum(own), own.filter((each) => each % 3 === 0).length]);
  }
  expect(trips.length).toBeGreaterThan(256);
});

test("after a new trip, only its neighbours are read again", async () => {
  for (let n = 0; n < 600; n++) await addTrip(cars[0], n);
  await storage.reports.readLessons(cars[0].id);
  await addTrip(cars[0], 1);
  const parse = jest.spyOn(JSON, "parse");
  const { all } = await storage.reports.readLessons(cars[0].id);
  expect([all[0], parse.mock.calls.length < 40]).toEqual([601, true]);
  parse.mockRestore();
});
