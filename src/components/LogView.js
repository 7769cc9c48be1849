import { useState } from "react";
import { useAction } from "../hooks/useAction.js";
import { clearLog, log, shareLog } from "../services/runtime/log.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { ErrorCallout } from "./Callout.js";
import { Card } from "./Card.js";

/** Needs neither the database nor the navigator, so it also works where the app has failed. */
export const LogView = () => {
  const [text, setText] = useState(log.read);
  const share = useAction(shareLog);
  const clear = useAction(() => {
    clearLog();
    setText("");
  });
  return (
    <>
      <AppText tone="secondary">
        What the app did lately, newest first, with the seconds since the entry before. It holds no date, time
        of day, position, name or adapter id, and leaves this phone only if you share it.
      </AppText>
      <Button title="Share the log" icon="share-variant" disabled={!text} onPress={share.run} />
      <ErrorCallout title="The log could not be shared" error={share.error} />
      <Button title="Clear the log" kind="plain" disabled={!text} onPress={clear.run} />
      <ErrorCallout title="The log could not be cleared" error={clear.error} />
      <Card>
        <AppText variant="caption" tone="text" selectable mono>
          {text.trim() || "Nothing yet. Come back here if something goes wrong."}
        </AppText>
      </Card>
    </>
  );
};
