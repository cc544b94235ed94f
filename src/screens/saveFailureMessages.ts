import { WRITE_FAILURE_MESSAGE } from "../components/warning";
import type { SaveProfileResult } from "../store";
import { MAX_PROFILE_COUNT } from "../validation";

export const SAVE_FAILURE_MESSAGES: Record<Exclude<SaveProfileResult, "saved">, string> = {
  limitReached: `Maximum ${MAX_PROFILE_COUNT} profiles`,
  writeFailed: WRITE_FAILURE_MESSAGE,
};
