import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSpokenOnIos } from "../../hooks/useSpokenOnIos.js";
import { planDrive } from "../../services/analysis/steady/planDrive.js";
import { paragraph } from "../../services/wording/amounts.js";
import { RECORD_TRIPS, wordPlan } from "../../services/wording/plan.js";
import { Card } from "../Card.js";
import { TextField } from "../Field.js";
import { MoreLink } from "../report/MoreLink.js";
import { Sentence } from "../report/Sentence.js";
import { JourneyChips } from "./JourneyChips.js";
import { PlanTable } from "./PlanTable.js";
import { SpeedStepper } from "./SpeedStepper.js";

/** The answer, then the `question` of `useQuestion` to change, then each speed's figures behind a tap. */
export const PlanCard = ({ loaded, question }) => {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { sentence, basis, speeds, rows, note } = wordPlan(planDrive(loaded, question), format);
  useSpokenOnIos(question.isChanged && sentence);
  return (
    <Card title="Plan a drive">
      <View style={styles.answer}>
        <Sentence testID="plan" variant="strong" aria-live="polite" text={sentence} />
        <Sentence variant="secondary" text={paragraph(basis, !loaded.hasTrips && RECORD_TRIPS)} />
      </View>
      <View style={styles.speeds}>
        {["slower", "faster"].map((name, i) => (
          <SpeedStepper
            key={name}
            name={name}
            kmh={question.pair[i]}
            onDown={question.stepping(i, -1)}
            onUp={question.stepping(i, 1)}
          />
        ))}
      </View>
      <TextField
        label={`Distance in ${format.distance.unit}`}
        value={question.text}
        error={question.error}
        onChangeText={question.type}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
      {loaded.journeys.length ? (
        <JourneyChips journeys={loaded.journeys} value={question.journeyId} onChange={question.pickJourney} />
      ) : null}
      <View style={styles.more}>
        <MoreLink title="See each speed" expanded={open} onPress={() => setOpen(!open)} />
      </View>
      {open ? (
        <>
          <PlanTable speeds={speeds} rows={rows} />
          <Sentence variant="secondary" text={note} />
        </>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  answer: { gap: SPACE.tiny },
  speeds: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  more: { paddingTop: SPACE.tiny },
});
