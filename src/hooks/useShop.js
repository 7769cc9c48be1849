import { useEffect, useRef, useState } from "react";
import { shop } from "../services/runtime/credits.js";
import { announce } from "../stores/noticeStore.js";
import { countOf } from "../utils/format.js";
import { useAction } from "./useAction.js";
import { useOnReconnect } from "./useOnReconnect.js";

/** A store can answer between the two taps of a double tap, which would then buy twice. */
const DOUBLE_TAP_MS = 1000;

const NEWS = {
  purchased: "Your credits were added.",
  pending: "Your payment is pending. The credits arrive once it clears.",
  unconfirmed: "The store confirmed no purchase. If you paid, the credits arrive by themselves.",
  unfinished: "An earlier purchase of this pack was still open. Check your balance before buying again.",
};

/** `packs` answers as `useStored` does. Buying and restoring share one action, so only one runs at a time. */
export const useShop = () => {
  const [answer, setAnswer] = useState({});
  const [attempt, setAttempt] = useState(0);
  const action = useAction((task) => task());
  const boughtAtMs = useRef(0);

  useEffect(() => {
    shop.getPacks().then(
      (data) => setAnswer({ data }),
      (error) => setAnswer({ error }),
    );
  }, [attempt]);

  const retry = () => {
    setAnswer({});
    action.clearError();
    setAttempt(attempt + 1);
  };
  useOnReconnect(() => (answer.error ?? action.error)?.offline && retry());

  return {
    packs: { ...answer, retry },
    busy: action.busy,
    error: action.error,
    buy: (pack) =>
      action.run(async () => {
        if (Math.abs(Date.now() - boughtAtMs.current) < DOUBLE_TAP_MS) return;
        const state = await shop.buy(pack.id);
        if (state === "cancelled") return;
        boughtAtMs.current = Date.now();
        announce(NEWS[state]);
      }),
    restore: () =>
      action.run(async () => {
        const added = await shop.restore();
        announce(added ? `${countOf(added, "credit")} restored.` : "Your credits are up to date.");
      }),
  };
};
