import { bisector } from "d3-array";
import { factorBetween } from "../../utils/factorBetween.js";
import { remember } from "../../utils/remember.js";

/** Few stations are this far from the others. Swapped digits are, and so are most other currencies. */
const PRICE_AGREEMENT = 1.35;
/** A price is held against so many, itself included, which a holiday abroad does not outvote. */
const PRICES_HELD_AGAINST = 9;

export const pricesAgree = (a, b) => factorBetween(a, b) <= PRICE_AGREEMENT;

/** The median. Of two in the middle, the one that comes first. */
const middleOf = (prices) => {
  const sorted = [...prices].sort((a, b) => a - b);
  const middle = (prices.length - 1) / 2;
  return prices.find((price) => price === sorted[Math.floor(middle)] || price === sorted[Math.ceil(middle)]);
};

const perLitre = ({ cost, litres }) => cost / litres;
const paidBy = bisector(({ atMs }) => atMs).right;

/**
 * The prices of the fill-ups that were `paid`, oldest first, each judged when it is first asked for. One that
 * `isInDoubt` neither prices nor votes, unless it is confirmed. The price typed for the vehicle has a vote, and stands
 * in where none is believed.
 */
export const readPrices = (paid, typedPerL = null, isInDoubt = () => false) => {
  const hasVote = remember((fillUp) => fillUp.confirmed || !isInDoubt(fillUp));
  const isOdd = remember((i) => {
    const from = Math.max(0, Math.min(i - (PRICES_HELD_AGAINST - 1) / 2, paid.length - PRICES_HELD_AGAINST));
    const votes = paid
      .slice(from, from + PRICES_HELD_AGAINST)
      .filter(hasVote)
      .map(perLitre);
    if (typedPerL) votes.push(typedPerL);
    return !paid[i].confirmed && votes.length > 0 && !pricesAgree(perLitre(paid[i]), middleOf(votes));
  });
  const firstBelieved = (from, step) => {
    for (let i = from; paid[i]; i += step) if (hasVote(paid[i]) && !isOdd(i)) return perLitre(paid[i]);
    return null;
  };
  const priceAfter = remember(
    (count) => firstBelieved(count - 1, -1) ?? firstBelieved(count, 1) ?? typedPerL,
  );
  return {
    /** The price at the last fill-up before a moment, else at the first after it. Null with no price. */
    priceAt: (atMs) => priceAfter(paidBy(paid, atMs)),
    hasOddPrice: ({ id }) => paid.some((fillUp, i) => fillUp.id === id && isOdd(i)),
  };
};
