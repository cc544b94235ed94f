import { batch } from "@legendapp/state";

import type { RangeReading } from "../validation";
import { type ActionContext, reportWriteResult } from "./actionContext";

export const READING_STALE_AFTER_MS = 5 * 60_000;
const SCAN_WRITE_INTERVAL_MS = 1000;

export type ReadingActions = {
  setReading(reading: RangeReading): void;
  restorePreviousReading(): void;
  /** Writes a scan reading that is waiting for SCAN_WRITE_INTERVAL_MS to elapse. */
  flushReading(): void;
};

export const createReadingActions = (context: ActionContext): ReadingActions => {
  const { state, recordStorage } = context;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const writeReading = (): void => {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const reading = state.lastReading.get();
    if (reading) reportWriteResult(context, recordStorage.write("lastReading", reading));
  };

  return {
    setReading: (reading) => {
      batch(() => {
        state.lastReading.set(reading);
        state.isReadingRestored.set(false);
        state.hasNoTarget.set(false);
      });
      if (reading.source === "binoScan") {
        writeTimer ??= setTimeout(writeReading, SCAN_WRITE_INTERVAL_MS);
      } else {
        writeReading();
      }
    },
    restorePreviousReading: () => state.hasNoTarget.set(false),
    flushReading: () => {
      if (writeTimer !== undefined) writeReading();
    },
  };
};
