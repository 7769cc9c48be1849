import { BACKGROUND_LIMITS, LOCATION_BLOCKS } from "../../services/wording/recording.js";
import { usePhoneStatus } from "../../hooks/usePhoneStatus.js";
import { AppText } from "../AppText.js";
import { Callout, ErrorCallout } from "../Callout.js";
import { Card } from "../Card.js";
import { InfoRow } from "../InfoRow.js";
import { AskForLocation } from "../settings/AskForLocation.js";
import { SettingsButton } from "./SettingsButton.js";

const VERDICTS = {
  unknown: { icon: "cellphone-cog", tone: "secondary", detail: "Not checked" },
  blocked: { icon: "map-marker-off-outline", tone: "danger", detail: "Will not work" },
  limited: { icon: "cellphone-lock", tone: "warning", detail: "May stop with the screen locked" },
  ready: { icon: "cellphone-check", tone: "good", detail: "Set up to record with the screen locked" },
};

const verdictOf = ({ block, limits }) => {
  if (!limits) return "unknown";
  if (block) return "blocked";
  return limits.length > 0 ? "limited" : "ready";
};

export const BackgroundStatusCard = () => {
  const status = usePhoneStatus();
  const { block, limits = [], error, refresh } = status;
  const verdict = verdictOf(status);
  const causes = block ? [LOCATION_BLOCKS[block]] : limits.map((limit) => BACKGROUND_LIMITS[limit]);
  return (
    <Card>
      <InfoRow title="Background recording" {...VERDICTS[verdict]} />
      {causes.map((cause) => (
        <Callout key={cause.title} tone={VERDICTS[verdict].tone} {...cause} />
      ))}
      {verdict === "ready" ? (
        <AppText variant="secondary">
          Some phones have battery rules of their own that no app can see. If a report shows gaps, charge the
          phone while you drive, and leave the app open in the background.
        </AppText>
      ) : null}
      <ErrorCallout error={error} />
      {block === "unasked" ? (
        <AskForLocation onAnswered={refresh} />
      ) : (
        causes.length > 0 && <SettingsButton kind="secondary" page={causes[0].page} />
      )}
    </Card>
  );
};
