import { FoldCard } from "./FoldCard.js";
import { Notes } from "./Notes.js";
import { Sentence } from "./Sentence.js";

/** What each cause added to steady driving, and the trip's total. The largest cause is always shown. */
export const StoryCard = ({ causes, total, asides }) => {
  const [first, ...others] = [...causes, total, ...asides];
  return (
    <FoldCard icon="text-long" title="In plain words" takeaway={first.text} label="Every cause">
      {others.length > 0 ? (
        <>
          <Notes findings={others} />
          {causes.length > 0 ? (
            <Sentence
              variant="caption"
              text="What was added is on top of steady driving, not of your usual trip."
            />
          ) : null}
        </>
      ) : null}
    </FoldCard>
  );
};
