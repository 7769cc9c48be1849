import { useFormat } from "../../hooks/useFormat.js";
import { TileGrid } from "../TileGrid.js";
import { idleLabelOf } from "../trips/tripWords.js";

const fuelTile = (trip, { fuel: { source } }, format) => {
  const icon = "gas-station";
  if (trip.fuelUsedL === null) {
    return { icon, figure: format.fuel(trip.styleCostL), label: "Style cost (estimate)" };
  }
  const share = format.percent(trip.fuelShare);
  const label = share === format.percent(1) ? "Fuel used" : `Fuel over ${share} of the way`;
  return {
    icon,
    figure: format.fuel(trip.fuelUsedL),
    label: source === "pressure" ? `${label} (estimate)` : label,
  };
};

export const TripTiles = ({ trip, report, knowsEngine }) => {
  const format = useFormat();
  const hillTile = report.elevation
    ? { icon: "image-filter-hdr", figure: format.height(trip.climbM), label: "Climbed" }
    : { icon: "speedometer", figure: format.speed(trip.maxSpeedKmh), label: "Top speed" };
  const tiles = [
    fuelTile(trip, report, format),
    { icon: "map-marker-distance", figure: format.distance(trip.distanceKm), label: "Distance" },
    { icon: "clock-outline", figure: format.duration(trip.durationS), label: "Duration" },
    hillTile,
    { icon: "traffic-light", tone: "warning", figure: String(trip.stopCount), label: "Stops" },
    {
      icon: "timer-sand",
      tone: "warning",
      figure: format.duration(trip.idleS),
      label: idleLabelOf(knowsEngine),
    },
  ];
  return <TileGrid tiles={tiles} />;
};
