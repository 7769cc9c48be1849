import { useFormat } from "../../hooks/useFormat.js";
import { fuelInBrief, styleCostInBrief } from "../../services/wording/figures.js";
import { TileGrid } from "../TileGrid.js";
import { idleLabelOf } from "../trips/tripWords.js";

const LEADING_TILES = 2;

const consumptionTile = ({ lPer100, measuredShare, estimated }, { consumption }) => ({
  icon: "gauge",
  figure: consumption.number(lPer100),
  label: [consumption.unit, measuredShare < 1 && "where measured", estimated && "(estimate)"]
    .filter(Boolean)
    .join(" "),
  spoken: `${estimated ? "Consumption (estimate)" : "Consumption"}: ${consumption(lPer100)}`,
});

/** What the hero leaves out, the most telling first. */
const leadingTiles = ({ trip, total, score, hasFuelRing }, format) => {
  const fuel = !hasFuelRing && fuelInBrief(total, format);
  const isMeasured = total.fuelL !== null && total.measuredShare !== null;
  return [
    fuel && { icon: "gas-station", ...fuel },
    total.cost !== null && {
      icon: "cash",
      figure: format.money(total.cost),
      label: total.isCostEstimated ? "Cost (estimate)" : "Cost",
    },
    isMeasured && total.lPer100 !== null && consumptionTile(total, format),
    hasFuelRing && { icon: "steering", figure: String(trip.drivingScore), label: "Driving Score" },
    !isMeasured && { icon: "sine-wave", tone: "warning", ...styleCostInBrief(score.styleCostL, format) },
    { icon: "speedometer", figure: format.speed(trip.maxSpeedKmh), label: "Top speed" },
  ]
    .filter(Boolean)
    .slice(0, LEADING_TILES);
};

export const TripTiles = (props) => {
  const { trip, score } = props;
  const format = useFormat();
  const tiles = [
    ...leadingTiles(props, format),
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
