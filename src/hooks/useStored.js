import { useEffect, useState } from "react";
import { putFirst } from "../services/runtime/screenReads.js";
import { storage } from "../services/runtime/storage.js";

/**
 * Reads from storage, and again after every change to it. `load(storage)` must keep its identity
 * between renders. `data` is undefined until the first answer to this `load`.
 */
export const useStored = (load) => {
  const [answer, setAnswer] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let latest = 0;
    const read = async () => {
      const turn = ++latest;
      const result = await putFirst(
        load(storage).then(
          (data) => ({ data }),
          (error) => ({ error }),
        ),
      );
      if (turn === latest) setAnswer({ load, ...result });
    };
    read();
    const unsubscribe = storage.connection.subscribe(read);
    return () => {
      latest++;
      unsubscribe();
    };
  }, [load, attempt]);

  const { data, error } = answer?.load === load ? answer : {};
  return { data, error, retry: () => setAttempt(attempt + 1) };
};
