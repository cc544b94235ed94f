import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "../../hooks/useBackButton";
import { SCRIM_OPACITY } from "../../theme";
import { ActionButton } from "../action-button";
import { AppText } from "../app-text";
import type { DialogRequest } from "./types";

type Props = { request: DialogRequest<unknown>; onClose: (value: unknown) => void };

export const DialogSheet = ({ request, onClose }: Props): ReactNode => {
  const { title, message, actions = [], cancelLabel = actions.length ? "Cancel" : "OK" } = request;
  const insets = useSafeAreaInsets();
  const cancelDialog = (): void => onClose(null);
  useBackButton(cancelDialog);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      className="absolute inset-0 justify-end"
      style={{ paddingTop: insets.top }}
    >
      <Pressable
        aria-hidden
        onPress={cancelDialog}
        className="absolute inset-0 bg-scrim"
        style={{ opacity: SCRIM_OPACITY }}
      />
      <View
        className="shrink border-t-2 border-foreground bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <ScrollView bounces={false} contentContainerClassName="gap-3 p-4">
          <AppText role="heading" size="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText tone="muted">{message}</AppText>}
          {actions.map(({ value, ...buttonProps }) => (
            <ActionButton key={buttonProps.label} {...buttonProps} onPress={() => onClose(value)} />
          ))}
          <ActionButton label={cancelLabel} variant="subtle" onPress={cancelDialog} />
        </ScrollView>
      </View>
    </View>
  );
};
