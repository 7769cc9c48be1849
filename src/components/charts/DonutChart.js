import { arc, pie } from "d3-shape";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const SIZE = 124;
const THICKNESS = 20;

const layOut = pie()
  .value((slice) => slice.share)
  .sort(null)
  .padAngle(0.03);
const outline = arc()
  .innerRadius(SIZE / 2 - THICKNESS)
  .outerRadius(SIZE / 2)
  .cornerRadius(3);

/** `slices` are `{ key, share, color }`, drawn clockwise from the top around the `children`. */
export const DonutChart = ({ slices, summary, children }) => (
  <View accessible role="img" aria-label={summary}>
    <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
      {layOut(slices).map((wedge) => (
        <Path key={wedge.data.key} d={outline(wedge)} fill={wedge.data.color} />
      ))}
    </Svg>
    <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  centre: { alignItems: "center", justifyContent: "center" },
});
