import { maxIndex } from "d3-array";
import { useState } from "react";
import { clamp } from "../../services/analysis/series.js";
import { TimelineChart } from "../charts/TimelineChart.js";
import { FoldCard } from "./FoldCard.js";
import { Sentence } from "./Sentence.js";
import { StretchChips } from "./StretchChips.js";
import { TimelineReadout } from "./TimelineReadout.js";

/** The cursor and its readout come with a finger on the chart, or with the fold. They start on the quoted peak. */
export const TimelineCard = ({
  finding: { title, text, detail, timeline },
  durationS,
  stretches,
  onStretch,
}) => {
  const { speedKmh, fuelRateLh } = timeline;
  const [chosen, setChosen] = useState(null);
  const chart = (open) => {
    const index =
      open || chosen !== null
        ? clamp(chosen ?? maxIndex(fuelRateLh ?? speedKmh), 0, speedKmh.length - 1)
        : null;
    return (
      <>
        <TimelineChart {...{ timeline, durationS, stretches, index, onStretch }} onScrub={setChosen} />
        {index === null ? null : <TimelineReadout timeline={timeline} index={index} onChange={setChosen} />}
      </>
    );
  };
  return (
    <FoldCard testID="timeline" title={title} takeaway={text} label="Moments of the trip" chart={chart}>
      <Sentence variant="secondary" text={`${detail} Drag along the chart to read any moment.`} />
      {stretches.length > 0 ? <StretchChips stretches={stretches} onStretch={onStretch} /> : null}
    </FoldCard>
  );
};
