import { ChartCard } from "./ChartCard.js";
import { FoldCard } from "./FoldCard.js";
import { Sentence } from "./Sentence.js";

const TITLE = "In plain words";

/** What each cause added to steady driving, with its cost where there is a price. The largest is always shown. */
export const StoryCard = ({ findings: [first, ...others] }) =>
  others.length === 0 ? (
    <ChartCard title={TITLE} takeaway={first.text} />
  ) : (
    <FoldCard title={TITLE} takeaway={first.text} label="Every cause">
      {others.map(({ title, text }) => (
        <Sentence key={title} variant="secondary" text={text} />
      ))}
    </FoldCard>
  );
