import { maxIndex } from "d3-array";
import { useState } from "react";
import { clamp } from "../../services/analysis/series.js";
import { TimelineChart } from "../charts/TimelineChart.js";
import { ChartCard } from "./ChartCard.js";
import { StretchChips } from "./StretchChips.js";
import { TimelineReadout } from "./TimelineReadout.js";

/** The cursor starts on the peak that the takeaway quotes. */
export const TimelineCard = ({ finding: { title, text, timeline }, durationS, stretches, onStretch }) => {
  const { speedKmh, fuelRateLh } = timeline;
  const [chosen, setChosen] = useState(null);
  const index = clamp(chosen ?? maxIndex(fuelRateLh ?? speedKmh), 0, speedKmh.length - 1);
  return (
    <ChartCard title={title} takeaway={text}>
      <TimelineReadout timeline={timeline} index={index} onChange={setChosen} />
      <TimelineChart {...{ timeline, durationS, stretches, index, onStretch }} onScrub={setChosen} />
      {stretches.length > 0 ? <StretchChips stretches={stretches} onStretch={onStretch} /> : null}
    </ChartCard>
  );
};
