import type { DialedPosition, TurretPosition } from "../validation";
import { type ActionContext, createTimestamp, reportWriteResult } from "./actionContext";

export type DialActions = {
  /** Records `position`, in absolute clicks. Returns the function that undoes the change. */
  setDialedPosition(profileId: string, position: TurretPosition): () => void;
  /** Returns false, and changes nothing, if the stored record cannot be removed. */
  removeDialedPosition(profileId: string): boolean;
};

export const createDialActions = (context: ActionContext): DialActions => {
  const { state, selectors, recordStorage } = context;

  const replaceInState = (profileId: string, position: DialedPosition | null): void => {
    const others = state.dialedPositions.get().filter((other) => other.profileId !== profileId);
    state.dialedPositions.set(position ? [...others, position] : others);
  };

  const applyPosition = (profileId: string, position: DialedPosition | null): void => {
    replaceInState(profileId, position);
    const isWritten = position
      ? recordStorage.write("dialedPosition", position, profileId)
      : recordStorage.remove("dialedPosition", profileId);
    reportWriteResult(context, isWritten);
  };

  return {
    setDialedPosition: (profileId, { elevClicks, windClicks }) => {
      const previous = selectors.getDialedPosition(profileId);
      applyPosition(profileId, { profileId, elevClicks, windClicks, updatedAt: createTimestamp() });
      return () => applyPosition(profileId, previous);
    },
    removeDialedPosition: (profileId) => {
      const isRemoved = recordStorage.remove("dialedPosition", profileId);
      if (isRemoved) replaceInState(profileId, null);
      return isRemoved;
    },
  };
};
