import { useFormat } from "../../hooks/useFormat.js";
import { bestSpeed, describeBest } from "../../services/wording/steady.js";
import { FigureHeroCard } from "../FigureHeroCard.js";
import { withUnitsAttached } from "../report/Sentence.js";

export const SteadyHeroCard = ({ vehicle, curve }) => {
  const format = useFormat();
  return (
    <FigureHeroCard
      name={vehicle.name}
      lead="Best steady speed"
      {...bestSpeed(curve, format)}
      sentence={withUnitsAttached(describeBest(curve, format))}
    />
  );
};
