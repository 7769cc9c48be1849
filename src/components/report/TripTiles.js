import { useFormat } from "../../hooks/useFormat.js";
import { fuelInBrief } from "../../services/wording/figures.js";
import { TileGrid } from "../TileGrid.js";
import { idleLabelOf } from "../trips/tripWords.js";

const fuelTile = (total, { styleCostL }, format) => ({
  icon: "gas-station",
  ...(fuelInBrief(total, format) ?? { figure: format.fuel(styleCostL), label: "Style cost (estimate)" }),
});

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
