import { useEffect, useState } from "react";
import { NOTICE_MS } from "../constants/motion.js";
import { useAction } from "../hooks/useAction.js";
import { useSpokenOnIos } from "../hooks/useSpokenOnIos.js";
import { copyText } from "../services/device/clipboard.js";
import { Button } from "./Button.js";
import { ErrorCallout } from "./Callout.js";

/** Copies `text`, and says so on itself, since a sheet would hide a pill. `title` is such as "Copy the key". */
export const CopyButton = ({ text, title, onCopied, ...buttonProps }) => {
  const [copiedText, setCopiedText] = useState(null);
  const copy = useAction(async () => {
    await copyText(text);
    setCopiedText(text);
    onCopied?.();
  });
  const isCopied = copiedText === text;
  useSpokenOnIos(isCopied ? "Copied" : null);

  // Something else may be copied next.
  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setCopiedText(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <>
      <Button
        title={isCopied ? "Copied" : title}
        icon={isCopied ? "check" : "content-copy"}
        kind="secondary"
        aria-live="polite"
        onPress={copy.run}
        {...buttonProps}
      />
      <ErrorCallout title="It was not copied" error={copy.error} />
    </>
  );
};
