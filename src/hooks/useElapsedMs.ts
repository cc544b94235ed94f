import { useCallback, useSyncExternalStore } from "react";

const SECOND_MS = 1000;

const computeElapsedMs = (timestamp: string | null): number => {
  const elapsedMs = timestamp === null ? 0 : Math.max(0, Date.now() - Date.parse(timestamp));
  return Math.floor(elapsedMs / SECOND_MS) * SECOND_MS;
};

/** The time since `timestamp`, in whole seconds. Returns 0 for a null or future timestamp. */
export const useElapsedMs = (timestamp: string | null): number => {
  const subscribe = useCallback(
    (onTick: () => void) => {
      // Each new timestamp restarts the interval, which aligns the ticks with its seconds.
      const timer = timestamp === null ? undefined : setInterval(onTick, SECOND_MS);
      return () => clearInterval(timer);
    },
    [timestamp],
  );
  return useSyncExternalStore(subscribe, () => computeElapsedMs(timestamp));
};
