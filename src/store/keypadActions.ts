import { batch } from "@legendapp/state";

import type { Target } from "../validation";
import { type ActionContext, createTimestamp } from "./actionContext";
import {
  applyKeypadKey,
  createKeypadEntry,
  type KeypadEntry,
  type KeypadField,
  type KeypadKey,
  parseKeypadEntry,
} from "./keypadEntry";
import { READING_STALE_AFTER_MS, type ReadingActions } from "./readingActions";

export type KeypadActions = {
  /** Opens the keypad, or moves the cursor if it is open. */
  selectKeypadField(field: KeypadField): void;
  pressKeypadKey(key: KeypadKey): void;
  /** Returns false, and leaves the keypad open, if the range is empty. */
  submitKeypad(): boolean;
  closeKeypad(): void;
  setManualTarget(target: Target): void;
};

export const createKeypadActions = (
  { state, selectors }: ActionContext,
  { setReading }: ReadingActions,
): KeypadActions => {
  const createEntry = (field: KeypadField): KeypadEntry => {
    const reading = selectors.getCurrentReading();
    const { unitSystem } = state.appState.get();
    if (!reading) return createKeypadEntry("range", null, 0, unitSystem);

    const wasTypedRecently =
      reading.source === "manual" &&
      !state.isReadingRestored.get() &&
      Date.now() - Date.parse(reading.receivedAt) < READING_STALE_AFTER_MS;
    const angleDeg = wasTypedRecently ? reading.angleDeg : 0;
    return createKeypadEntry(field, reading.distanceM, angleDeg, unitSystem);
  };

  const closeKeypad = (): void => state.keypadEntry.set(null);

  const setManualTarget = (target: Target): void =>
    batch(() => {
      setReading({ ...target, source: "manual", receivedAt: createTimestamp() });
      closeKeypad();
    });

  return {
    selectKeypadField: (activeField) => {
      const entry = state.keypadEntry.get();
      state.keypadEntry.set(
        entry ? { ...entry, activeField, selection: "all" } : createEntry(activeField),
      );
    },
    pressKeypadKey: (key) => {
      const entry = state.keypadEntry.get();
      if (entry) state.keypadEntry.set(applyKeypadKey(entry, key));
    },
    submitKeypad: () => {
      const entry = state.keypadEntry.get();
      const target = entry && parseKeypadEntry(entry);
      if (target) setManualTarget(target);
      return target !== null;
    },
    closeKeypad,
    setManualTarget,
  };
};
