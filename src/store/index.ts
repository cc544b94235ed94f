export type { Store } from "./createStore";
export type { KeypadEntry, KeypadField, KeypadKey } from "./keypadEntry";
export type { SaveProfileResult } from "./profileActions";
export { READING_STALE_AFTER_MS } from "./readingActions";
export type { SolverContext } from "./selectors";
export { StoreProvider, useStore, useStoreValue } from "./StoreProvider";
