import { extent } from "d3-array";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AreaSeries } from "../charts/AreaSeries.js";
import { ChartFrame } from "../charts/ChartFrame.js";
import { FoldCard } from "./FoldCard.js";
import { Sentence } from "./Sentence.js";

/** The axis spans at least this, so that a flat road looks flat. */
const MIN_SPAN_M = 40;

const Profile = ({ elevation: { stepKm, heightM } }) => {
  const { distance, height } = useFormat();
  const palette = usePalette();
  const [lowM, highM] = extent(heightM);
  const spareM = Math.max(0, MIN_SPAN_M - (highM - lowM)) / 2;
  const lengthKm = stepKm * (heightM.length - 1);
  return (
    <ChartFrame
      summary={`Height over ${distance(lengthKm)}, from ${height(-lowM)} below the start to ${height(highM)} above it.`}
      height={108}
      isBrief
      x={{ domain: [0, distance.convert(lengthKm)], label: distance.unit }}
      y={{
        domain: [lowM - spareM, highM + spareM].map(height.convert),
        label: height.unit,
      }}
    >
      {(scales) => (
        <AreaSeries
          values={heightM.map((metres) => (metres === null ? null : height.convert(metres)))}
          step={distance.convert(stepKm)}
          color={palette.parts.climb}
          {...scales}
        />
      )}
    </ChartFrame>
  );
};

export const ElevationCard = ({ finding: { title, text, detail }, elevation }) => (
  <FoldCard title={title} takeaway={text} chart={() => <Profile elevation={elevation} />}>
    <Sentence variant="secondary" text={detail} />
  </FoldCard>
);
