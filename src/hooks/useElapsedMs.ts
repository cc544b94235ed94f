import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 1000;

/** The time since `timestamp`, updated each second. Returns 0 for a null or future timestamp. */
export const useElapsedMs = (timestamp: string | null): number => {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (timestamp === null) return;
    // Restarting the interval aligns the ticks with whole seconds after a new timestamp.
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timestamp]);
  return timestamp === null ? 0 : Math.max(0, nowMs - Date.parse(timestamp));
};
