import { paragraph } from "./amounts.js";
import { doubtInWords } from "./sensor.js";

const whereMissing = ({ atStart, atEnd }) => {
  if (atStart && atEnd) return "The start and the end of this trip were not recorded.";
  if (atStart) return "The start of this trip was not recorded.";
  return atEnd ? "The end of this trip was not recorded." : null;
};

const coveredInWords = ({ mixed, measuredShare }, format) => {
  if (measuredShare === 1)
    return "The adapter was lost for part of the way, and that part's fuel is not counted.";
  const share = format.percent(measuredShare);
  return mixed
    ? `The adapter was lost on the way, so the measured fuel covers ${share} of the distance.`
    : `The car gave no fuel data for part of the way, so the measured fuel covers ${share} of the distance.`;
};

const READINGS = {
  engine: "fuel rate",
  airflow: "air flow",
  pressure: "intake pressure",
  otherApp: "logged fuel rate",
};

const DISBELIEVED = {
  stuck: (reading) => `The car's ${reading} reading did not follow the driving, so it was not used.`,
  tooLow: (reading) => `The car's ${reading} reading was too low for this driving, so it was not used.`,
  tooHigh: (reading) => `The car's ${reading} reading was too high for this driving, so it was not used.`,
  atOdds: (reading) => `The car's ${reading} reading was at odds with its other sensors, so it was not used.`,
};

const WHY_NO_FUEL = {
  phone: "The phone cannot measure fuel, so amounts are estimates.",
  adapterLost: "The adapter was lost before it could measure any fuel, so amounts are estimates.",
  rejected: "None of the car's fuel readings could be believed, so amounts are estimates.",
  noSource: "This car gave the adapter no fuel data, so amounts are estimates.",
  needsLambda:
    "This diesel reports the air that it takes in but not how much of it is burnt, so amounts are estimates.",
  needsDisplacement:
    "This car's fuel can be worked out only from its engine size, which you can add under Vehicles. Until then, amounts are estimates.",
};

const estimateInWords = ({ why, rangeL }, format) => {
  if (rangeL)
    return `This trip most likely took between ${format.fuel(rangeL[0])} and ${format.fuel(rangeL[1])}.`;
  return why === "phone" && "A trip's fuel and cost appear once you have said what the car usually uses.";
};

const correctedInWords = ({ by, share, estimated }, format) => {
  const size = format.percent(Math.abs(share));
  if (by === "average")
    return share > 0
      ? `Corrected by your own average, to ${size} more fuel than the car reported.`
      : `Corrected by your own average, to ${size} less fuel than the car reported.`;
  if (share === 0) return "Checked against your fill-ups, which agree with these figures.";
  if (estimated)
    return share > 0
      ? `Corrected by your fill-ups, to ${size} more fuel than first estimated.`
      : `Corrected by your fill-ups, to ${size} less fuel than first estimated.`;
  return share > 0
    ? `Corrected by your fill-ups, to ${size} more fuel than the car reported.`
    : `Corrected by your fill-ups, to ${size} less fuel than the car reported.`;
};

export const LIMITS = {
  sensorInDoubt: (finding, format) => ({
    title: "A sensor is in doubt",
    text: doubtInWords(finding, format),
    caveat: "Its figures stand until you say which is right.",
  }),
  cutShort: () => ({
    title: "This trip was cut short",
    text: "The figures end where recording broke off, before the car was seen to park.",
  }),
  gaps: (finding, format) => ({
    title: `${format.duration(finding.gapS)} not recorded`,
    text: paragraph(
      whereMissing(finding),
      finding.km === null
        ? "It is left out of the distance, the phases and the score."
        : `The distance counts ${format.distance(finding.km)} for it. The phases and the score leave it out.`,
    ),
    caveat: "If it was not a tunnel or a garage, the phone's battery saving may have paused recording.",
  }),
  interrupted: ({ km }, format) => ({
    title: "Recording was interrupted",
    text: `The phone moved ${format.distance(km)} meanwhile. That is not counted, since it may have been a walk.`,
  }),
  carried: ({ km, seconds }, format) => ({
    title: "A ferry or a tow is left out",
    text: `The car moved ${format.distance(km)} in ${format.duration(seconds)} without its engine driving it. That is not counted as driving.`,
  }),
  coverage: (finding, format) => ({
    title: "Fuel for part of the way",
    text: coveredInWords(finding, format),
  }),
  rejected: ({ source, why, partly, usedInstead }) => ({
    title: "A sensor was not believed",
    text: paragraph(
      partly
        ? `The car's ${READINGS[source]} reading was stuck for part of the way, and was not used there.`
        : DISBELIEVED[why](READINGS[source]),
      usedInstead && usedInstead !== source && `The fuel comes from its ${READINGS[usedInstead]} instead.`,
    ),
    caveat: "If this keeps happening, check the vehicle's fuel type and size, then the sensor.",
  }),
  looksDiesel: () => ({
    title: "This engine behaves like a diesel",
    text: "It takes in far more air than it burns, so this trip treats it as one.",
    caveat: "Check its fuel type under Vehicles.",
  }),
  noFuel: (finding, format) => ({
    title: "Fuel was not measured",
    text: paragraph(WHY_NO_FUEL[finding.why], estimateInWords(finding, format)),
  }),
  fromPressure: () => ({
    title: "Fuel is estimated",
    text: "The fuel is estimated from the engine's size, speed and air pressure. That is good for comparing trips, but may differ from the pump.",
  }),
  fromOtherApp: () => ({
    title: "Fuel is another app's figure",
    text: "The fuel is the other app's own sum, not a reading from the car. It is only as good as that app's settings.",
  }),
  blend: ({ share }, format) => ({
    title: "Ethanol blend",
    text: `The car reported ${format.percent(share)} ethanol in its fuel, and the figures are for that blend.`,
  }),
  fromAverage: ({ averageLPer100 }, format) => ({
    title: "Your own average",
    text: `Estimated from this trip's driving and your usual ${format.consumption(averageLPer100)}.`,
  }),
  corrected: (finding, format) => ({
    title: finding.by === "average" ? "Your own average" : "Your fill-ups",
    text: correctedInWords(finding, format),
  }),
  settling: () => ({
    title: "Figures may still shift",
    text: "Figures may still shift while this car's other trips are read.",
  }),
};
