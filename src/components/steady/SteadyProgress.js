import { useFormat } from "../../hooks/useFormat.js";
import { NOT_ENOUGH, describeMissing } from "../../services/wording/steady.js";
import { NEEDED_S } from "../../services/analysis/steady/steadyRules.js";
import { AppText } from "../AppText.js";
import { InfoRow } from "../InfoRow.js";
import { ProgressBar } from "../ProgressBar.js";

/** How far a curve is from its answer. */
export const SteadyProgress = ({ curve }) => {
  const format = useFormat();
  const detail = curve.missingS ? `${format.duration(curve.missingS)} still missing` : null;
  return (
    <>
      <InfoRow icon="timer-sand" title={NOT_ENOUGH} detail={detail} />
      {curve.missingS ? (
        <ProgressBar share={1 - curve.missingS / NEEDED_S} label="Steady driving so far" />
      ) : null}
      <AppText variant="secondary">{describeMissing(curve)}</AppText>
    </>
  );
};
