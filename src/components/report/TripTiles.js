import { useFormat } from "../../hooks/useFormat.js";
import { TileGrid } from "../TileGrid.js";
import { idleLabelOf } from "../trips/tripWords.js";

const fuelTile = ({ fuelL, measuredShare, estimated }, { styleCostL }, format) => {
  const icon = "gas-station";
  if (fuelL === null) return { icon, figure: format.fuel(styleCostL), label: "Style cost (estimate)" };
  if (measuredShare === null)
    return { icon, figure: `about ${format.fuel(fuelL)}`, label: "Fuel (estimate)" };
  const label = measuredShare === 1 ? "Fuel used" : `Fuel over ${format.percent(measuredShare)} of the way`;
  return { icon, figure: format.fuel(fuelL), label: estimated ? `${label} (estimate)` : label };
};

/** The cost takes the place of a figure that a chart's sentence also gives. */
const costTile = ({ cost, isCostEstimated }, trip, format) => {
  if (cost !== null)
    return { icon: "cash", figure: format.money(cost), label: isCostEstimated ? "Cost (estimate)" : "Cost" };
  return trip.climbM === null
    ? { icon: "speedometer", figure: format.speed(trip.maxSpeedKmh), label: "Top speed" }
    : { icon: "image-filter-hdr", figure: format.height(trip.climbM), label: "Climbed" };
};

export const TripTiles = ({ trip, total, score }) => {
  const format = useFormat();
  const tiles = [
    fuelTile(total, score, format),
    costTile(total, trip, format),
    { icon: "map-marker-distance", figure: format.distance(trip.distanceKm), label: "Distance" },
    { icon: "clock-outline", figure: format.duration(trip.durationS), label: "Duration" },
    { icon: "traffic-light", tone: "warning", figure: String(trip.stopCount), label: "Stops" },
    {
      icon: "timer-sand",
      tone: "warning",
      figure: format.duration(trip.idleS),
      label: idleLabelOf(score.knowsEngine),
    },
  ];
  return <TileGrid tiles={tiles} />;
};
