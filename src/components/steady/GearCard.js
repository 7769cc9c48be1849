import { useFormat } from "../../hooks/useFormat.js";
import { describeGear } from "../../services/wording/steady.js";
import { FoldCard } from "../report/FoldCard.js";
import { Sentence, withUnitsAttached } from "../report/Sentence.js";

export const GearCard = ({ gear }) => {
  const { title, text } = describeGear(gear, useFormat());
  return (
    <FoldCard icon="car-shift-pattern" tone="good" title={withUnitsAttached(title)}>
      <Sentence variant="secondary" text={text} />
    </FoldCard>
  );
};
