import { useElapsedMs } from "../../hooks";
import { formatAge } from "../../units";
import type { Environment } from "../../validation";

export const CONDITIONS_STALE_AFTER_MS = 6 * 3_600_000;

/** Returns the age of conditions that are older than CONDITIONS_STALE_AFTER_MS, otherwise null. */
export const useStaleConditionsAge = ({ updatedAt, fetchedAt }: Environment): string | null => {
  const ageMs = useElapsedMs(fetchedAt ?? updatedAt);
  return ageMs >= CONDITIONS_STALE_AFTER_MS ? formatAge(ageMs) : null;
};
