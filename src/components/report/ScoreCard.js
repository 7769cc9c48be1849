import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { InfoRow } from "../InfoRow.js";
import { idleLabelOf } from "../trips/tripWords.js";
import { ChartCard } from "./ChartCard.js";
import { Sentence } from "./Sentence.js";

const Deduction = ({ points, ...row }) => {
  const tone = points > 0 ? "warning" : "good";
  return (
    <View accessible role="group" aria-label={`${row.title}: ${countOf(points, "point")} off. ${row.detail}`}>
      <InfoRow tone={tone} {...row}>
        <AppText variant="figure" tone={tone} style={styles.points}>
          {points > 0 ? `−${points}` : "0"}
        </AppText>
      </InfoRow>
    </View>
  );
};

export const ScoreCard = ({ trip, report, knowsEngine, takeaway }) => {
  const { deductions } = report;
  const format = useFormat();
  return (
    <ChartCard title={`Driving Score: ${trip.drivingScore}`} takeaway={takeaway}>
      <Deduction
        icon="car-brake-alert"
        title="Harsh moves"
        detail={
          trip.harshCount
            ? `Braked or sped up hard ${trip.harshCount === 1 ? "once" : `${trip.harshCount} times`}`
            : "None at all"
        }
        points={deductions.harsh}
      />
      <Deduction
        icon="timer-sand"
        title={idleLabelOf(knowsEngine)}
        detail={`${format.duration(trip.idleS)} of ${format.duration(trip.durationS)}`}
        points={deductions.idle}
      />
      <Deduction
        icon="sine-wave"
        title="Uneven speed"
        detail={`${deductions.uneven ? "Drifting" : "Little or no drifting"} on faster roads`}
        points={deductions.uneven}
      />
      <Sentence
        variant="secondary"
        text={`Style cost: an estimated ${format.fuel(trip.styleCostL)} more than driving smoothly from stop to stop in the same time.`}
      />
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  points: { flexShrink: 0, paddingLeft: SPACE.tiny },
});
