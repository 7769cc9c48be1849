import { useFormat } from "../../hooks/useFormat.js";
import { awaitsAnswer } from "../../services/analysis/standing.js";
import { largeInWords } from "../../services/wording/sensor.js";
import { Card } from "../Card.js";
import { InfoRow } from "../InfoRow.js";
import { withUnitsAttached } from "../report/Sentence.js";
import { SensorAnswers } from "./SensorAnswers.js";

/** A car's `large` correction as a question, or as it was answered. */
export const SensorRow = ({ large, guard }) => {
  const { title, text } = largeInWords(large, useFormat());
  const tone = awaitsAnswer(large) ? "warning" : "secondary";
  return (
    <>
      <InfoRow icon="scale-unbalanced" tone={tone} title={title} detail={withUnitsAttached(text)} />
      <SensorAnswers large={large} guard={guard} />
    </>
  );
};

/** Stands above a `car`'s litres while they may be far out, and settles them. */
export const SensorQuestion = ({ car }) =>
  awaitsAnswer(car.largeCorrection) ? (
    <Card>
      <SensorRow large={car.largeCorrection} />
    </Card>
  ) : null;
