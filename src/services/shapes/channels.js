/**
 * @typedef {object} Channel
 * @property {"position" | "fix" | "engine" | "track"} kind `position` and `fix` come from the phone's receiver, and
 *   `engine` from the adapter. `track` is never recorded: it takes the place of `position` when a route is removed.
 * @property {string} unit
 * @property {number} min With `max`, what a measurement can be. A value outside is stored, and never believed.
 * @property {number} max
 * @property {number} scale It is stored as a whole number of 1 / scale.
 * @property {string} column Its name in a drive file.
 */

const channel = (kind, unit, min, max, scale, column) => ({ kind, unit, min, max, scale, column });

const TOP_KMH = 300;

/** Everything that a sample can hold besides its second, `t`. A drive file's columns follow this order. */
export const CHANNELS = {
  /** How long after its second the fix was taken. */
  fixOffsetS: channel("fix", "s", -0.5, 0.5, 100, "fix_offset_s"),
  lat: channel("position", "°", -90, 90, 1e6, "lat"),
  lon: channel("position", "°", -180, 180, 1e6, "lon"),
  altM: channel("position", "m", -500, 6500, 10, "alt_m"),
  gpsSpeedKmh: channel("fix", "km/h", 0, TOP_KMH, 100, "gps_speed_kmh"),
  /** A fix that is vaguer than this came from a mast or a Wi-Fi list, not from satellites. */
  accuracyM: channel("fix", "m", 0, 100, 1, "gps_accuracy_m"),

  /** 255 is what a control unit sends when it has no speed. */
  wheelSpeedKmh: channel("engine", "km/h", 0, 254, 1, "obd_speed_kmh"),
  rpm: channel("engine", "rpm", 0, 10_000, 1, "rpm"),
  mafGs: channel("engine", "g/s", 0, 600, 100, "maf_gs"),
  fuelRateLh: channel("engine", "L/h", 0, 200, 100, "fuel_rate_lh"),
  mapKpa: channel("engine", "kPa", 1, 400, 1, "map_kpa"),
  /** A temperature sensor that is unplugged reads -40. */
  intakeC: channel("engine", "°C", -39, 150, 1, "iat_c"),
  coolantC: channel("engine", "°C", -39, 150, 1, "coolant_c"),
  engineLoadPct: channel("engine", "%", 0, 100, 1, "load_pct"),
  /** A sensor that is not ready reads 0. */
  lambda: channel("engine", "ratio", 0.01, 100, 1000, "lambda"),
  fuelStatus: channel("engine", "code", 0, 16, 1, "fuel_status"),
  voltageV: channel("engine", "V", 6, 18, 100, "voltage_v"),
  ethanolPct: channel("engine", "%", 0, 100, 1, "ethanol_pct"),

  /** The phone's speed, as believed once it was held against the positions. */
  trackKmh: channel("track", "km/h", 0, TOP_KMH, 100, "track_kmh"),
  /** The straight line across the hole in `trackKmh` that ends at this second. */
  acrossM: channel("track", "m", 0, 20_000_000, 1, "across_m"),
  /** Height above the recording's first. */
  riseM: channel("track", "m", -7000, 7000, 10, "rise_m"),

  /** The rate that another app worked out and wrote into its log. */
  otherAppFuelLh: channel("engine", "L/h", 0, 200, 100, "other_app_fuel_lh"),
  /** A log's values as it gave them, which the analysis reads by the vehicle's fuel into the channels above. */
  fuelRateKgH: channel("engine", "kg/h", 0, 160, 1000, "fuel_rate_kgh"),
  otherAppFuelKgH: channel("engine", "kg/h", 0, 160, 1000, "other_app_fuel_kgh"),
  commandedLambda: channel("engine", "ratio", 0.01, 100, 1000, "commanded_lambda"),
};

/**
 * @typedef {{ t: number[] } & Record<keyof typeof CHANNELS, (number | null)[]>} Samples
 *   One array a channel, all of one length, null where unknown. `t` counts whole seconds, rises, and may skip.
 *
 * @typedef {{ samples: Samples, faultCodes: { t: number, code: string }[] }} Recording
 */

export const CHANNEL_NAMES = Object.keys(CHANNELS);

export const channelsOf = (...kinds) => CHANNEL_NAMES.filter((name) => kinds.includes(CHANNELS[name].kind));

const READ_BY_FUEL = ["fuelRateKgH", "otherAppFuelKgH", "commandedLambda"];

/** The engine's channels that are left once a recording has been read by its vehicle's fuel. */
export const ENGINE_SERIES = channelsOf("engine").filter((name) => !READ_BY_FUEL.includes(name));

/** Air or fuel that flows. */
export const FLOW_CHANNELS = ["mafGs", "fuelRateLh", "fuelRateKgH", "otherAppFuelLh", "otherAppFuelKgH"];

/** What only another app's log can give. */
export const IMPORTED_CHANNELS = ["otherAppFuelLh", ...READ_BY_FUEL];

/** What the phone and the adapter can give. */
export const RECORDED_CHANNELS = channelsOf("position", "fix", "engine").filter(
  (name) => !IMPORTED_CHANNELS.includes(name),
);

/** The adapter measures the voltage itself, also with the ignition off, so a voltage is no sign that the car answers. */
export const ANSWER_CHANNELS = channelsOf("engine").filter((name) => name !== "voltageV");

/** Whether a value is a measurement, by a channel's or any other `{ min, max }`. */
export const isInRange = ({ min, max }, value) => value != null && value >= min && value <= max;

/** `Samples` from rows of `{ t, ...channels }` that are in order of time. */
export const toColumns = (rows) =>
  Object.fromEntries(["t", ...CHANNEL_NAMES].map((name) => [name, rows.map((row) => row[name] ?? null)]));
