import { useState } from "react";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { hasOtherWays, tripsInWords, wayInWords } from "../../services/wording/journey.js";
import { LegendItem, PartLegend } from "../charts/Legend.js";
import { ChartCard } from "../report/ChartCard.js";
import { PickedTrip } from "./PickedTrip.js";
import { TripDots } from "./TripDots.js";
import { WaySwatch } from "./WayMark.js";

const DotsLegend = ({ loaded }) => {
  const { trips, ways } = loaded;
  const format = useFormat();
  const marks = [
    ...(hasOtherWays(loaded) ? ways : []).map((way) => [
      wayInWords(way, loaded, format).title,
      { letter: way.letter },
    ]),
    trips.some(({ letter }) => !letter) && ["Another way", {}],
    trips.some(({ estimated }) => estimated) && ["Estimated", { letter: "A", hollow: true }],
  ];
  return (
    <PartLegend parts={[]}>
      <LegendItem label="Usual">
        <View style={{ width: 14, height: 1.5, backgroundColor: usePalette().secondary }} />
      </LegendItem>
      {marks.filter(Boolean).map(([label, mark]) => (
        <LegendItem key={label} label={label}>
          <WaySwatch {...mark} />
        </LegendItem>
      ))}
    </PartLegend>
  );
};

/** A journey's trips as dots, of which one is picked: `tripId` at first, or else the newest. */
export const JourneyTripsCard = ({ loaded, tripId }) => {
  const { trips, usual } = loaded;
  const [pickedId, setPickedId] = useState(tripId);
  const found = trips.findIndex(({ id }) => id === pickedId);
  const picked = found < 0 ? trips.length - 1 : found;
  const pick = (index) => setPickedId(trips[index].id);
  const stepBy = (step) => trips[picked + step] && (() => pick(picked + step));
  const takeaway = tripsInWords(loaded, useFormat());
  return (
    <ChartCard title="Trip by trip" takeaway={takeaway}>
      <TripDots {...{ trips, usual, picked }} onPick={pick} summary={`Each trip's fuel. ${takeaway}`} />
      <DotsLegend loaded={loaded} />
      <PickedTrip trip={trips[picked]} loaded={loaded} onEarlier={stepBy(-1)} onLater={stepBy(1)} />
    </ChartCard>
  );
};
