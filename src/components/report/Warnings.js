import { SettingsButton } from "../record/SettingsButton.js";
import { FoldCard } from "./FoldCard.js";
import { Sentence } from "./Sentence.js";

/** How to read this trip's figures is shown, and what to do about it folds. Gaps are most often the battery saver's doing. */
export const Warnings = ({ findings }) =>
  findings.map(({ kind, title, text, caveat }) => {
    const isBatterySaver = kind === "gaps" || kind === "interrupted";
    return (
      <FoldCard key={kind} isWarning icon="alert-outline" tone="warning" title={title} takeaway={text}>
        {caveat || isBatterySaver ? (
          <>
            {caveat ? <Sentence variant="secondary" tone="text" text={caveat} /> : null}
            {isBatterySaver ? <SettingsButton title="Open battery settings" kind="plain" /> : null}
          </>
        ) : null}
      </FoldCard>
    );
  });
