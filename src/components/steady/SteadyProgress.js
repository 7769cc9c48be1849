import { useFormat } from "../../hooks/useFormat.js";
import { NEEDED_S } from "../../services/analysis/steady/steadyRules.js";
import { NOT_ENOUGH, describeMissing } from "../../services/wording/steady.js";
import { AppText } from "../AppText.js";
import { ProgressBar } from "../ProgressBar.js";
import { FoldCard } from "../report/FoldCard.js";

/** How far a curve is from its best speed. */
export const SteadyProgress = ({ curve }) => {
  const { duration } = useFormat();
  const takeaway = curve.missingS ? `${duration(curve.missingS)} still missing for a best speed` : null;
  return (
    <FoldCard icon="timer-sand" title={NOT_ENOUGH} takeaway={takeaway}>
      {curve.missingS ? (
        <ProgressBar share={1 - curve.missingS / NEEDED_S} label="Steady driving so far" />
      ) : null}
      <AppText variant="secondary">{describeMissing(curve)}</AppText>
    </FoldCard>
  );
};
