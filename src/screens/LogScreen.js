import { useState } from "react";
import { AppText } from "../components/AppText.js";
import { Button } from "../components/Button.js";
import { ErrorCallout } from "../components/Callout.js";
import { Card } from "../components/Card.js";
import { Page } from "../components/Page.js";
import { useAction } from "../hooks/useAction.js";
import { log, shareLog } from "../services/runtime/log.js";

export const LogScreen = () => {
  const [text] = useState(log.read);
  const share = useAction(shareLog);
  return (
    <Page title="Troubleshooting log" back>
      <AppText tone="secondary">
        What the app did lately, newest first. It holds the times of trips, but no position, name or adapter
        id, and leaves this phone only if you share it.
      </AppText>
      <Button title="Share the log" icon="share-variant" disabled={!text} onPress={share.run} />
      <ErrorCallout title="The log could not be shared" error={share.error} />
      <Card>
        <AppText variant="caption" tone="text" selectable mono>
          {text.trim() || "Nothing yet. Come back here if something goes wrong."}
        </AppText>
      </Card>
    </Page>
  );
};
