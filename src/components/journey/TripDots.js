import { extent, leastIndex, min, pairs } from "d3-array";
import { scaleLinear } from "d3-scale";
import { Line, Rect } from "react-native-svg";
import { tintOf } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartFrame } from "../charts/ChartFrame.js";
import { ChartText } from "../charts/ChartText.js";
import { dayInWords } from "../trips/tripWords.js";
import { WayMark } from "./WayMark.js";

const HEIGHT = 190;
/** The axis always reaches this share above and below the usual, so that a small scatter looks small. */
const LEAST_REACH = 0.15;
/** Room between the outermost dot and the end of the axis, as a share of the usual. */
const CLEARANCE = 0.03;
const DOT_WIDTH = { least: 6, most: 10 };
const WIDEST_BAND = 28;

/** Fuel where litres are shown, else a percentage of the usual. Never money, which would follow the price. */
const axisOf = (usual, { fuel }) =>
  usual.fuelL === null
    ? { label: "Fuel, % of usual", valueOf: (share) => 100 * share }
    : { label: `Fuel, ${fuel.unit}`, valueOf: (share) => fuel.convert(share * usual.fuelL) };

/** This share of the width is dealt out evenly, so that each dot can be picked however the trips crowd. The rest goes by time. */
const EVEN_SHARE = 0.5;

/** Where each trip lies, from 0 for the first to its own index for the last. */
const placesOf = (trips) => {
  const byTime = scaleLinear([trips[0].startedAt, trips.at(-1).startedAt], [0, trips.length - 1]);
  return trips.map(({ startedAt }, index) => EVEN_SHARE * index + (1 - EVEN_SHARE) * byTime(startedAt));
};

/** A dot a trip, over time, around a line for the `usual`. */
export const TripDots = ({ trips, usual, picked, onPick, summary }) => {
  const palette = usePalette();
  const format = useFormat();
  const { label, valueOf } = axisOf(usual, format);
  const last = trips.length - 1;
  const places = placesOf(trips);
  const [low, high] = extent([1 - LEAST_REACH, 1 + LEAST_REACH, ...trips.map(({ share }) => share)]);
  return (
    <ChartFrame
      summary={summary}
      height={HEIGHT}
      x={{ domain: [-0.5, last + 0.5], ticks: [], label: "Oldest to newest" }}
      y={{ domain: [Math.max(0, low - CLEARANCE), high + CLEARANCE].map(valueOf), label }}
      onScrub={(at) => onPick(leastIndex(places, (place) => Math.abs(place - at)))}
    >
      {({ x, y }) => {
        const [[left, right], [bottom, top]] = [x.range(), y.range()];
        const slot = min(pairs(places, (from, to) => x(to) - x(from))) ?? WIDEST_BAND;
        const dot = Math.min(DOT_WIDTH.most, Math.max(DOT_WIDTH.least, slot));
        const band = Math.min(WIDEST_BAND, Math.max(slot, dot + 4));
        const usualY = y(valueOf(1));
        return (
          <>
            <Rect
              x={x(places[picked]) - band / 2}
              y={top - 4}
              width={band}
              height={bottom - top + 8}
              rx={6}
              fill={tintOf(palette.text)}
            />
            <Line
              x1={left}
              x2={right}
              y1={usualY}
              y2={usualY}
              stroke={palette.secondary}
              strokeWidth={1.25}
            />
            {trips.map(({ id, letter, estimated, share }, index) => (
              <WayMark
                key={id}
                letter={letter}
                hollow={estimated}
                x={x(places[index])}
                y={y(valueOf(share))}
                size={dot}
              />
            ))}
            <ChartText x={left} y={bottom + 20}>
              {dayInWords(trips[0], format)}
            </ChartText>
            <ChartText x={right} y={bottom + 20} textAnchor="end">
              {dayInWords(trips[last], format)}
            </ChartText>
          </>
        );
      }}
    </ChartFrame>
  );
};
