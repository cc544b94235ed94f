import { Buffer } from "buffer";

export const MAX_LOG_ENTRY_COUNT = 200;

export type LinkLogEntry = {
  sequenceNumber: number;
  timestampMs: number;
  kind: "scan" | "link" | "rx" | "tx" | "decoded" | "malformed";
  text: string;
};

/**
 * Users share this log, so callers pass no device id, advertised name or native error message:
 * each can contain a device address.
 */
export type LinkLog = {
  append(kind: LinkLogEntry["kind"], text: string): void;
  getEntries(): readonly LinkLogEntry[];
  clear(): void;
};

export const formatHex = (bytes: Uint8Array): string =>
  Buffer.from(bytes)
    .toString("hex")
    .toUpperCase()
    .replace(/..(?!$)/g, "$& ");

export const createLinkLog = (): LinkLog => {
  let entries: readonly LinkLogEntry[] = [];
  let sequenceNumber = 0;
  return {
    append: (kind, text) => {
      const entry = { sequenceNumber: sequenceNumber++, timestampMs: Date.now(), kind, text };
      entries = [...entries.slice(1 - MAX_LOG_ENTRY_COUNT), entry];
    },
    getEntries: () => entries,
    clear: () => {
      entries = [];
    },
  };
};
