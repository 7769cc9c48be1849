import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { StepsChart } from "../charts/StepsChart.js";
import { MoreLink } from "./MoreLink.js";
import { Sentence } from "./Sentence.js";

const Lesson = ({ label, figure, text, lesson }) => (
  <View style={styles.lesson}>
    <View style={styles.heading}>
      <AppText variant="strong">{label}</AppText>
      <AppText variant="strong">{figure}</AppText>
    </View>
    <Sentence variant="secondary" tone="text" text={text} />
    <AppText variant="secondary">{lesson}</AppText>
  </View>
);

const Steps = ({ steps: { text, caveat, chart } }) => {
  const [open, setOpen] = useState(false);
  const rows = chart.groups.flatMap((group) => group.rows);
  return (
    <>
      <StepsChart chart={chart} />
      {text ? <Sentence variant="caption" text={text} /> : null}
      {rows.length > 0 ? (
        <MoreLink title="What each one means" expanded={open} onPress={() => setOpen(!open)} />
      ) : null}
      {open ? rows.map((row) => <Lesson key={row.cause} {...row} />) : null}
      {open && caveat ? <AppText variant="caption">{caveat}</AppText> : null}
    </>
  );
};

/** The answer's `detail`, and the `steps` from the usual fuel, or from steady driving, to this trip's. */
export const Why = ({ detail, steps }) => (
  <View style={[styles.why, { borderColor: usePalette().line }]}>
    {steps ? <AppText variant="section">{steps.title}</AppText> : null}
    {detail ? <Sentence variant="secondary" text={detail} /> : null}
    {steps ? <Steps steps={steps} /> : null}
  </View>
);

const styles = StyleSheet.create({
  why: { gap: SPACE.medium, paddingTop: SPACE.page, borderTopWidth: StyleSheet.hairlineWidth },
  lesson: { gap: 2 },
  heading: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.small },
});
