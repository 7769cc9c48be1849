// What a plan says. Its figures are rounded together, so that a reader's own sums come out.
import { secondsInMinute } from "date-fns/constants";
import { textOf } from "../../utils/typedNumber.js";
import { SECONDS_PER_HOUR } from "../analysis/motion.js";
import { clamp } from "../analysis/series.js";
import { paragraph } from "./amounts.js";

/** Fuel is shown to two digits of the saving, or of this share of the fuel if the saving is smaller. */
const FINEST_SHARE = 0.05;
const MOST_DECIMALS = { L: 2, gal: 3 };
/** A shorter delay is given in seconds, and its rounded figures are too coarse to price an hour by. */
const MINUTES_FROM_S = 2 * secondsInMinute;
/** In the driver's unit. */
const TANK_STEP = 10;
/** A range that reaches this many times as far to one side of 0 puts about four chances in five there. */
const LOPSIDED = 3;

/**
 * Two values in whole `step`s, whose `gap` is their true difference rounded. Rounding each alone could put the gap
 * a whole step out. This way neither value is more than three quarters of one out.
 */
const roundTogether = ([first, second], step) => {
  const gap = Math.round((second - first) / step);
  const lower = Math.round(((first + second) / step - gap) / 2);
  return { each: [lower * step, (lower + gap) * step], gap: gap * step };
};

/** In the driver's unit of fuel. */
const fuelFigures = ({ speeds, savedRangeL }, { fuel }) => {
  const [slower, faster] = speeds.map(({ fuelL }) => fuel.convert(fuelL));
  const size = Math.max(Math.abs(faster - slower), FINEST_SHARE * faster);
  const decimals = clamp(1 - Math.floor(Math.log10(size)), 0, MOST_DECIMALS[fuel.unit]);
  const step = 10 ** -decimals;
  const number = (amount) => Math.abs(amount).toFixed(decimals);
  return {
    ...roundTogether([slower, faster], step),
    range: savedRangeL.map((litres) => Math.round(fuel.convert(litres) / step) * step),
    number,
    text: (amount) => `${number(amount)} ${fuel.unit}`,
  };
};

/** The price of the fuel as it is shown. */
const costFigures = ({ pricePerL }, fuels, { fuel, money }) => {
  if (pricePerL === null) return null;
  const costs = fuels.each.map((amount) => (amount * pricePerL) / fuel.convert(1));
  return {
    ...roundTogether(costs, 10 ** -money.currency.decimals),
    text: (amount) => money.exact(Math.abs(amount)),
  };
};

const timeFigures = ({ speeds: [slower, faster] }, { duration }) => {
  const step = slower.seconds - faster.seconds < MINUTES_FROM_S ? 1 : secondsInMinute;
  const text = (signed) => {
    const [seconds, odd] = [Math.abs(signed), Math.abs(signed) % secondsInMinute];
    return odd && seconds > odd ? `${duration(seconds - odd)} ${duration(odd)}` : duration(seconds);
  };
  return { ...roundTogether([slower.seconds, faster.seconds], step), text };
};

const tankFigures = ({ speeds }, { distance, odometer }) => {
  if (speeds[0].tankKm === null) return null;
  const stepKm = TANK_STEP / distance.convert(1);
  return { each: speeds.map(({ tankKm }) => Math.round(tankKm / stepKm) * stepKm), text: odometer };
};

/** What the slower speed `does` to the fuel, and the `range` of that. Only a range that leaves out 0 is sure. */
const verdictOf = ({ range: [low, high], gap, number, text }, costs) => {
  const amount = paragraph(text(gap), costs && `(${costs.text(costs.gap)})`);
  const does = gap > 0 ? `saves about ${amount}` : `uses about ${amount} more`;
  const span = (from, to) => (from === to ? text(to) : `${number(from)} to ${text(to)}`);
  if (low > 0) return { does, range: `the saving is likely ${span(low, high)}` };
  if (high < 0) return { does, range: `it is likely ${span(high, low)} more` };
  const ends = [high && `save up to ${text(high)}`, low && `use up to ${text(low)} more`].filter(Boolean);
  const isProbable = gap !== 0 && Math.max(high, -low) >= LOPSIDED * Math.min(high, -low);
  return {
    does: isProbable ? `probably ${does}` : "makes no clear difference to the fuel",
    range: ends.length ? `it could ${ends.join(", or ")}` : "the gap is too small to show",
  };
};

/** An average alone does not tell a thirsty car from one that is driven in town. */
export const RECORD_TRIPS = "Record a few trips to sharpen this. They show what driving your average is for.";

/** A distance as the text of its field, without the unit. */
export const distanceText = (km, { distance }) => textOf(distance.convert(km), 2);

/**
 * The plan's one `sentence`, and its `basis`. The detail is `rows` of a `label` and a figure for `each` of the
 * `speeds`, and a `note`. A row that lacks its price or tank size is left out.
 * @param {import("../shapes/plan.js").Plan} plan
 */
export const wordPlan = (plan, format) => {
  const { speed, distance, money } = format;
  const fuels = fuelFigures(plan, format);
  const [costs, times] = [costFigures(plan, fuels, format), timeFigures(plan, format)];
  const [slower, faster] = plan.speeds.map(({ kmh }) => kmh);
  const { does, range } = verdictOf(fuels, costs);
  const question = `${speed.number(slower)} instead of ${speed.number(faster)} over ${distanceText(plan.km, format)} ${distance.unit}`;
  const isMeasured = plan.speeds.every((each) => each.isMeasured);
  const rows = { Fuel: fuels, Cost: costs, Time: times, "A full tank": tankFigures(plan, format) };
  return {
    sentence: `${question} ${does}, and takes ${times.text(times.gap)} longer.`,
    basis: `${isMeasured ? "Measured" : "An estimate"}: ${range}.`,
    speeds: plan.speeds.map((each) => ({
      title: speed(each.kmh),
      source: each.isMeasured ? "measured" : "estimated",
    })),
    rows: Object.entries(rows)
      .filter(([, figures]) => figures)
      .map(([label, { each, text }]) => ({ label, each: each.map((value) => text(value)) })),
    note: paragraph(
      "This is for a level road with no stops or wind.",
      !rows["A full tank"] && "To see how far a tank goes, add its size to the vehicle.",
      costs && `Fuel is priced at ${format.price(plan.pricePerL)}.`,
      costs &&
        fuels.range[0] > 0 &&
        -times.gap >= MINUTES_FROM_S &&
        `Each hour that you save at ${speed(faster)} costs about ${money.round((costs.gap * SECONDS_PER_HOUR) / -times.gap)}.`,
    ),
  };
};

/** "9.0 km at about 119 km/h". */
export const fastPartInWords = ({ km, kmh }, format) =>
  `${format.distance(km)} at about ${format.speed(kmh)}`;
