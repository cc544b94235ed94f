import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { View } from "react-native";

import { ActionButton } from "../../../components/action-button";
import { useStore, useStoreValue } from "../../../store";
import { type TurretPosition, ZERO_POSITION } from "../../../validation";
import { getClicks, getSolution } from "../solutionDisplay";
import { formatPosition } from "./formatPosition";
import { UndoBar, type UndoOffer } from "./UndoBar";

/** onPress follows onPressOut at once. If it has not by this time, the press was cancelled. */
const PRESS_CANCEL_DELAY_MS = 250;

export const DialButtons = ({ profileId }: { profileId: string }): ReactNode => {
  const { actions, selectors } = useStore();
  const hasClicks = useStoreValue(() => selectors.getSolutionResult()?.kind === "solved");
  const [undoOffer, setUndoOffer] = useState<UndoOffer | null>(null);
  const positionAtPressIn = useRef<TurretPosition | null>(null);
  const pressCancelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const dismissUndo = useCallback(() => setUndoOffer(null), []);
  // Another screen can change the turret unit, which would make the previous position wrong.
  useFocusEffect(useCallback(() => dismissUndo, [dismissUndo]));

  const getDisplayedPosition = (): TurretPosition | null => {
    const solution = getSolution(selectors.getSolutionResult());
    return solution && getClicks(solution, "absolute");
  };

  const capturePosition = (): void => {
    clearTimeout(pressCancelTimer.current);
    positionAtPressIn.current = getDisplayedPosition();
  };

  const scheduleCaptureExpiry = (): void => {
    pressCancelTimer.current = setTimeout(() => {
      positionAtPressIn.current = null;
    }, PRESS_CANCEL_DELAY_MS);
  };

  const changePosition = (position: TurretPosition): void => {
    const message = `Marked: ${formatPosition(position)}`;
    // The second tap of a double tap must not replace the offer to undo the first.
    if (message === undoOffer?.message) return;
    setUndoOffer({ message, undo: actions.setDialedPosition(profileId, position) });
  };

  const markAsDialed = (): void => {
    // A screen reader activates the button without onPressIn.
    const position = positionAtPressIn.current ?? getDisplayedPosition();
    positionAtPressIn.current = null;
    if (position) changePosition(position);
  };

  return (
    <>
      <View className="flex-row gap-2 px-4 py-2">
        <ActionButton
          label="Reset to zero"
          className="flex-[4]"
          onPress={() => changePosition(ZERO_POSITION)}
        />
        <ActionButton
          label="Mark as dialed"
          variant="primary"
          className="flex-[5]"
          isDisabled={!hasClicks}
          onPressIn={capturePosition}
          onPressOut={scheduleCaptureExpiry}
          onPress={markAsDialed}
        />
      </View>
      {undoOffer && <UndoBar offer={undoOffer} onDismiss={dismissUndo} />}
    </>
  );
};
