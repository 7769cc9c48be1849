import { extent } from "d3-array";
import { StyleSheet } from "react-native";
import { usePalette } from "../../hooks/usePalette.js";
import { MapView, Marker, Polyline } from "../../services/device/map.js";
import { countOf } from "../../utils/format.js";
import { degreesEast } from "../../utils/geo.js";
import { partRuns } from "../charts/partRuns.js";
import { PIN_KINDS } from "./RouteLegend.js";

const MARGIN_FACTOR = 1.4;
const MIN_SPAN_DEGREES = 0.005;

const regionOf = ({ lat, lon }) => {
  const [south, north] = extent(lat);
  const [west, east] = extent(lon, (value) => degreesEast(lon[0], value));
  return {
    latitude: (south + north) / 2,
    longitude: degreesEast(0, lon[0] + (west + east) / 2),
    latitudeDelta: Math.max(MIN_SPAN_DEGREES, (north - south) * MARGIN_FACTOR),
    longitudeDelta: Math.max(MIN_SPAN_DEGREES, (east - west) * MARGIN_FACTOR),
  };
};

export const RouteMap = ({ route }) => {
  const palette = usePalette();
  const points = route.lat.map((latitude, index) => ({ latitude, longitude: route.lon[index] }));
  return (
    // Android's toolbar would hand a pin's position to another app.
    <MapView initialRegion={regionOf(route)} toolbarEnabled={false} style={styles.map}>
      {partRuns(route.part).map(({ part, from, to }) => (
        <Polyline
          key={from}
          coordinates={points.slice(from, to + 1)}
          strokeColor={palette.parts[part]}
          strokeWidth={5}
        />
      ))}
      {route.pins.map(({ kind, lat, lon, count }, index) => (
        <Marker
          key={index}
          coordinate={{ latitude: lat, longitude: lon }}
          title={countOf(count, PIN_KINDS[kind].noun)}
          pinColor={kind === "harsh" ? palette.dangerFill : palette.parts.stopped}
        />
      ))}
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});
