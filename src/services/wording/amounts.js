/** "about 0.13 L (€0.24)", "an estimated 0.13 L", or "an estimated 14% of the fuel" while litres are held back. */
export const amountInWords = ({ fuelL, share, cost, estimated }, format) => {
  const qualifier = estimated ? "an estimated" : "about";
  if (fuelL === null) return `${qualifier} ${format.percent(Math.abs(share))} of the fuel`;
  const litres = `${qualifier} ${format.fuel(Math.abs(fuelL))}`;
  return cost === null ? litres : `${litres} (${format.money(Math.abs(cost))})`;
};

export const paragraph = (...sentences) => sentences.filter(Boolean).join(" ");
