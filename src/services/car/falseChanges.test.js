import { mean, range } from "d3-array";
import { createLives } from "../../../test/changingCar.js";
import { TRAFFIC } from "../../../test/seededMonths.js";

const [LIVES, WEEKS, FROM] = [40, 9, 5];
const lifeOf = createLives({ seed: 1, stock: 12 });

/** The share of lives in which a driver who looks every week is ever told of a change, and ever given the hint. */
const ratesOf = async (options) => {
  const traffics = Object.keys(TRAFFIC);
  const told = [];
  for (const n of range(LIVES)) {
    const life = await lifeOf({
      weeks: WEEKS,
      from: FROM,
      traffic: traffics[n % traffics.length],
      ...options,
    });
    const weeks = range(FROM + 1, WEEKS + 1);
    told.push({
      claimed: weeks.some((week) => ["more", "less"].includes(life.carAfter(week).effects[0].verdict)),
      hinted: weeks.flatMap(life.hintsOf).some(Boolean),
    });
  }
  return [mean(told, ({ claimed }) => Number(claimed)), mean(told, ({ hinted }) => Number(hinted))];
};

describe.each([
  ["an adapter", false],
  ["tanks alone", true],
])("with %s, in traffic that changes", (_, isPhone) => {
  test("a car that stays as it is gets a claim or a hint at most one time in ten", async () => {
    expect(Math.max(...(await ratesOf({ isPhone })))).toBeLessThanOrEqual(0.1);
  });

  test("a fifth more fuel mostly gets both", async () => {
    expect(Math.min(...(await ratesOf({ isPhone, share: 0.2 })))).toBeGreaterThanOrEqual(0.8);
  });
});
