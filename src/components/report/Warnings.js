import { Callout } from "../Callout.js";
import { SettingsButton } from "../record/SettingsButton.js";

/** What to know before trusting this trip's figures. Gaps are most often the battery saver's doing. */
export const Warnings = ({ findings }) =>
  findings.map(({ kind, title, text, caveat }) => (
    <Callout key={kind} tone="warning" title={title} message={caveat ? `${text} ${caveat}` : text}>
      {kind === "gaps" || kind === "interrupted" ? (
        <SettingsButton title="Open battery settings" kind="plain" />
      ) : null}
    </Callout>
  ));
