import { wholePercent } from "../analysis/findings/amounts.js";
import { awaitsAnswer } from "../analysis/standing.js";
import { pricesAgree } from "../car/prices.js";
import { isSuspect } from "../car/verdicts.js";
import { ESTIMATE } from "../car/tanks.js";
import { paragraph } from "./amounts.js";
import { largeInWords } from "./sensor.js";

const LESSONS = {
  average: "Say what it usually uses, and every trip shows its fuel.",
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
export const knownInWords = ({ level, tripCount, tankCount, averageLPer100, margin, next }, format) => {
  const teachers = [
    averageLPer100 && `your ${format.consumption(averageLPer100)}`,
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
  otherApp: "Figures from another app's log",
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
export const correctionsInWords = ({ corrections, largeCorrection, tanks }, format) => {
  if (largeCorrection?.isAgreed === false || largeCorrection?.by === "average")
    return paragraph(
      largeInWords(largeCorrection, format).text,
      awaitsAnswer(largeCorrection) && "Which is right?",
    );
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

const VERDICTS = {
  tooShort: "Too little fuel or distance to correct anything.",
  tooLittleRecorded: "Too little has been recorded so far to correct the app's figures.",
  noOdometer: "With no odometer reading at each end, this tank corrects nothing.",
  waiting: "Its trips' reports are being brought up to date.",
  implausible: "It is far from the app's figure, so it waits for another tank to agree.",
  disputed: "Other tanks or your own figure disagree. This one stands until more tanks settle it.",
  disagrees: "It disagrees with the other tanks, so it corrects nothing.",
};
const DOUBTS = {
  twice: "It repeats the fill-up before, so it is left out. Delete it, or open it and save it as right.",
  odometer:
    "Its odometer reading does not fit the other fill-ups or the trips. Check the reading and the date.",
};
const ODD_PRICE = "Its price is far from the others, so it prices no trip. Check the amount and the total.";

const withoutTank = ({ fillUp: { full, follows }, isInTank }) => {
  if (isInTank) return "It counts towards the next tank.";
  if (!full) return "A partial fill-up counts towards the next full one, or in a long run of partial ones.";
  return follows === "missed"
    ? "One was missed before it, so a new tank starts here."
    : "A tank starts here.";
};

/**
 * What a row of the list has to say, each `{ text, isWarning }`. A tank that counts says nothing.
 * @param {import("../shapes/fillUp.js").FillUpRow} row
 */
export const notesOn = (row) => {
  const { fillUp, tank, doubt, hasOddPrice } = row;
  const isWarning = isSuspect(tank) && !fillUp.confirmed;
  const ofTank = tank ? VERDICTS[tank.verdict] : !doubt && withoutTank(row);
  return [
    { text: DOUBTS[doubt], isWarning: !fillUp.confirmed },
    { text: ofTank && paragraph(ofTank, isWarning && "Was a fill-up missed or mistyped?"), isWarning },
    { text: hasOddPrice && ODD_PRICE, isWarning: true },
  ].filter(({ text }) => text);
};

const QUESTIONS = {
  twice: () => "The fill-up before has the same amount. Is this one entered twice?",
  odometer: ({ fillUp, before }, { odometer, date }) =>
    paragraph(
      `${odometer(fillUp.odometerKm)} does not fit the other fill-ups or the recorded trips.`,
      before && `On ${date(before.atMs)} the odometer read ${odometer(before.odometerKm)}.`,
    ),
  tripMeter: ({ fillUp }, { odometer }) =>
    `${odometer(fillUp.odometerKm)} looks like the trip meter. The app needs the odometer's total.`,
  price: ({ fillUp }, { price }) =>
    `${price(fillUp.cost / fillUp.litres)} is far from the other prices. If you paid in another currency, leave the total empty.`,
  firstPrice: ({ fillUp }, { price }) =>
    `That comes to ${price(fillUp.cost / fillUp.litres)}. Enter the total that you paid, not the price on the sign.`,
  tank: ({ tank }, { fuel, odometer, consumption }) =>
    `${fuel(tank.litres)} over ${odometer(tank.km)} is ${consumption(tank.pumpLPer100)}, which is unusual for this car. Did you miss a fill-up?`,
};

/**
 * What to ask before the fill-up of this `row` is saved. `before` is the one with the last reading, and `doubts` are
 * the form's own.
 */
export const questionsAbout = (row, { before, doubts }, format) =>
  [...doubts, row.doubt, isSuspect(row.tank) && "tank", row.hasOddPrice && "price"]
    .filter(Boolean)
    .map((kind) => QUESTIONS[kind]({ ...row, before }, format));

/** Under the total as it is typed. `lastPerL` is the price that was paid before, if any. */
export const priceHint = (perL, lastPerL, format) => {
  if (!perL) return "It puts a price on your trips.";
  return !lastPerL || pricesAgree(perL, lastPerL)
    ? `That is ${format.price(perL)}.`
    : `That is ${format.price(perL)}, against ${format.price(lastPerL)} before. Check the amount and the total.`;
};

/** "41.3 L · €70.00 (€1.69/L) · 52,340 km". The price shows up a mistyped amount or total. */
export const fillUpInBrief = ({ litres, cost, odometerKm, sinceKm }, format) =>
  [
    format.fuel(litres),
    cost && `${format.money.exact(cost)} (${format.price(cost / litres)})`,
    odometerKm === null ? sinceKm && `after ${format.distance(sinceKm)}` : format.odometer(odometerKm),
  ]
    .filter(Boolean)
    .join(" · ");
