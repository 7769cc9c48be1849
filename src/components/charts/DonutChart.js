import { arc, pie } from "d3-shape";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { ChartText } from "./ChartText.js";

const BOX = { width: 250, height: 216 };
const OUTER_RADIUS = 86;
const INNER_RADIUS = 60;
const LABEL_RADIUS = { x: 108, y: 100 };
/** Labels of thinner slices would run into each other; the legend has them all. */
const MIN_LABELLED_SHARE = 0.05;

const layOut = pie()
  .value((slice) => slice.share)
  .sort(null)
  .padAngle(0.025);
const outline = arc().innerRadius(INNER_RADIUS).outerRadius(OUTER_RADIUS).cornerRadius(4);

/** `slices` are `{ key, share, label, color }`, drawn clockwise from the top around the `children`. */
export const DonutChart = ({ slices, summary, children }) => (
  <View accessible role="img" aria-label={summary} style={styles.donut}>
    <Svg {...BOX} viewBox={`${-BOX.width / 2} ${-BOX.height / 2} ${BOX.width} ${BOX.height}`}>
      {layOut(slices).map((wedge) => {
        const { key, share, label, color } = wedge.data;
        const middleRad = (wedge.startAngle + wedge.endAngle) / 2;
        return (
          <G key={key}>
            <Path d={outline(wedge)} fill={color} />
            {share >= MIN_LABELLED_SHARE ? (
              <ChartText
                x={LABEL_RADIUS.x * Math.sin(middleRad)}
                y={4 - LABEL_RADIUS.y * Math.cos(middleRad)}
                textAnchor="middle"
                fontWeight="600"
              >
                {label}
              </ChartText>
            ) : null}
          </G>
        );
      })}
    </Svg>
    <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  donut: { alignSelf: "center" },
  centre: { alignItems: "center", justifyContent: "center" },
});
