// How each app writes its list. `columns` has the names that a field can have, best first, without their units:
// "Km-Stand" is "Stand" in kilometres, and "" is a unit alone, such as "Litres". A column goes to the first field that takes it.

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

/**
 * The first app whose `needs` are all in a row of the file has its header there. Optional: `tidy` makes plain CSV of
 * the table, `vehicleKey` finds a row about the vehicle before it, which `declares` reads, and `meaning` turns a row's
 * codes into fields of a `ListRow`.
 */
export const LIST_APPS = [
  {
    app: "Fuelio",
    needs: ["date", "odometer", "amount", "full", "missed"],
    isNewestFirst: true,
    columns: {
      date: ["Data", "Date"],
      odometer: ["Odo"],
      amount: ["Fuel", ""],
      full: ["Full"],
      missed: ["Missed"],
      cost: ["Price"],
      unitPrice: ["VolumePrice"],
      consumption: [""],
      tank: ["TankNumber"],
      fuel: ["FuelType"],
    },
    tidy: (table) => table.split(/^"?## ?\w+"?[,;\t]*$/m, 1)[0],
    vehicleKey: "distunit",
    declares: (vehicle) => ({
      car: vehicle.name,
      distance: coded("distance", vehicle.distunit),
      fuel: coded("fuel", vehicle.fuelunit),
      consumption: coded("consumption", vehicle.consumptionunit),
      dateOrder: { d: ["dayFirst"], M: ["monthFirst"] }[vehicle.importcsvdateformat?.[0]],
    }),
    meaning: ({ fuel, tank }, vehicle) => ({
      fuel: FUELIO_FUELS[Math.floor((fuel > 0 ? fuel : vehicle[`tank${tank || 1}type`]) / 100)],
    }),
  },
  {
    app: "Spritmonitor",
    needs: ["date", "amount", "kind", "currency"],
    isNewestFirst: true,
    columns: {
      date: ["Datum", "Date"],
      odometer: ["Stand", "Odometer"],
      trip: ["Teil", "Trip"],
      amount: ["Spritmenge", "Quantity"],
      cost: ["Kosten", "Total price"],
      currency: ["Währung", "Currency"],
      kind: ["Tankart", "Type"],
      fuel: ["Kraftstoff", "Fuel"],
      consumption: ["Verbrauch", "Consumption"],
    },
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
      date: ["fuelup_date"],
      car: ["car_name", "Name"],
      odometer: ["odometer"],
      trip: [""],
      amount: [""],
      unitPrice: ["price"],
      consumption: [""],
      partial: ["partial_fuelup"],
      missed: ["missed_fuelup"],
    },
  },
  {
    app: null,
    needs: ["date", "amount"],
    columns: {
      date: ["Date", "Fill-up date", "Date of fill-up", "Date/Time", "Datum", "Data", "Fecha", "Day", "When"],
      time: ["Time", "Uhrzeit", "Zeit"],
      car: ["Car", "Vehicle", "Car name", "Vehicle name", "Fahrzeug", "Auto", "Plate", "Registration"],
      odometer: ["Odometer", "Odometer reading", "Odo", "Kilometerstand", "Stand", "Tachostand", "Reading"],
      trip: ["Trip", "Trip distance", "Trip meter", "Driven", "Distance driven", "Since last", "Gefahrene"],
      amount: [
        "",
        "Fuel amount",
        "Quantity",
        "Qty",
        "Volume",
        "Menge",
        "Fuel added",
        "Filled",
        "Fuel",
        "Amount",
      ],
      unitPrice: [
        "Price per",
        "Cost per",
        "per",
        "Fuel price per",
        "Unit price",
        "Unit price per",
        "Price per unit",
        "PPL",
        "Literpreis",
        "Preis per",
        "Prix per",
      ],
      cost: [
        "Total cost",
        "Total price",
        "Total paid",
        "Total",
        "Paid",
        "Amount paid",
        "Cost",
        "Fuel cost",
        "Kosten",
        "Betrag",
        "Gesamtpreis",
        "Amount",
        "",
      ],
      price: ["Price", "Fuel price", "Preis", "Prix", "Precio", "Prezzo"],
      distance: ["Mileage", "Total", "", "Distance", "Strecke", "Kilométrage"],
      currency: ["Currency", "Währung"],
      consumption: ["", "Consumption", "Economy", "Fuel economy", "Verbrauch"],
      full: [
        "Full",
        "Full tank",
        "Tank full",
        "Filled up",
        "Fill to full",
        "Full/Partial",
        "Fill type",
        "Voll",
        "Vollgetankt",
        "Plein",
      ],
      partial: ["Partial", "Partial fill", "Partial fill-up", "Partial tank", "Partial fuelup"],
      missed: ["Missed", "Missed fill-up", "Missed previous", "Missed fuelup"],
      fuel: ["Fuel type", "Kraftstoff"],
    },
    meaning: ({ fuel = "" }) => ({
      fuel: Object.keys(FUEL_WORDS).find((kind) => FUEL_WORDS[kind].test(fuel)),
    }),
  },
];
