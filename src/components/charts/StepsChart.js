import { extent, max } from "d3-array";
import { scaleLinear } from "d3-scale";
import { Fragment } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { RADIUS, SPACE, TYPE } from "../../constants/theme.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";

const ROW_HEIGHT = 24;
const BAR_HEIGHT = 14;
const CHARACTER_WIDTH = 0.5 * TYPE.secondary.fontSize;
/** The track's ends, in percents of its width, keep its bars clear of the words. */
const TRACK = [6, 94];

const toneOf = ({ cause, size }) => (cause === "rest" ? "secondary" : size > 0 ? "warning" : "good");

/** Gives each row the level that it starts `from`, and each group the level `at` its head. */
const stack = (groups) => {
  let level = 0;
  return groups.map((group) => ({
    ...group,
    at: level,
    rows: group.rows.map((row) => ({ ...row, from: level, to: (level += row.size) })),
  }));
};

const Track = ({ children }) => (
  <View style={styles.track}>
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  </View>
);

const Row = ({ label, figure, figureWidth, isHeading, tone, children }) => (
  <View accessible role="group" aria-label={figure ? `${label}: ${figure}` : label} style={styles.row}>
    <AppText
      variant="secondary"
      tone="text"
      style={[styles.label, isHeading ? styles.strong : styles.inGroup]}
    >
      {label}
    </AppText>
    {useIsCramped() ? null : <Track>{children}</Track>}
    <AppText
      variant="secondary"
      tone={tone ?? "text"}
      style={[styles.figure, isHeading && styles.strong, { minWidth: figureWidth }]}
    >
      {figure}
    </AppText>
  </View>
);

const End = ({ label, figure }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${figure}`}
    style={[styles.end, { backgroundColor: usePalette().control }]}
  >
    <AppText variant="secondary" tone="text" style={styles.strong}>
      {label}
    </AppText>
    <AppText variant="strong">{figure}</AppText>
  </View>
);

/**
 * A waterfall that runs down the page, from one figure to another. A bar to the right is more fuel, and each starts
 * where the one above ended. The dashed line is the level that it set out from.
 */
export const StepsChart = ({ chart: { from, to, groups, leastSpan } }) => {
  const palette = usePalette();
  const fills = { warning: palette.fuel, good: palette.good, secondary: palette.parts.gap };
  const stacked = stack(groups);
  // Every row gives its figure the same room, so that the bars share one axis.
  const longest = max([...groups, ...groups.flatMap(({ rows }) => rows)], ({ figure }) => figure.length);
  const figureWidth = SPACE.medium + longest * CHARACTER_WIDTH * useWindowDimensions().fontScale;
  const levels = [0, ...stacked.flatMap(({ rows }) => rows.map((row) => row.to))];
  const [low, high] = extent(levels);
  const spare = Math.max(0, leastSpan - (high - low)) / 2;
  const x = scaleLinear([low - spare, high + spare], TRACK);
  const at = (level) => `${x(level)}%`;
  const rule = (level, y1, y2, look) => (
    <Line x1={at(level)} x2={at(level)} y1={y1} y2={y2} stroke={palette.secondary} {...look} />
  );
  const start = rule(0, "0%", "100%", { strokeDasharray: "2 3", strokeOpacity: 0.6 });

  return (
    <View>
      <End {...from} />
      {stacked.map((group) => (
        <Fragment key={group.owner}>
          {group.label ? (
            <Row label={group.label} figure={group.figure} figureWidth={figureWidth} isHeading>
              {start}
              {rule(group.at, "0%", "100%")}
            </Row>
          ) : null}
          {group.rows.map((row) => (
            <Row
              key={row.cause}
              {...row}
              tone={toneOf(row)}
              figureWidth={figureWidth}
              isHeading={!group.label}
            >
              {start}
              {rule(row.from, "0%", "50%")}
              {rule(row.to, "50%", "100%")}
              <Rect
                x={at(Math.min(row.from, row.to))}
                width={`${Math.abs(x(row.to) - x(row.from))}%`}
                y="50%"
                transform={`translate(0 ${-BAR_HEIGHT / 2})`}
                height={BAR_HEIGHT}
                rx={3}
                fill={fills[toneOf(row)]}
              />
            </Row>
          ))}
        </Fragment>
      ))}
      <End {...to} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: ROW_HEIGHT, paddingHorizontal: SPACE.small },
  label: { flexGrow: 1, flexBasis: 0 },
  track: { width: "27%", alignSelf: "stretch" },
  figure: { flexShrink: 0, textAlign: "right", fontVariant: ["tabular-nums"] },
  strong: { fontWeight: "600" },
  inGroup: { paddingLeft: SPACE.small },
  end: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.small,
    paddingHorizontal: SPACE.small,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
  },
});
