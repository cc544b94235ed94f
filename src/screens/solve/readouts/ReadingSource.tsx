import type { ReactNode } from "react";

import { FittedText } from "../../../components/app-text";
import { useElapsedMs } from "../../../hooks";
import { READING_STALE_AFTER_MS, useStoreValue } from "../../../store";
import { formatAge } from "../../../units";
import type { RangeReading } from "../../../validation";

const SCAN_LIVE_DURATION_MS = 2000;

const SOURCE_LABELS: Record<RangeReading["source"], string> = {
  lrf: "LRF",
  binoScan: "SCAN",
  manual: "MANUAL",
};

const describeAge = (reading: RangeReading, ageMs: number, isRestored: boolean): string => {
  if (isRestored) return formatAge(ageMs, 0);
  if (reading.source !== "binoScan") return formatAge(ageMs);
  return ageMs < SCAN_LIVE_DURATION_MS ? "live" : formatAge(ageMs, 0);
};

export const ReadingSource = ({ maxWidth }: { maxWidth: number }): ReactNode => {
  const isTyping = useStoreValue(({ selectors }) => selectors.isKeypadOpen());
  const isRestored = useStoreValue(({ state }) => state.isReadingRestored.get());
  const reading = useStoreValue(({ selectors }) =>
    selectors.isKeypadOpen() ? null : selectors.getCurrentReading(),
  );
  const ageMs = useElapsedMs(reading?.receivedAt ?? null);

  const lineProps = { maxFontSize: 18, maxWidth };
  if (isTyping)
    return (
      <FittedText {...lineProps} tone="muted">
        {SOURCE_LABELS.manual}
      </FittedText>
    );
  if (!reading) return null;

  const isStale = isRestored || ageMs >= READING_STALE_AFTER_MS;
  return (
    <FittedText {...lineProps} tone={isStale ? "warning" : "muted"}>
      {`${SOURCE_LABELS[reading.source]} ${isStale ? "!" : "·"} ${describeAge(reading, ageMs, isRestored)}`}
    </FittedText>
  );
};
