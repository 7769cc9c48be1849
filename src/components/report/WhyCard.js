import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { StepsChart } from "../charts/StepsChart.js";
import { SheetModal } from "../SheetModal.js";
import { ChartCard } from "./ChartCard.js";
import { MoreLink } from "./MoreLink.js";
import { Sentence } from "./Sentence.js";

const Lesson = ({ label, figure, text, lesson }) => (
  <View style={styles.lesson}>
    <View style={styles.heading}>
      <AppText variant="strong">{label}</AppText>
      <AppText variant="strong">{figure}</AppText>
    </View>
    <Sentence text={text} />
    <AppText variant="secondary">{lesson}</AppText>
  </View>
);

/** From the usual fuel, or from steady driving, to this trip's. What each cause is waits behind a tap. */
export const WhyCard = ({ steps: { title, text, caveat, chart } }) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const rows = chart.groups.flatMap((group) => group.rows);
  return (
    <ChartCard title={title} takeaway={text}>
      <StepsChart chart={chart} />
      {rows.length > 0 ? <MoreLink title="What each one means" onPress={() => setOpen(true)} /> : null}
      <SheetModal visible={open} title="What each one means" onClose={close}>
        {rows.map((row) => (
          <Lesson key={row.cause} {...row} />
        ))}
        {caveat ? <AppText variant="caption">{caveat}</AppText> : null}
        <Button title="Close" kind="secondary" onPress={close} />
      </SheetModal>
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  lesson: { gap: 2 },
  heading: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.small },
});
