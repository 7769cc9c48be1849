import { useFormat } from "../../hooks/useFormat.js";
import { savedInWords } from "../../services/wording/saved.js";
import { FoldCard } from "../report/FoldCard.js";
import { Sentence } from "../report/Sentence.js";

const LOOKS = {
  saved: { icon: "piggy-bank-outline", tone: "good" },
  grown: { icon: "trending-up", tone: "warning" },
  unclear: { icon: "trending-neutral" },
};

/** What has been `saved` since the first weeks. It draws nothing until that can be told. */
export const SavedCard = ({ saved }) => {
  const format = useFormat();
  if (!saved) return null;
  const { title, text, detail } = savedInWords(saved, format);
  return (
    <FoldCard
      {...LOOKS[saved.verdict]}
      title={title}
      takeaway={text}
      isProminent={saved.verdict !== "unclear"}
      label="Since your first weeks: details"
    >
      {detail.map((paragraph) => (
        <Sentence key={paragraph} variant="secondary" text={paragraph} />
      ))}
    </FoldCard>
  );
};
