import { bisector } from "d3-array";

/** Few stations are this far from the others. Swapped digits are, and so are most other currencies. */
const PRICE_AGREEMENT = 1.35;
/** A price is held against so many, itself included, which a holiday abroad does not outvote. */
const PRICES_HELD_AGAINST = 9;

export const pricesAgree = (a, b) => Math.max(a / b, b / a) <= PRICE_AGREEMENT;

/** The median. Of two in the middle, the one that comes first. */
const middleOf = (prices) => {
  const sorted = [...prices].sort((a, b) => a - b);
  const middle = (prices.length - 1) / 2;
  return prices.find((price) => price === sorted[Math.floor(middle)] || price === sorted[Math.ceil(middle)]);
};

/**
 * The `prices` and `oddPrices` of a `Car`. A fill-up that `isInDoubt` neither prices nor votes, unless it is confirmed.
 * The price typed for the vehicle has a vote, and stands in where none was paid.
 */
export const readPrices = (fillUps, typedPerL, isInDoubt = () => false) => {
  const typed = typedPerL ? [typedPerL] : [];
  const paid = fillUps.filter(({ cost }) => cost > 0);
  const hasVote = (fillUp) => fillUp.confirmed || !isInDoubt(fillUp);
  const votes = paid.filter(hasVote).map(({ cost, litres }) => cost / litres);
  const [prices, oddPrices] = [[], []];
  let place = 0;
  for (const fillUp of paid) {
    const from = Math.max(
      0,
      Math.min(place - (PRICES_HELD_AGAINST - 1) / 2, votes.length - PRICES_HELD_AGAINST),
    );
    const perL = fillUp.cost / fillUp.litres;
    const usual = middleOf([...votes.slice(from, from + PRICES_HELD_AGAINST), ...typed]) ?? perL;
    if (!fillUp.confirmed && !pricesAgree(perL, usual)) oddPrices.push(fillUp.id);
    else if (hasVote(fillUp)) prices.push({ atMs: fillUp.atMs, perL });
    if (hasVote(fillUp)) place++;
  }
  return { prices: prices.length ? prices : typed.map((perL) => ({ atMs: 0, perL })), oddPrices };
};

const paidBy = bisector((price) => price.atMs).right;

/** The price at the last fill-up before a moment, else at the first after it. Null with no price. */
export const priceAt = ({ prices }, atMs) => prices[Math.max(0, paidBy(prices, atMs) - 1)]?.perL ?? null;
