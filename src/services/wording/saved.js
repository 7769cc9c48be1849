// What Progress says of the time since the first weeks.
import { sort } from "d3-array";
import { noonOf } from "../../utils/calendar.js";
import { WEEKS } from "../analysis/saved/limits.js";
import { capital, paragraph, qualifierOf } from "./amounts.js";

const MOSTLY = {
  saved: {
    speed: "from easing off on fast roads",
    uneven: "from a steadier speed",
    waiting: "from switching off in long waits",
  },
  grown: {
    speed: "from higher speed on fast roads",
    uneven: "from more uneven speed",
    waiting: "from long waits with the engine on",
  },
};

/** "€23.40", "13.0 L" with no price, or "6%" while litres are held back, whatever its sign. */
const sizeOf = ({ fuelL, cost, share }, format, money = format.money) => {
  if (fuelL === null) return format.percent(Math.abs(share));
  return cost === null ? format.fuel(Math.abs(fuelL)) : money(Math.abs(cost));
};

const worthOf = (amount, format) => `${sizeOf(amount, format)}${amount.fuelL === null ? " of the fuel" : ""}`;

const UNCLEAR = {
  title: "No clear change",
  text: "Any change in your own driving since your first weeks is too small to tell from traffic and chance.",
};

const changeInWords = ({ verdict, amount, cause, fromDay }, format) => {
  const [outcome, way] = verdict === "saved" ? ["saved", "less"] : ["extra", "more"];
  const claim =
    fromDay === null
      ? `Your own driving has cost ${way} since your first weeks`
      : `Since ${format.date(noonOf(fromDay))} your own driving has cost ${way} than in your first weeks`;
  const size = sizeOf(amount, format, format.money.round);
  return {
    title: `${capital(qualifierOf(amount))} ${size} ${amount.fuelL === null ? `${way} fuel` : outcome}`,
    text: cause ? `${claim}, mostly ${MOSTLY[verdict][cause]}.` : `${claim}.`,
  };
};

const rangeInWords = ({ range: [low, high] }, format) => {
  if (low.share < 0 && high.share > 0)
    return `anything from ${worthOf(low, format)} extra to ${worthOf(high, format)} saved`;
  const [least, most] = sort([low, high], ({ share }) => Math.abs(share));
  return `${sizeOf(least, format)} to ${worthOf(most, format)} ${high.share > 0 ? "saved" : "extra"}`;
};

const shareInWords = ({ verdict, amount: { fuelL, share } }, { fuel, percent }) =>
  verdict !== "unclear" &&
  fuelL !== null &&
  `The best figure is ${fuel(Math.abs(fuelL))}, or ${percent(Math.abs(share))} of what they would have burnt.`;

/** The card's `title` with its one figure, its one sentence of `text`, and the paragraphs of `detail` behind a tap. */
export const savedInWords = (saved, format) => ({
  ...(saved.verdict === "unclear" ? UNCLEAR : changeInWords(saved, format)),
  detail: [
    paragraph(
      `Over ${format.count(saved.tripCount, "trip")} and ${format.odometer(saved.km)}, the likely range is ${rangeInWords(saved, format)}.`,
      shareInWords(saved, format),
    ),
    `They are held against ${format.count(saved.firstTripCount, "trip")} from your first ${WEEKS.first} weeks on the same roads, or on roads like them. Only your own part counts: uneven speed, high speed and long waits with the engine on.`,
    "Another road, the cold, the price and a change to the car save nothing here. Traffic sways your own part too, so a change is named only when it is beyond what traffic and chance could do.",
  ],
});
