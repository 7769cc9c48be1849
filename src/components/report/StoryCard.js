import { STEADY_DRIVING } from "../../services/wording/figures.js";
import { FoldCard } from "./FoldCard.js";
import { Notes } from "./Notes.js";

/**
 * What each cause added, and the trip's total. The largest cause is always shown. The title keeps it from seeming to
 * argue with an answer that is against the usual.
 */
export const StoryCard = ({ causes, total, asides }) => {
  const [title, meaning] =
    causes.length > 0 ? ["Compared with steady driving", [{ text: STEADY_DRIVING }]] : ["In plain words", []];
  const [first, ...others] = [...causes, ...meaning, total, ...asides];
  return (
    <FoldCard icon="text-long" title={title} takeaway={first.text} label="Every cause">
      {others.length > 0 ? <Notes findings={others} /> : null}
    </FoldCard>
  );
};
