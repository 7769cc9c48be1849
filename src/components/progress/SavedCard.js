import { useCallback } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { loadSaved } from "../../services/trips/loadSaved.js";
import { savedInWords } from "../../services/wording/saved.js";
import { ErrorCallout } from "../Callout.js";
import { FoldCard } from "../report/FoldCard.js";
import { Sentence } from "../report/Sentence.js";

const LOOKS = {
  saved: { icon: "piggy-bank-outline", tone: "good" },
  grown: { icon: "trending-up", tone: "warning" },
  unclear: { icon: "trending-neutral" },
};

/** What has been saved since the first weeks, once that can be told. It has its own read, so the sum need not wait for it. */
export const SavedCard = ({ vehicleId }) => {
  const format = useFormat();
  const { data: saved, error } = useStored(
    useCallback((storage) => loadSaved(storage, vehicleId), [vehicleId]),
  );
  if (!saved) return <ErrorCallout title="What you have saved could not be loaded" error={error} />;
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
