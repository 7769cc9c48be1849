const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Degrees east from one longitude to another, the short way round. */
export const degreesEast = (fromLon, toLon) => ((toLon - fromLon + 540) % 360) - 180;

/** Straight-line distance on a locally flat Earth: within 0.1% of the great circle up to a few hundred km. */
export const distanceM = (fromLat, fromLon, toLat, toLon) => {
  const north = toLat - fromLat;
  const east = degreesEast(fromLon, toLon) * Math.cos(((fromLat + toLat) / 2) * RADIANS_PER_DEGREE);
  return Math.sqrt(north * north + east * east) * METRES_PER_DEGREE;
};

/** The compass direction from one place `{ lat, lon }` to another, from -180 to 180. */
export const bearingDeg = (from, to) =>
  Math.atan2(degreesEast(from.lon, to.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE), to.lat - from.lat) /
  RADIANS_PER_DEGREE;

/** The position that lies so many metres north and east of another. */
export const movedBy = ({ lat, lon }, northM, eastM) => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lon: lon + eastM / (METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)),
});
