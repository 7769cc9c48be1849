import { useFormat } from "../../hooks/useFormat.js";
import { awaitsAnswer } from "../../services/analysis/standing.js";
import { largeInWords } from "../../services/wording/sensor.js";
import { InfoRow } from "../InfoRow.js";
import { LargeCorrectionButton } from "./LargeCorrectionButton.js";

/** On a vehicle, the `largeCorrection` that its typed average asks for, so that the answer can be changed. */
export const AverageCorrection = (large) => (
  <>
    <InfoRow
      icon="scale-unbalanced"
      tone={awaitsAnswer(large) ? "warning" : "secondary"}
      title={large.isAgreed ? "Adapter corrected" : "Adapter and average disagree"}
      detail={largeInWords(large, useFormat())}
    />
    <LargeCorrectionButton {...large} />
  </>
);
