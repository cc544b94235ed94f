import { getProtocol } from "./protocols";
import type { LinkDevice } from "./types";

export { type LinkLogEntry, MAX_LOG_ENTRY_COUNT } from "./linkLog";
export { createRangeLink } from "./rangeLink";
export { SCAN_DURATION_MS } from "./scanner";
export type * from "./transport";
export * from "./types";

export const getModelName = ({ protocolId, name }: LinkDevice): string =>
  getProtocol(protocolId).getModelName(name);
