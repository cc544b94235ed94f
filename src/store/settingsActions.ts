import { batch } from "@legendapp/state";

import { createDefaultRecords } from "../services/storage";
import type { AppState } from "../validation";
import { type ActionContext, updateAppState } from "./actionContext";
import { resetState } from "./state";

type Preferences = Pick<AppState, "unitSystem" | "adjustMode" | "autoConnect" | "themeName">;

export type SettingsActions = {
  updatePreferences(changes: Partial<Preferences>): void;
  /** Returns false, and keeps the state, if storage cannot be cleared. */
  deleteAllData(): boolean;
};

export const createSettingsActions = (context: ActionContext): SettingsActions => {
  const { state, recordStorage, rangeLink } = context;
  return {
    updatePreferences: (changes) => {
      updateAppState(context, changes);
      if (changes.adjustMode) state.liveAdjustMode.set(changes.adjustMode);
    },
    deleteAllData: () => {
      // Resets the link first, because the end of a scan writes the last reading.
      rangeLink.reset();
      const isCleared = recordStorage.clear();
      if (isCleared) batch(() => resetState(state, createDefaultRecords()));
      return isCleared;
    },
  };
};
