import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { View } from "react-native";

import { ActionButton } from "../../../components/action-button";
import { useStore, useStoreValue } from "../../../store";
import { isAtZero, type TurretPosition, ZERO_POSITION } from "../../../validation";
import { getClicks, getSolution } from "../solutionDisplay";
import { formatPosition } from "./formatPosition";
import { UndoBar, type UndoOffer } from "./UndoBar";

/** onPress follows onPressOut at once. If it has not by this time, the press was cancelled. */
const PRESS_CANCEL_DELAY_MS = 250;

export const DialButtons = ({ profileId }: { profileId: string }): ReactNode => {
  const { actions, selectors } = useStore();
  const solution = useStoreValue(() => getSolution(selectors.getSolutionResult()));
  const [undoOffer, setUndoOffer] = useState<UndoOffer | null>(null);
  const positionAtPressIn = useRef<TurretPosition | null>(null);
  const pressCancelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const dismissUndo = useCallback(() => setUndoOffer(null), []);
  // Another screen can change the turret unit, which would make the previous position wrong.
  useFocusEffect(useCallback(() => dismissUndo, [dismissUndo]));

  const displayedPosition = solution && getClicks(solution, "absolute");

  const capturePosition = (): void => {
    clearTimeout(pressCancelTimer.current);
    positionAtPressIn.current = displayedPosition;
  };

  const scheduleCaptureExpiry = (): void => {
    pressCancelTimer.current = setTimeout(() => {
      positionAtPressIn.current = null;
    }, PRESS_CANCEL_DELAY_MS);
  };

  const markAsDialed = (): void => {
    // A screen reader activates the button without onPressIn.
    const position = positionAtPressIn.current ?? displayedPosition;
    positionAtPressIn.current = null;
    if (!position) return;
    const undo = actions.setDialedPosition(profileId, position);
    setUndoOffer({ message: `Marked: ${formatPosition(position)}`, undo });
  };

  const resetToZero = (): void => {
    // A second tap must not replace the offer to undo the first.
    if (isAtZero(selectors.getDialedPosition(profileId) ?? ZERO_POSITION)) return;
    const undo = actions.setDialedPosition(profileId, ZERO_POSITION);
    setUndoOffer({ message: "Turrets marked at zero", undo });
  };

  return (
    <>
      <View className="flex-row gap-2 px-4 py-2">
        <ActionButton label="Reset to zero" className="flex-[4]" onPress={resetToZero} />
        <ActionButton
          label="Mark as dialed"
          variant="primary"
          className="flex-[5]"
          isDisabled={solution === null}
          onPressIn={capturePosition}
          onPressOut={scheduleCaptureExpiry}
          onPress={markAsDialed}
        />
      </View>
      {undoOffer && <UndoBar offer={undoOffer} onDismiss={dismissUndo} />}
    </>
  );
};
