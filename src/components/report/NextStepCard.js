import { FoldCard } from "./FoldCard.js";
import { MoreLink } from "./MoreLink.js";
import { Sentence } from "./Sentence.js";

export const NextStepCard = ({ nextStep: { kind, title, text, detail, stretch }, onStretch }) => (
  <FoldCard
    testID="nextStep"
    icon={kind === "nextStep" ? "lightbulb-on-outline" : "check-circle-outline"}
    tone="good"
    isProminent
    title={title}
    takeaway={text}
  >
    {detail || stretch ? (
      <>
        {detail ? <Sentence variant="secondary" text={detail} /> : null}
        {stretch ? <MoreLink title="See that moment" onPress={() => onStretch(stretch)} /> : null}
      </>
    ) : null}
  </FoldCard>
);
