import { observe } from "@legendapp/state";
import { useEffect, useState } from "react";

import { type Store, useStore } from "../store";

/**
 * Like useStoreValue, but a change is applied after the next frame. For secondary content whose
 * rendering must not delay the clicks. `select` must be a module-level function.
 */
export const useStoreValueAfterPaint = <Value>(select: (store: Store) => Value): Value => {
  const store = useStore();
  const [value, setValue] = useState(() => select(store));

  useEffect(() => {
    let frameRequest: number | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cancelUpdate = (): void => {
      if (frameRequest !== undefined) cancelAnimationFrame(frameRequest);
      clearTimeout(timer);
    };
    const unsubscribe = observe(() => {
      const latestValue = select(store);
      cancelUpdate();
      // The frame callback runs before the paint, and the timer after it.
      frameRequest = requestAnimationFrame(() => {
        timer = setTimeout(() => setValue(latestValue));
      });
    });
    return () => {
      unsubscribe();
      cancelUpdate();
    };
  }, [store, select]);

  return value;
};
