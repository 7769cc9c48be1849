import { useState } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSpokenOnIos } from "../../hooks/useSpokenOnIos.js";
import {
  consumptionOf,
  dragPair,
  openingPair,
  speedChoices,
} from "../../services/analysis/steady/compareSpeeds.js";
import { describeComparison, describeReach } from "../../services/wording/steady.js";
import { ChartCard } from "../report/ChartCard.js";
import { Sentence } from "../report/Sentence.js";
import { CurveChart } from "./CurveChart.js";
import { SpeedStepper } from "./SpeedStepper.js";

export const CompareCard = ({ curve, pricePerL }) => {
  const format = useFormat();
  const choices = speedChoices(curve, format);
  const [chosen, setChosen] = useState(null);
  // A choice lapses when the units change, or when the trip that covered its speed is deleted.
  const pair = chosen?.every((kmh) => choices.includes(kmh)) ? chosen : openingPair(curve, format);
  const [slower, faster] = pair.map((kmh) => choices.indexOf(kmh));
  const sentence = describeComparison({ curve, pricePerL }, pair, format);

  useSpokenOnIos(chosen && sentence);

  const stepTo = (low, high) =>
    low >= 0 && low < high && high < choices.length
      ? () => setChosen([choices[low], choices[high]])
      : undefined;
  const drag = (kmh) => {
    const next = dragPair(pair, kmh, choices);
    if (next.some((value, i) => value !== pair[i])) setChosen(next);
  };
  const lPer100 = consumptionOf(curve);

  return (
    <ChartCard title="Compare two speeds" takeaway="Drag along the curve to move the nearer marker.">
      <CurveChart curve={curve} height={230} marksKmh={pair} onScrub={drag} />
      <Sentence variant="strong" aria-live="polite" text={sentence} />
      <View style={{ gap: SPACE.small }}>
        <SpeedStepper
          name="slower"
          kmh={pair[0]}
          lPer100={lPer100(pair[0])}
          onDown={stepTo(slower - 1, faster)}
          onUp={stepTo(slower + 1, faster)}
        />
        <SpeedStepper
          name="faster"
          kmh={pair[1]}
          lPer100={lPer100(pair[1])}
          onDown={stepTo(slower, faster - 1)}
          onUp={stepTo(slower, faster + 1)}
        />
      </View>
      <Sentence variant="secondary" text={describeReach(curve, format)} />
    </ChartCard>
  );
};
