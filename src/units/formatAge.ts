import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { FormatDistanceToken } from "date-fns/locale";

const MINUTE_MS = 60_000;

const UNIT_ABBREVIATIONS: Partial<Record<FormatDistanceToken, string>> = {
  xSeconds: "s",
  xMinutes: "min",
  xHours: "h",
  xDays: "d",
  xMonths: "mo",
  xYears: "yr",
};

/** "just now" below `thresholdMs`, otherwise "3 min ago". */
export const formatAge = (ageMs: number, thresholdMs: number = MINUTE_MS): string =>
  ageMs < thresholdMs
    ? "just now"
    : formatDistanceStrict(0, ageMs, {
        roundingMethod: "floor",
        locale: { formatDistance: (token, count) => `${count} ${UNIT_ABBREVIATIONS[token]} ago` },
      });
