import { LIMITS_FIRST, describeSources } from "../../services/wording/steady.js";
import { AppText } from "../AppText.js";
import { ChartCard } from "../report/ChartCard.js";
import { AskAverageButton } from "../vehicles/AskAverageButton.js";
import { CurveChart } from "./CurveChart.js";
import { PlanCard } from "./PlanCard.js";
import { useQuestion } from "./useQuestion.js";

/** The plan, and the curve on which its two speeds are marked and can be dragged. */
export const PlanAndCurve = ({ loaded, journeyId }) => {
  const question = useQuestion(loaded, journeyId);
  return (
    <>
      <PlanCard loaded={loaded} question={question} />
      <AskAverageButton vehicleId={loaded.vehicle.id} car={loaded.car} />
      <AppText variant="caption" center>
        {LIMITS_FIRST}
      </AppText>
      <ChartCard title="Fuel at each speed" takeaway={describeSources(loaded)}>
        <CurveChart loaded={loaded} height={230} marksKmh={question.pair} onScrub={question.drag} />
      </ChartCard>
    </>
  );
};
