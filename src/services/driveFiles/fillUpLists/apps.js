// How each app writes its list. `columns` has the names that a field can have, best first, without their units:
// "Km-Stand" is "Stand" in kilometres, and an empty name is a unit alone, such as "Litres". A column goes to the first
// field that takes it.

const FUELIO_UNITS = {
  distance: ["km", "mi"],
  fuel: ["L", "usGal", "ukGal"],
  consumption: ["metric", "us", "uk", "kmPerL"],
};
/** By the hundreds of a fuel's code. */
const FUELIO_FUELS = { 4: "lpg", 5: "gas", 6: "noFuel" };
const SPRITMONITOR_FUELS = {
  12: "lpg",
  13: "gas",
  14: "gas",
  23: "gas",
  19: "noFuel",
  21: "noFuel",
  24: "noFuel",
};
const FUEL_WORDS = {
  lpg: /lpg|gpl|autogas/i,
  gas: /cng|erdgas|hydrogen/i,
  noFuel: /ad ?blue|ele[ck]tr|strom/i,
};

const coded = (kind, code) => FUELIO_UNITS[kind][code] && [FUELIO_UNITS[kind][code]];

const SHEET = {
  date: "Date, Date/Time, Datum, Tankdatum, Data, Fecha, Timestamp, Day, When",
  time: "Time, Uhrzeit, Zeit",
  car: "Car, Vehicle, Car name, Vehicle name, Fahrzeug, Auto, Plate, Registration",
  odometer: "Odometer, Odo, Kilometerstand, Stand, Tachostand, Compteur, Kilométrage, Odómetro, Reading, End",
  trip: "Trip, Trip distance, Trip meter, Driven, Distance driven, Since last, Gefahrene, Teil",
  amount:
    ", Fuel amount, Quantity, Qty, Volume, Menge, Spritmenge, Tankmenge, Quantité, Cantidad, Filled, Fuel, Amount",
  unitPrice:
    "Price per, Cost per, per, Unit price, Unit price per, Price per unit, Unit cost, Cost per unit, Rate, PPL, " +
    "Literpreis, Preis per, Prix per",
  cost:
    "Total cost, Total price, Total paid, Total amount, Total, Paid, Amount paid, Spent, Amount spent, Cost, Sum, Kosten, " +
    "Gesamtkosten, Betrag, Gesamtpreis, Prix total, Montant, Precio total, Importe, Importo, Bedrag, Euros, Amount, ",
  price: "Price, Cost, Preis, Prix, Precio, Prezzo",
  distance: "Mileage, Total, , Distance, Strecke, Kilómetros",
  currency: "Currency, Währung, Devise, Moneda",
  consumption: ", Consumption, Economy, Verbrauch, Consommation, Consumo",
  full:
    "Full, Filled up, Full/Partial, Fill type, Tank filled, Brimmed, Complete, Voll, Vollgetankt, Volltankung, Vol, " +
    "Plein, Plein complet, Lleno, Pieno",
  partial: "Partial, Part, Teilbetankung",
  missed: "Missed, Missed previous",
  fuel: "Fuel type, Kraftstoff, Carburant, Combustible",
};

/**
 * The first app whose `needs` are all in a row of the file has its header there. Optional: `sign` must be in the text up
 * to there, `tidy` makes plain CSV of the table, `vehicleKey` finds a row about the vehicle before it, which `declares` reads, and `meaning` turns a row's
 * codes into fields of a `ListRow`.
 */
export const LIST_APPS = [
  {
    app: "Fuelio",
    sign: /## ?Log|\(optional\)/,
    needs: ["date", "odometer", "amount", "full"],
    isNewestFirst: true,
    columns: {
      date: "Data, Date",
      odometer: "Odo",
      amount: "Fuel, ",
      full: "Full",
      missed: "Missed",
      cost: "Price",
      unitPrice: "VolumePrice",
      consumption: "",
      tank: "TankNumber",
      fuel: "FuelType",
    },
    tidy: (table) => table.split(/^"?## ?\w+"?[,;\t]*$/m, 1)[0],
    vehicleKey: "distunit",
    declares: (vehicle) => ({
      car: vehicle.name,
      distance: coded("distance", vehicle.distunit),
      fuel: coded("fuel", vehicle.fuelunit),
      consumption: coded("consumption", vehicle.consumptionunit),
      dateOrder: { d: ["dayFirst"], M: ["monthFirst"], y: ["yearFirst"] }[vehicle.importcsvdateformat?.[0]],
    }),
    meaning: ({ fuel, tank }, vehicle) => ({
      fuel: FUELIO_FUELS[Math.floor((fuel > 0 ? fuel : vehicle[`tank${tank || 1}type`]) / 100)],
    }),
  },
  {
    app: "Spritmonitor",
    sign: /Tankart|(?:Type|Tipo)"?;.*(?:Fuel|Carburant|Combustible)/i,
    needs: ["date", "amount", "kind"],
    isNewestFirst: true,
    columns: { ...SHEET, kind: "Tankart, Type, Fueling type, Tipo", fuel: `${SHEET.fuel}, Fuel` },
    // It puts a backslash before a quotation mark in a note.
    tidy: (table) => table.replace(/\\["\\]/g, ""),
    meaning: ({ kind, fuel }) => ({
      ...([null, { full: true }, { full: false }, { full: true, followsMissed: true }][kind] ?? {
        fault: "invalid",
      }),
      fuel: SPRITMONITOR_FUELS[Number(fuel)],
    }),
  },
  {
    app: "Fuelly",
    needs: ["date", "amount"],
    isNewestFirst: true,
    columns: {
      date: "fuelup_date",
      car: "car_name, Name",
      odometer: "odometer",
      trip: "",
      amount: "",
      unitPrice: "price",
      consumption: "",
      partial: "partial_fuelup",
      missed: "missed_fuelup",
    },
  },
  {
    app: null,
    needs: ["date", "amount"],
    columns: SHEET,
    meaning: ({ fuel = "" }) => ({
      fuel: Object.keys(FUEL_WORDS).find((kind) => FUEL_WORDS[kind].test(fuel)),
    }),
  },
];
