import { max, maxIndex } from "d3-array";
import { useState } from "react";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AreaSeries } from "../charts/AreaSeries.js";
import { ChartFrame } from "../charts/ChartFrame.js";
import { Cursor } from "../charts/Cursor.js";
import { ChartCard } from "./ChartCard.js";
import { TimelineReadout } from "./TimelineReadout.js";

const MINUTES = { seconds: 60, label: "Minutes into the trip" };
const HOURS = { seconds: 3600, label: "Hours into the trip" };
const HOURS_FROM_S = 3 * HOURS.seconds;
const PANEL_HEIGHT = { alone: 200, upper: 140, lower: 164 };

const panelOf = (name, quantity, metricValues, color) => ({
  name,
  quantity,
  color,
  values: metricValues.map((value) => (value === null ? null : quantity.convert(value))),
});

/** Speed, and under it the fuel rate, on one time axis. A finger on either moves the cursor of both. */
export const TimelineCard = ({ trip, timeline, takeaway }) => {
  const format = useFormat();
  const palette = usePalette();
  const { stepS, speedKmh, fuelRateLh } = timeline;
  const [chosen, setChosen] = useState(null);
  const lastIndex = speedKmh.length - 1;
  const index = Math.max(0, Math.min(lastIndex, chosen ?? maxIndex(fuelRateLh ?? speedKmh)));

  const panels = [
    panelOf("Speed", format.speed, speedKmh, palette.accent),
    ...(fuelRateLh ? [panelOf("Fuel", format.fuelRate, fuelRateLh, palette.fuel)] : []),
  ];
  const time = trip.durationS < HOURS_FROM_S ? MINUTES : HOURS;
  const step = stepS / time.seconds;
  const summaries = {
    Speed: `Speed over ${format.duration(trip.durationS)}, up to ${format.speed(trip.maxSpeedKmh)}.`,
    Fuel: `Fuel rate over the same time, up to ${format.fuelRate(max(fuelRateLh ?? []))}.`,
  };

  return (
    <ChartCard title={fuelRateLh ? "Speed and fuel" : "Speed"} takeaway={takeaway}>
      <TimelineReadout timeline={timeline} index={index} onChange={setChosen} />
      <View>
        {panels.map(({ name, quantity, values, color }, position) => {
          const isLast = position === panels.length - 1;
          return (
            <ChartFrame
              key={name}
              summary={summaries[name]}
              height={PANEL_HEIGHT[fuelRateLh ? (isLast ? "lower" : "upper") : "alone"]}
              x={{ domain: [0, lastIndex * step], label: isLast ? time.label : undefined }}
              y={{ domain: [0, max(values) || 1], label: `${name}, ${quantity.unit}` }}
              onScrub={(at) => setChosen(Math.round(at / step))}
            >
              {(scales) => (
                <>
                  <AreaSeries values={values} step={step} color={color} {...scales} />
                  <Cursor at={index * step} value={values[index]} color={color} {...scales} />
                </>
              )}
            </ChartFrame>
          );
        })}
      </View>
    </ChartCard>
  );
};
