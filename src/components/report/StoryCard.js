import { FoldCard } from "./FoldCard.js";
import { NoteCard } from "./NoteCard.js";
import { Sentence } from "./Sentence.js";

const TITLE = "In plain words";

/** What each cause added to steady driving, with its cost where there is a price. The largest is always shown. */
export const StoryCard = ({ findings: [first, ...others] }) =>
  others.length === 0 ? (
    <NoteCard title={TITLE} takeaway={first.text} />
  ) : (
    <FoldCard title={TITLE} takeaway={first.text} label="Every cause">
      {others.map(({ title, text }) => (
        <Sentence key={title} variant="secondary" text={text} />
      ))}
      <Sentence variant="caption" text="Each amount is on top of steady driving, not of your usual trip." />
    </FoldCard>
  );
