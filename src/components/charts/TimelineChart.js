import { least, max } from "d3-array";
import { View } from "react-native";
import { HOURS_FROM_S } from "../../constants/timeline.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AreaSeries } from "./AreaSeries.js";
import { ChartFrame } from "./ChartFrame.js";
import { Cursor } from "./Cursor.js";
import { StretchBand, letterOf, tagPlaces } from "./StretchBand.js";

const MINUTES = { seconds: 60, label: "min" };
const HOURS = { seconds: 3600, label: "h" };
const PANEL_HEIGHT = { alone: 132, upper: 96, lower: 110 };

const panelOf = (name, quantity, metricValues, color) => ({
  name,
  quantity,
  color,
  peak: max(metricValues),
  values: metricValues.map((value) => (value === null ? null : quantity.convert(value))),
});

/**
 * Speed, and under it the fuel rate, on one time axis, with the `stretches` shaded. A finger on either panel gives
 * `onScrub` the `index` for the cursor of both, and a tap on a stretch gives it to `onStretch`.
 */
export const TimelineChart = ({ timeline, durationS, stretches, index, onScrub, onStretch }) => {
  const format = useFormat();
  const palette = usePalette();
  const { stepS, speedKmh, fuelRateLh } = timeline;
  const panels = [
    panelOf("Speed", format.speed, speedKmh, palette.accent),
    ...(fuelRateLh ? [panelOf("Fuel rate", format.fuelRate, fuelRateLh, palette.fuel)] : []),
  ];
  const time = durationS < HOURS_FROM_S ? MINUTES : HOURS;
  const step = stepS / time.seconds;
  const bands = stretches.map((stretch) => ({
    stretch,
    from: stretch.fromS / time.seconds,
    to: stretch.toS / time.seconds,
  }));
  const tap = (at, reach) => {
    const away = ({ from, to }) => Math.abs((from + to) / 2 - at);
    const inReach = (band) => away(band) <= Math.max(reach, (band.to - band.from) / 2);
    const band = least(bands.filter(inReach), away);
    if (band) onStretch(band.stretch);
    return Boolean(band);
  };

  return (
    <View>
      {panels.map(({ name, quantity, peak, values, color }, position) => {
        const isLast = position === panels.length - 1;
        return (
          <ChartFrame
            key={name}
            summary={`${name} over ${format.duration(durationS)}, up to ${quantity(peak)}.`}
            height={PANEL_HEIGHT[fuelRateLh ? (isLast ? "lower" : "upper") : "alone"]}
            x={{ domain: [0, (speedKmh.length - 1) * step], label: isLast ? time.label : undefined }}
            y={{ domain: [0, max(values) || 1], label: quantity.unit }}
            isBrief
            onScrub={onScrub && ((at) => onScrub(Math.round(at / step)))}
            onTap={tap}
          >
            {(scales) => (
              <>
                <AreaSeries values={values} step={step} color={color} {...scales} />
                {index != null ? (
                  <Cursor at={index * step} value={values[index]} color={color} {...scales} />
                ) : null}
                {bands.map(({ stretch, ...band }, at) => (
                  <StretchBand
                    key={stretch.number}
                    letter={position === 0 && letterOf(stretch)}
                    tagX={tagPlaces(bands, scales.x)[at]}
                    {...band}
                    {...scales}
                  />
                ))}
              </>
            )}
          </ChartFrame>
        );
      })}
    </View>
  );
};
