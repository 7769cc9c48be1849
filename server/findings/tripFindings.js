import { WHOLE_FUEL_SHARE } from "../../src/services/analysis/wording/notes.js";
import { finding } from "./finding.js";

export const fuelUsed = ({ totals, added }, recent) => {
  const values = {
    fuel: totals.fuelUsedL,
    consumption: totals.lPer100,
    usualConsumption: recent?.average,
    earlierTrips: recent?.tripCount,
  };
  const partial = totals.fuelShare < WHOLE_FUEL_SHARE;
  const measured = [
    partial ? "The part of the trip with fuel readings used {fuel}." : "The trip used {fuel}.",
    totals.lPer100 > 0 && "That is {consumption}.",
    recent?.metric === "lPer100" && "Your average over {earlierTrips} is {usualConsumption}.",
  ];
  return finding(
    "This trip",
    [
      ...(totals.fuelUsedL === null ? ["No fuel was measured on this trip."] : measured),
      added.modelled &&
        "The amounts below are estimates for the whole trip, from your speed, the hills and the size of the car.",
      totals.gapS > 0 && "This report leaves out {time} that was not recorded.",
    ],
    { ...values, time: totals.gapS },
  );
};

export const drivingScore = ({ totals, deductions, breakdown }, recent) =>
  finding(
    "Driving Score",
    [
      "You scored {score}.",
      recent?.metric === "drivingScore" && "Your average over {earlierTrips} is {usualScore}.",
      totals.harshCount > 0 && "Hard acceleration or braking cost points: {harshEvents}.",
      deductions.idle > 0 &&
        `${breakdown.some(({ part }) => part === "idle") ? "Idling" : "Standing still"} for {time} cost points.`,
      deductions.uneven > 0 && "Uneven speed on faster roads cost points.",
    ],
    {
      score: totals.drivingScore,
      usualScore: recent?.average,
      earlierTrips: recent?.tripCount,
      harshEvents: totals.harshCount,
      time: totals.idleS,
    },
  );
