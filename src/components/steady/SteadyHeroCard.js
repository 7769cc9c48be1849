import { useFormat } from "../../hooks/useFormat.js";
import { LIMITS_FIRST, bestSpeed, describeBest } from "../../services/wording/steady.js";
import { AppText } from "../AppText.js";
import { FigureHeroCard } from "../FigureHeroCard.js";
import { withUnitsAttached } from "../report/Sentence.js";

export const SteadyHeroCard = ({ vehicle, curve }) => {
  const format = useFormat();
  return (
    <FigureHeroCard
      name={vehicle.name}
      {...bestSpeed(curve, format)}
      sentence={withUnitsAttached(describeBest(curve, format))}
    >
      <AppText variant="secondary" center>
        {LIMITS_FIRST}
      </AppText>
    </FigureHeroCard>
  );
};
