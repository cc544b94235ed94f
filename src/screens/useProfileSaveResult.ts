import { useEffect, useEffectEvent, useState } from "react";

import { useDiscardPrompt } from "../hooks";
import type { SaveProfileResult } from "../store";
import { SAVE_FAILURE_MESSAGES } from "./saveFailureMessages";

type SaveState = { failureMessage: string | null; setSaveResult(result: SaveProfileResult): void };

/** For a screen that saves a profile: guards unsaved edits, and calls `onSaved` after a success. */
export const useProfileSaveResult = (isDirty: boolean, onSaved: () => void): SaveState => {
  const [saveResult, setSaveResult] = useState<SaveProfileResult | null>(null);
  const isSaved = saveResult === "saved";
  useDiscardPrompt(isDirty && !isSaved);

  // Runs in an effect, so that the discard prompt is off before `onSaved` leaves the screen.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  const failureMessage = saveResult === null || isSaved ? null : SAVE_FAILURE_MESSAGES[saveResult];
  return { failureMessage, setSaveResult };
};
