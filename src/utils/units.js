export const KM_PER_MILE = 1.609344;
export const LITRES_PER_GALLON = 3.785411784;
export const LITRES_PER_UK_GALLON = 4.54609;
export const METRES_PER_FOOT = 0.3048;
const MPG_AT_ONE_L_PER_100 = 235.215;
const IMPERIAL_MPG_AT_ONE_L_PER_100 = 282.481;
const KM_PER_L_AT_ONE_L_PER_100 = 100;
/** Distance per fuel has no bound: a trip on the battery alone would give an infinite figure. */
const MOST_DISTANCE_PER_FUEL = 999;

const same = (value) => value;
const perMile = (km) => km / KM_PER_MILE;
const perGallon = (litres) => litres / LITRES_PER_GALLON;
const whole = () => 0;
const tenths = () => 1;
const tenthsUnder100 = (value) => (value < 100 ? 1 : 0);
const volumeDigits = (value) => (value < 10 ? 2 : 1);
const smallVolumeDigits = (value) => (value > 0 && value < 0.1 ? 3 : volumeDigits(value));

const distancePerFuel = (unit, atOneLPer100) => ({
  unit,
  convert: (lPer100) => Math.min(MOST_DISTANCE_PER_FUEL, atOneLPer100 / lPer100),
  digits: tenthsUnder100,
  most: MOST_DISTANCE_PER_FUEL,
});

const METRIC = {
  distance: { unit: "km", convert: same, digits: tenthsUnder100 },
  speed: { unit: "km/h", convert: same, digits: whole },
  height: { unit: "m", convert: same, digits: whole },
  fuel: { unit: "L", convert: same, digits: volumeDigits },
  fuelRate: { unit: "L/h", convert: same, digits: tenths },
  consumption: { unit: "L/100 km", convert: same, digits: tenths },
  fuelPer100: { unit: "L/100 km", convert: same, digits: volumeDigits },
  temperature: { unit: "°C", convert: same, digits: whole },
};

const MILES = {
  distance: { unit: "mi", convert: perMile, digits: tenthsUnder100 },
  speed: { unit: "mph", convert: perMile, digits: whole },
};

/**
 * Everything is stored in metric; these say how each quantity is shown. `fuelPer100` is for a part of a
 * consumption, since parts do not add up in mpg.
 */
export const UNIT_SYSTEMS = {
  metric: METRIC,
  us: {
    ...MILES,
    height: { unit: "ft", convert: (metres) => metres / METRES_PER_FOOT, digits: whole },
    fuel: { unit: "gal", convert: perGallon, digits: smallVolumeDigits },
    fuelRate: { unit: "gal/h", convert: perGallon, digits: volumeDigits },
    consumption: distancePerFuel("mpg", MPG_AT_ONE_L_PER_100),
    fuelPer100: {
      unit: "gal/100 mi",
      convert: (lPer100) => perGallon(lPer100) * KM_PER_MILE,
      digits: volumeDigits,
    },
    temperature: { unit: "°F", convert: (celsius) => celsius * 1.8 + 32, digits: whole },
  },
  uk: {
    ...METRIC,
    ...MILES,
    consumption: distancePerFuel("mpg", IMPERIAL_MPG_AT_ONE_L_PER_100),
    fuelPer100: { unit: "L/100 mi", convert: (lPer100) => lPer100 * KM_PER_MILE, digits: volumeDigits },
  },
  kmPerL: { ...METRIC, consumption: distancePerFuel("km/L", KM_PER_L_AT_ONE_L_PER_100) },
};

/** How a unit is written out in a label, and the ways in which people type it. */
export const UNIT_WORDS = {
  L: { name: "litres", typed: ["l", "lt", "ltr", "litre", "litres", "liter", "liters"] },
  gal: { name: "gallons", typed: ["g", "gal", "gals", "gallon", "gallons"] },
  km: { name: "kilometres", typed: ["km", "kms", "kilometres", "kilometers"] },
  mi: { name: "miles", typed: ["mi", "mile", "miles"] },
};
