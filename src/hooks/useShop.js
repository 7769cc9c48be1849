import { useEffect, useState } from "react";
import { shop } from "../services/runtime/credits.js";
import { announce } from "../stores/noticeStore.js";
import { countOf } from "../utils/format.js";
import { useAction } from "./useAction.js";

const NEWS = {
  purchased: "Your credits were added.",
  pending: "Your payment is pending. The credits arrive once it clears.",
  unfinished: "An earlier purchase of this pack was still open. Check your balance before buying again.",
};

/** `packs` answers as `useStored` does. Buying and restoring share one action, so only one runs at a time. */
export const useShop = () => {
  const [answer, setAnswer] = useState({});
  const [attempt, setAttempt] = useState(0);
  const action = useAction((task) => task());

  useEffect(() => {
    shop.getPacks().then(
      (data) => setAnswer({ data }),
      (error) => setAnswer({ error }),
    );
  }, [attempt]);

  return {
    packs: {
      ...answer,
      retry: () => {
        setAnswer({});
        action.clearError();
        setAttempt(attempt + 1);
      },
    },
    busy: action.busy,
    error: action.error,
    buy: (pack) =>
      action.run(async () => {
        const news = NEWS[await shop.buy(pack.id)];
        if (news) announce(news);
      }),
    restore: () =>
      action.run(async () => {
        const added = await shop.restore();
        announce(added ? `${countOf(added, "credit")} restored.` : "Your credits are up to date.");
      }),
  };
};
