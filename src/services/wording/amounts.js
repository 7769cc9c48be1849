/** "0.13 L (€0.24)", whatever its sign. */
export const fuelAndCost = ({ fuelL, cost }, format) => {
  const litres = format.fuel(Math.abs(fuelL));
  return cost === null ? litres : `${litres} (${format.money(Math.abs(cost))})`;
};

export const qualifierOf = ({ estimated }) => (estimated ? "an estimated" : "about");

/** "about 0.13 L (€0.24)", "an estimated 0.13 L", or "an estimated 14% of the fuel" while litres are held back. */
export const amountInWords = (amount, format) => {
  const qualifier = qualifierOf(amount);
  return amount.fuelL === null
    ? `${qualifier} ${format.percent(Math.abs(amount.share))} of the fuel`
    : `${qualifier} ${fuelAndCost(amount, format)}`;
};

/** A year's worth: "€38", or "21 L" with no price. */
export const roundWorth = ({ fuelL, cost }, { fuel, money }) =>
  cost === null ? `${Math.max(1, Math.round(fuel.convert(fuelL)))} ${fuel.unit}` : money.round(cost);

/** A year's distance: "15,000 km". */
export const roundDistance = (km, { distance, odometer }) =>
  odometer(Number(distance.convert(km).toPrecision(2)) / distance.convert(1));

export const capital = (words) => words[0].toUpperCase() + words.slice(1);

export const paragraph = (...sentences) => sentences.filter(Boolean).join(" ");
