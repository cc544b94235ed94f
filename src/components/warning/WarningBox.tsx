import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { AppText } from "../app-text";
import { WarningText } from "./WarningText";

type Props = { title: string; message?: string; children?: ReactNode };

export const WarningBox = ({ title, message, children }: Props): ReactNode => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View className="gap-2 border-2 border-warning bg-background p-2">
      <WarningText isLarge={message !== undefined}>{title}</WarningText>
      {message !== undefined && <AppText size="small">{message}</AppText>}
      {children}
    </View>
  );
};
