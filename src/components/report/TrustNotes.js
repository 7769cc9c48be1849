import { Callout } from "../Callout.js";
import { SettingsButton } from "../record/SettingsButton.js";

/** How far this trip's figures can be trusted. Gaps are most often the battery saver's doing. */
export const TrustNotes = ({ notes }) =>
  notes.map(({ kind, text }) => (
    <Callout key={text} tone={kind === "gaps" ? "warning" : "accentText"} message={text}>
      {kind === "gaps" ? <SettingsButton title="Open battery settings" kind="plain" /> : null}
    </Callout>
  ));
