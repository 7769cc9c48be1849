// How each system differs, from the native source of expo-location, expo-task-manager and expo-sensors.
export const CHARACTERS = {
  ios: {
    version: "18.0",
    fixesPerSecond: 1,
    freezesTimers: false,
    unknownSpeed: -1,
    unknownHeight: { altitude: 0, altitudeAccuracy: -1 },
    accuracyDetail: (precise) => ({ ios: { accuracy: precise ? "full" : "reduced" } }),
  },
  android: {
    version: 35,
    fixesPerSecond: 2,
    freezesTimers: true,
    unknownSpeed: 0,
    unknownHeight: { altitude: 0, altitudeAccuracy: 0 },
    accuracyDetail: (precise) => ({ android: { accuracy: precise ? "fine" : "coarse" } }),
  },
};

export const SYSTEMS = Object.keys(CHARACTERS);

/** A drive's row as the system would deliver it. */
export const toLocation = (character, row, timestamp) => ({
  timestamp,
  coords: {
    latitude: row.lat,
    longitude: row.lon,
    accuracy: row.accuracyM ?? 5,
    speed: row.gpsSpeedKmh == null ? character.unknownSpeed : row.gpsSpeedKmh / 3.6,
    heading: 0,
    ...(row.altM == null ? character.unknownHeight : { altitude: row.altM, altitudeAccuracy: 4 }),
  },
});
