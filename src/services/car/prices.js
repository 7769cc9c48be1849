import { bisector } from "d3-array";

/** No station is this far from the others. A slipped digit is, and so are most other currencies. */
const PRICE_AGREEMENT = 1.6;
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
 * The `prices` of a `Car`, and in `odd` the ids of the fill-ups whose price is too far from those around it.
 * `isInDoubt(fillUp)` leaves one out beforehand. The price typed for the vehicle has a vote, and stands in for none.
 */
export const readPrices = (fillUps, typedPerL, isInDoubt = () => false) => {
  const typed = typedPerL ? [typedPerL] : [];
  const paid = fillUps.filter((fillUp) => fillUp.cost > 0 && (fillUp.confirmed || !isInDoubt(fillUp)));
  const all = paid.map(({ cost, litres }) => cost / litres);
  const [prices, odd] = [[], []];
  paid.forEach(({ id, atMs, confirmed }, i) => {
    const from = Math.max(0, Math.min(i - (PRICES_HELD_AGAINST - 1) / 2, all.length - PRICES_HELD_AGAINST));
    const usual = middleOf([...all.slice(from, from + PRICES_HELD_AGAINST), ...typed]);
    if (confirmed || pricesAgree(all[i], usual)) prices.push({ atMs, perL: all[i] });
    else odd.push(id);
  });
  return { prices: prices.length ? prices : typed.map((perL) => ({ atMs: 0, perL })), odd };
};

const paidBy = bisector((price) => price.atMs).right;

/** The price at the last fill-up before a moment, else at the first after it. Null with no price. */
export const priceAt = ({ prices }, atMs) => prices[Math.max(0, paidBy(prices, atMs) - 1)]?.perL ?? null;
