import { greatest, groups, max, rollups, sum } from "d3-array";
import { quadratic } from "../../../utils/matrix.js";
import { dayVariance, steadyShares } from "../../car/yardstick.js";
import { sumBlocks } from "./steadyBlocks.js";
import { BAND_DEVIATIONS, EXTRAS, secondVariance } from "./steadyRules.js";

/** A gear is a ratio of rpm to km/h. Ratios are counted in bands this far apart, and a gear spans three. */
const BAND_STEP = 1.06;
/** Closer engine speeds than this are one gear with a slipping converter. */
const LEAST_RPM_DROP = 0.13;
/** Further apart than this, the two are just the speeds on either side of a change of gear. */
const SAME_SPEED_KMH = 3;
const LEAST_GEAR_S = 60;
/** A saving is named when it is beyond the band of its own noise, and this large. */
const LEAST_SAVED_SHARE = 0.03;
/** How far cars stray from losing fuel in the engine in step with its speed, as a share of that saving. */
const PHYSICS_SPREAD = 0.6;

const MEANS = ["kmh", "rpm", "fuel", ...EXTRAS];

const bandOf = ({ rpm, kmh }) => Math.round(Math.log(rpm / kmh) / Math.log(BAND_STEP));

const sumBand = (blocks) =>
  Object.assign(sumBlocks(blocks), { fromKmh: blocks[0].fromKmh, band: bandOf(blocks[0]), trips: 1 });

/** A trip's blocks that were driven in one gear, summed by bin and band. */
export const sumGears = (blocks) =>
  rollups(
    blocks.filter((block) => block.isInOneGear),
    sumBand,
    (block) => `${block.fromKmh} ${bandOf(block)}`,
  ).map(([, band]) => band);

/** The means of the three neighbouring bands with the most time, and the `others`. */
const fullestGear = (bands) => {
  const around = ({ band }) => bands.filter((other) => Math.abs(other.band - band) <= 1);
  const own = greatest(bands.map(around), (near) => sum(near, (band) => band.seconds)) ?? [];
  const total = (name) => own.reduce((all, band) => all + band[name], 0);
  return {
    ...Object.fromEntries(MEANS.map((name) => [name, total(name) / total("weight")])),
    seconds: total("seconds"),
    weight: total("weight"),
    trips: max(own, (band) => band.trips),
    others: bands.filter((band) => !own.includes(band)),
  };
};

const ratioOf = ({ rpm, kmh }) => rpm / kmh;

/**
 * The share of the fuel that `low` saved against `high`, with the extras taken out, and its variance:
 * Σ σ²·(second's / weight + day's / trips) + Δextrasᵀ·covariance·Δextras, over the level squared.
 */
const measureSaving = (low, high, { levelOf, covariance, noise }) => {
  const ownVariance = ({ kmh, weight, trips }) => secondVariance(kmh) / weight + dayVariance(kmh) / trips;
  const extrasApart = EXTRAS.map((name) => high[name] - low[name]);
  return {
    share: 1 - levelOf(low) / levelOf(high),
    variance:
      (noise * sum([low, high], ownVariance) + quadratic(covariance, extrasApart)) / levelOf(high) ** 2,
  };
};

/** What the lower of a bin's two usual engine speeds saves, or null unless that is clear. */
const compareGears = (bands, costs) => {
  if (bands.length < 2 || sum(bands, (band) => band.seconds) < 2 * LEAST_GEAR_S) return null;
  const first = fullestGear(bands);
  const second = fullestGear(first.others);
  if (second.seconds < LEAST_GEAR_S || Math.abs(first.kmh - second.kmh) > SAME_SPEED_KMH) return null;
  const [low, high] = [first, second].sort((a, b) => ratioOf(a) - ratioOf(b));
  const rpmDrop = 1 - ratioOf(low) / ratioOf(high);
  const { share, variance } = measureSaving(low, high, costs);
  const isClear = share >= Math.max(BAND_DEVIATIONS * Math.sqrt(variance), LEAST_SAVED_SHARE);
  // Fuel falls at most in step with the engine's speed. More than that is a hill or a load that forced the gear.
  if (rpmDrop < LEAST_RPM_DROP || !isClear || share > rpmDrop) return null;

  // A saving that stands out from noise is likely overstated, so it is weighed against the engine's share of the
  // fuel times the drop in rpm, each by the inverse of its variance.
  const kmh = Math.round((low.kmh + high.kmh) / 2);
  const expected = steadyShares(kmh)[0] * rpmDrop;
  const trust = 1 / (1 + variance / (PHYSICS_SPREAD * expected) ** 2);
  const savedShare = expected + trust * (share - expected);
  return {
    stake: savedShare * high.seconds,
    saving: {
      kmh,
      lowRpm: ratioOf(low) * kmh,
      highRpm: ratioOf(high) * kmh,
      savedShare,
      highShare: high.seconds / (low.seconds + high.seconds),
    },
  };
};

/**
 * Of the speeds driven at two engine speeds, the one where the higher wasted most. `costs` are from `readBins`.
 * @returns {import("../../shapes/steady.js").GearSaving | null}
 */
export const findGearSaving = (bands, costs) => {
  const found = groups(bands, (band) => band.fromKmh).flatMap(([, own]) => compareGears(own, costs) ?? []);
  return greatest(found, ({ stake }) => stake)?.saving ?? null;
};
