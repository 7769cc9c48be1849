import { wholePercent } from "../analysis/findings/amounts.js";
import { pricesAgree } from "../car/pump.js";
import { ESTIMATE } from "../car/tanks.js";
import { paragraph } from "./amounts.js";

const LESSONS = {
  adapterOrFillUps:
    "Two full fill-ups with the trips between them recorded, or a trip with an adapter, would teach the app.",
  moreTrips: "A few more trips with the adapter would sharpen it.",
  fastRoads: "A trip on fast roads with the adapter would sharpen it.",
  town: "A trip in town with the adapter would sharpen it.",
  fillUps: "Two full fill-ups with the trips between them recorded would hold it to the pump.",
  moreFillUps: "Another recorded tank, filled to the top, would sharpen it.",
};

const KNOWN_TITLES = {
  class: "Fuel use not known yet",
  learning: "Learning its fuel use",
  known: "Fuel use well known",
};

/**
 * How well a car is known, and what would teach it more, as `{ title, text }`.
 * @param {import("../shapes/car.js").Known} known
 */
export const knownInWords = ({ level, tripCount, tankCount, margin, next }, format) => {
  const teachers = [
    tripCount && format.count(tripCount, "adapter trip"),
    tankCount && format.count(tankCount, "tank"),
  ];
  const standing = `From ${teachers.filter(Boolean).join(" and ")}, a phone-only trip's fuel is within about ${format.percent(margin)}.`;
  return { title: KNOWN_TITLES[level], text: paragraph(level !== "class" && standing, LESSONS[next]) };
};

const FIGURES_FROM = {
  engine: "The engine's own figures",
  airflow: "Figures from the air flow",
  pressure: "Figures from the air pressure",
  [ESTIMATE]: "Estimates",
};

const correctionInWords = (figures, share, format) => {
  const size = format.percent(Math.abs(share));
  if (share === 0) return `${figures} already match the pump.`;
  return share > 0
    ? `${figures} are raised by ${size} to match the pump.`
    : `${figures} are lowered by ${size} to match the pump.`;
};

/** What the fill-ups do to the car's figures. Their sources are told apart only where they are corrected apart. */
export const correctionsInWords = ({ corrections, tanks }, format) => {
  const shares = Object.entries(corrections).map(([source, factor]) => [source, wholePercent(factor - 1)]);
  if (shares.length > 1 && shares.every(([, share]) => share === shares[0][1]))
    return correctionInWords("The app's figures", shares[0][1], format);
  if (shares.length)
    return paragraph(
      ...shares.map(([source, share]) => correctionInWords(FIGURES_FROM[source], share, format)),
    );
  return tanks.length
    ? "No tank corrects the app's figures yet. Each one below says why."
    : "Record your trips and fill the tank to the top. From the second full fill-up on, the pump corrects the app's figures.";
};

const CHECK_ENTRIES = "Was a fill-up missed or mistyped?";
const UNUSED = {
  tooShort: "Too little fuel or distance to correct anything.",
  tooLittleRecorded: "Too little of this tank was recorded to correct anything.",
  odometer:
    "More was recorded than the odometer shows, so it corrects nothing. Check the readings and dates.",
  implausible: `Too far from the app's figure, so it corrects nothing. ${CHECK_ENTRIES}`,
  disagrees: `It disagrees with the other tanks, so it corrects nothing. ${CHECK_ENTRIES}`,
};

/**
 * Why a fill-up corrects nothing, or null if it ends a tank that does.
 * @param {{ fillUp: import("../shapes/fillUp.js").FillUp, tank: import("../shapes/car.js").Tank | null }} row
 */
export const whyNoCorrection = ({ fillUp, tank }) => {
  if (tank) return UNUSED[tank.unused] ?? null;
  return fillUp.full
    ? "The first full fill-up starts the first tank."
    : "A partial fill-up counts towards the next full one.";
};

export const ODD_PRICE =
  "Its price is far from the others, so it prices no trip. Check the amount and the total.";

/** Under the total as it is typed. `lastPerL` is the price that was paid before, if any. */
export const priceHint = (perL, lastPerL, format) => {
  if (!perL) return "It puts a price on your trips.";
  return !lastPerL || pricesAgree(perL, lastPerL)
    ? `That is ${format.price(perL)}.`
    : `That is ${format.price(perL)}, against ${format.price(lastPerL)} before. Check the amount and the total.`;
};

/** "41.3 L · €70.00 (€1.69/L) · 52,340 km". The price shows up a mistyped amount or total. */
export const fillUpInBrief = ({ litres, cost, odometerKm }, format) =>
  [
    format.fuel(litres),
    cost && `${format.money.exact(cost)} (${format.price(cost / litres)})`,
    format.odometer(odometerKm),
  ]
    .filter(Boolean)
    .join(" · ");
