import { sum } from "d3-array";
import { addTo, dot, quadratic, scaled } from "../../../utils/matrix.js";

// A Kalman filter that follows several accounts of which evidence is sound. Each piece says
//
//   value = loads · unknowns + noise of the given variance,
//
// or else is wrong, and then says nothing. An account's chance is the product of how well it foresaw each piece.

/**
 * @typedef {object} Evidence
 * @property {number[]} loads
 * @property {number} value
 * @property {number} variance
 * @property {{ chance: number, shift: number, spread: number }[]} mistakes How it can be wrong, and by how much.
 * @property {boolean} [isOpinion]
 */

/**
 * @typedef {object} Account
 * @property {number} chance
 * @property {number[]} mean Of the unknowns.
 * @property {number[][]} covariance
 * @property {number[][]} open The covariance that it began with.
 * @property {number[][]} prior That after the given pieces.
 * @property {number} paid The factor of its chance that comes from the pieces which it holds wrong.
 * @property {boolean[]} isSound For each piece of evidence.
 */

/** One prior in ten is this many times too narrow, so that evidence which agrees is believed wherever it lies. */
const WIDE = { chance: 0.1, factor: 3 };
/** A slipped digit can put a value anywhere: a Cauchy distribution of this scale. */
const SLIP = { chance: 0.05, spread: 0.3 };
const KEPT = { accounts: 12, ofBest: 0.002 };
/** Keeps a given piece that no prior foresaw from making every chance 0. */
const LEAST_DENSITY = 1e-12;
/** A piece that is sound with a chance between these two is in doubt. */
const POSSIBLE = 0.1;
export const SURE = 0.8;

const normal = (offset, variance) =>
  Math.exp(-(offset * offset) / (2 * variance)) / Math.sqrt(2 * Math.PI * variance);

/**
 * How likely `account` makes the piece's value. With offset e = value − loads·mean, gain g = covariance·loads and
 * variance s = loads·g + noise: `sound` = (1 − Σ chance)·N(e; s), and `wrong` = Σ chance·N(e − shift; s + spread²).
 */
export const foresee = ({ mean, covariance }, { loads, value, variance: noise, mistakes }) => {
  const offset = value - dot(loads, mean);
  // Most steps at a car's changes lie far from any one piece, so rows with no load or no gain are passed over.
  const gain = scaled(loads, 0);
  loads.forEach((load, i) => load && addTo(gain, covariance[i], load));
  const variance = dot(loads, gain) + noise;
  let soundChance = 1 - SLIP.chance;
  let wrong = SLIP.chance / (Math.PI * SLIP.spread * (1 + (offset / SLIP.spread) ** 2));
  for (const { chance, shift, spread } of mistakes) {
    soundChance -= chance;
    wrong += chance * normal(offset - shift, variance + spread * spread);
  }
  return { sound: soundChance * normal(offset, variance), wrong, offset, gain, variance };
};

/** Kalman's update: the mean gains g·e / s, and the covariance loses g·gᵀ / s. */
const learn = ({ mean, covariance }, { offset, gain, variance }) => ({
  mean: addTo([...mean], gain, offset / variance),
  covariance: covariance.map((row, i) => (gain[i] ? addTo(row.slice(), gain, -gain[i] / variance) : row)),
});

/** The likeliest of these, in that order, with chances that add up to 1. */
const likeliest = (options) => {
  options.sort((a, b) => b.chance - a.chance);
  const kept = options.filter(
    ({ chance }, i) => i < KEPT.accounts && chance > KEPT.ofBest * options[0].chance,
  );
  const total = sum(kept, ({ chance }) => chance);
  for (const option of kept) option.chance /= total;
  return kept;
};

const branchOn = (accounts, piece) => {
  const branches = accounts.flatMap((account) => {
    const seen = foresee(account, piece);
    return [
      { account, seen, isSound: true, chance: account.chance * seen.sound },
      { account, seen, isSound: false, chance: account.chance * seen.wrong },
    ];
  });
  return likeliest(branches).map(({ account, seen, isSound, chance }) => {
    const { mean, covariance } = isSound ? learn(account, seen) : account;
    const paid = isSound ? account.paid : account.paid * seen.wrong;
    const { open, prior } = account;
    return { chance, mean, covariance, open, prior, paid, isSound: [...account.isSound, isSound] };
  });
};

/** A mistake was judged by the pieces before it. Those after it tell too, such as that it is just half of them. */
const inHindsight = (account, evidence) => {
  const wrong = evidence.filter((_, i) => !account.isSound[i]);
  const due = wrong.reduce((product, piece) => product * foresee(account, piece).wrong, 1);
  return { ...account, chance: (account.chance * due) / account.paid };
};

/** The account that believes no piece yet, with a prior `factor` times as wide as the `unknowns` say. */
const startAccount = (unknowns, given, { chance, factor }) => {
  const open = unknowns.map(({ spread }, i) =>
    unknowns.map((_, j) => (i === j ? (factor * spread) ** 2 : 0)),
  );
  let state = { mean: unknowns.map(({ mean }) => mean), covariance: open };
  for (const piece of given) {
    const seen = foresee(
      state,
      piece.isOpinion ? { ...piece, variance: factor ** 2 * piece.variance } : piece,
    );
    chance *= Math.max(LEAST_DENSITY, seen.sound);
    state = learn(state, seen);
  }
  return { ...state, chance, open, prior: state.covariance, paid: 1, isSound: [] };
};

/**
 * Weighs `evidence`, oldest first, about independent `unknowns`, each `{ mean, spread }`. The likeliest account
 * `stands`, unless a rival that believes as many pieces believes an earlier one. The `given` pieces are part of the
 * prior, and are never held wrong. One that `isOpinion` is as likely as the rest of the prior to be too narrow.
 * @param {Evidence[]} evidence
 * @param {Evidence[]} given
 */
export const weighEvidence = (unknowns, evidence, given = []) => {
  const priors = [{ chance: 1 - WIDE.chance, factor: 1 }, WIDE];
  const starts = likeliest(priors.map((prior) => startAccount(unknowns, given, prior)));
  const followed = evidence.reduce(branchOn, starts);
  const accounts = likeliest(followed.map((account) => inHindsight(account, evidence)));
  const believing = (pieces) => accounts.filter(({ isSound }) => pieces.some((i) => isSound[i]));
  /** That any of these pieces is sound. */
  const chanceOf = (pieces) => sum(believing(pieces), ({ chance }) => chance);
  const rivals = evidence.flatMap((_, i) =>
    chanceOf([i]) > POSSIBLE ? accounts.find(({ isSound }) => isSound[i]) : [],
  );
  const countOf = ({ isSound }) => sum(isSound);
  const stands = rivals.find((rival) => countOf(rival) === countOf(accounts[0])) ?? accounts[0];
  const doubter = accounts.find((account) => !countOf(account));
  if (doubter && chanceOf(evidence.map((_, i) => i)) < SURE) rivals.push(doubter);
  return {
    /** @type {Account} */
    stands,
    chanceOf,
    /**
     * `loads · unknowns` as Σ chance·value / Σ chance over the accounts that believe any of these `pieces`, so that a
     * close call on one of them moves it little. A piece that stands alone is not drawn towards its rivals.
     */
    meanOf: (loads, pieces) =>
      pieces.length <= 1
        ? dot(loads, stands.mean)
        : sum(believing(pieces), ({ chance, mean }) => chance * dot(loads, mean)) / chanceOf(pieces),
    /** √(variance of `loads · unknowns` + (furthest rival / deviations)²), so that a range reaches every rival account. */
    spreadOf: (loads, deviations) => {
      const apart = rivals.map(({ mean }) => Math.abs(dot(loads, mean) - dot(loads, stands.mean)));
      return Math.sqrt(quadratic(stands.covariance, loads) + (Math.max(0, ...apart) / deviations) ** 2);
    },
  };
};
