import { useRef, useState } from "react";

/** Runs an async action one at a time, so a double tap acts once, and keeps its failure for the screen to show. */
export const useAction = (action) => {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  const run = async (...values) => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await action(...values);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
    } finally {
      running.current = false;
    }
  };

  return { ...state, run, clearError: () => setState((current) => ({ ...current, error: null })) };
};
