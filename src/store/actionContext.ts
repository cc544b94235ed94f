import type { RangeLink } from "../services/range-link";
import type { RecordStorage } from "../services/storage";
import type { AppState } from "../validation";
import type { Selectors } from "./selectors";
import type { State } from "./state";

export type ActionContext = {
  state: State;
  selectors: Selectors;
  recordStorage: RecordStorage;
  rangeLink: RangeLink;
};

export const createTimestamp = (): string => new Date().toISOString();

/** For changes that take effect even if they cannot be stored: a reading, a setting, the wind. */
export const reportWriteResult = ({ state }: ActionContext, isWritten: boolean): void => {
  if (!isWritten) state.hasWriteFailure.set(true);
};

export const updateAppState = (context: ActionContext, changes: Partial<AppState>): void => {
  const appState = { ...context.state.appState.get(), ...changes };
  context.state.appState.set(appState);
  reportWriteResult(context, context.recordStorage.write("appState", appState));
};

/** Replaces the item that has the same id, or appends `item`. */
export const upsertById = <Item extends { id: string }>(items: Item[], item: Item): Item[] =>
  items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
