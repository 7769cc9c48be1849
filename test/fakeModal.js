// React Native's Modal as the system shows it. On iOS a modal is still up for a moment after it is hidden, and only
// then is `onDismiss` called. Android removes it at once, and never calls that.
import { createElement, useEffect, useLayoutEffect, useRef } from "react";
import { Platform } from "react-native";

/** `up` counts the modals that the system shows. A test can set `dismissal` to a promise, to keep them up until then. */
export const fakeModals = (globalThis.fakeModals ??= { up: 0, dismissal: null });

export const FakeModal = ({ visible = true, ...props }) => {
  const onDismiss = useRef(null);
  useEffect(() => {
    onDismiss.current = props.onDismiss;
    return () => void (onDismiss.current = null);
  });
  useLayoutEffect(() => {
    if (!visible) return;
    fakeModals.up++;
    return () => {
      if (Platform.OS !== "ios") return void fakeModals.up--;
      Promise.resolve(fakeModals.dismissal).then(() => {
        fakeModals.up--;
        onDismiss.current?.();
      });
    };
  }, [visible]);
  return visible ? createElement("Modal", { visible, ...props }) : null;
};
