import { pairs, sum } from "d3-array";
import { addTo, scaled } from "../../../utils/matrix.js";
import { litresOf } from "../estimate.js";
import { stepsBetween } from "./steps.js";
import { UNRECORDED_SPREADS, spreadsOf } from "./unknowns.js";

// What a tank says of the unknowns. With shares w of the app's litres, and u unrecorded:
//
//   ln(pump litres / app litres) = Σ w·θ + u²·δ + steps + noise
//   variance of the noise = (level / litres)² + (Σ w·the source's spread)² + (u·the spread of δ)²
//
// A few forgotten trips are like the others, and only a small recorded part is a selection, hence the square.
// A tank with nothing recorded has u = 1, and so says what the car uses on average. So does the driver's own figure,
// but that says nothing of a sensor's θ: the sensor's spread joins its noise. The steps are those between the tank's
// place among the car's changes and the place that its litres were worked out for. Its own measured fuel has none.

/** How far a dashboard or a memory is from the pump. */
const TYPED_SPREAD = 0.07;
/** How far one driver's figures are from each other, beyond what the car did. */
const RETYPED_SPREAD = 0.015;
/** With no odometer all driving counts as recorded, and is trusted as if this share were not. */
const UNREAD_SHARE = 0.6;
/** A tank whose level leaves more of it open than this tells nothing. */
const MOST_LEVEL_SHARE = 0.12;

/** A tank tells of the car's size if this much of it has no measured fuel. */
const LEAST_TELLING = 0.25;
const MOSTLY = 0.5;

/** Forgetting only ever lowers the pump's figure: a full fill-up halves it, and a partial one takes a part. */
const FORGOTTEN = [
  { chance: 0.05, shift: -Math.LN2, spread: 0.2 },
  { chance: 0.04, shift: -0.3, spread: 0.18 },
];
/** Where a reading is lacking, nothing shows forgotten trips. */
const SURPLUS = { chance: 0.3, shift: 0.45, spread: 0.35 };
/** A reading that is too high shows as unrecorded driving that burnt nothing. */
const highReading = (unrecorded) => ({ chance: 0.03, shift: Math.log(1 - unrecorded), spread: 0 });

const mistakesIn = ({ km, isConfirmed }, unrecorded) => {
  if (km === null) return [...FORGOTTEN, SURPLUS];
  return isConfirmed ? [] : [...FORGOTTEN, highReading(unrecorded)];
};

/** @returns {import("./weighEvidence.js").Evidence | null} Null for a tank that tells nothing. */
export const tankEvidence = (
  tank,
  { sources, usual, usualL, usualPlace, places, litresBySource, loadsOf },
) => {
  const { km, litres, levelL, driving } = tank;
  // Unrecorded driving is far likelier than measured fuel that is wrong, so only an odometer can show the latter.
  if (km === null && (sources.length > 1 || driving.waitingKm)) return null;
  const unrecorded = km === null ? 0 : 1 - driving.km / km;
  const own = litresBySource(driving);
  const guessed = scaled(usualL, unrecorded > 0 ? (unrecorded * km) / usual.km : 0);
  const parts = addTo(scaled(own, 1 / (1 - Math.min(0, unrecorded))), guessed);
  const appL = sum(parts);
  const levelShare = levelL / Math.max(litres, appL);
  if (!appL || levelShare > MOST_LEVEL_SHARE) return null;
  const shares = scaled(parts, 1 / appL);
  const open = km === null ? UNREAD_SHARE : Math.max(0, unrecorded);
  const tankSpread = sum(shares, (share, i) => share * spreadsOf(sources[i]).tank);
  const [ownShare, guessedShare] = [(parts[0] - guessed[0]) / appL, sum(guessed) / appL];
  const [byTrips, byTime] = [places.byTrips(tank), places.byTime(tank)];
  const steps = addTo(
    scaled(stepsBetween(byTrips, places.home), ownShare),
    stepsBetween(byTime, usualPlace),
    guessedShare,
  );
  return {
    shares,
    steps,
    recordedShare: Math.min(1, 1 - unrecorded),
    loads: loadsOf(shares, open ** 2, steps),
    value: Math.log(litres / appL),
    variance: levelShare ** 2 + tankSpread ** 2 + (open * UNRECORDED_SPREADS.tank) ** 2,
    mistakes: mistakesIn(tank, unrecorded),
  };
};

/** @returns {import("./weighEvidence.js").Evidence} */
export const averageEvidence = (
  lPer100,
  { sources, teacher, usual, usualL, usualEstimated, usualPlace, places },
) => ({
  loads: [usualEstimated, ...sources.slice(1).map(() => 0), 1, ...stepsBetween(places.ofAverage, usualPlace)],
  value: Math.log((lPer100 * usual.km) / 100 / sum(usualL)),
  variance: TYPED_SPREAD ** 2 + (teacher ? spreadsOf(teacher).car ** 2 : 0),
  mistakes: [],
  isOpinion: true,
});

/**
 * Each earlier one of the typed `averages` against the next. Their ratio is taken at the driver's word while they
 * `areAlone` as evidence of it, so that a new figure leaves earlier trips their litres. Else it counts for little.
 * @returns {import("./weighEvidence.js").Evidence[]}
 */
export const retypedEvidence = (averages, { places, loadsOn }, { areAlone }) =>
  pairs(averages, (earlier, later) => ({
    loads: loadsOn(stepsBetween(places.inEra(later.era), places.inEra(earlier.era))),
    value: Math.log(later.lPer100 / earlier.lPer100),
    variance: areAlone ? RETYPED_SPREAD ** 2 : 2 * TYPED_SPREAD ** 2,
    mistakes: [],
    isOpinion: true,
  }));

/** @returns {import("../effects.js").Witness | null} Null where the fuel was measured, and so tells only of the sensor. */
export const witnessOf = (tank, { shares, recordedShare, variance }, { fit, usual, places }) => {
  const telling = 1 - recordedShare * (1 - shares[0]);
  if (telling < LEAST_TELLING) return null;
  const isRecorded = recordedShare >= MOSTLY;
  const { terms } = isRecorded ? tank.driving : usual;
  return {
    place: isRecorded ? places.byTrips(tank) : places.byTime(tank),
    variance: variance / telling ** 2,
    mix: scaled(terms, 1 / (litresOf(fit, terms) || 1)),
    isRecorded,
    isTank: true,
  };
};
