import type { LinkLogEntry } from "../../services/range-link";

/** The UTC time of day. A local time would reveal the user's time zone. */
export const formatEntryHeader = ({ timestampMs, kind }: LinkLogEntry): string =>
  `${new Date(timestampMs).toISOString().slice(11, 23)} ${kind.toUpperCase()}`;

export const formatLinkLog = (entries: readonly LinkLogEntry[]): string =>
  [
    "Turretline link log (times in UTC)",
    ...entries.map((entry) => `${formatEntryHeader(entry)} ${entry.text}`),
  ].join("\n");
