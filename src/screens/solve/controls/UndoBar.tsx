import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { ActionButton } from "../../../components/action-button";
import { AppText } from "../../../components/app-text";

const UNDO_DURATION_MS = 6000;

export type UndoOffer = { message: string; undo: () => void };

type Props = { offer: UndoOffer; onDismiss: () => void };

/** Overlays the row above the dial buttons, so that nothing moves. */
export const UndoBar = ({ offer, onDismiss }: Props): ReactNode => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(offer.message);
    const timer = setTimeout(onDismiss, UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [offer, onDismiss]);

  return (
    <View className="absolute bottom-[68px] left-4 right-4 flex-row bg-surface">
      <View className="flex-1 justify-center border-y-2 border-l-2 border-foreground px-3">
        <AppText isCompact numberOfLines={2} size="small">
          {offer.message}
        </AppText>
      </View>
      <ActionButton
        isSmall
        label="Undo"
        className="w-24"
        onPress={() => {
          offer.undo();
          onDismiss();
        }}
      />
    </View>
  );
};
