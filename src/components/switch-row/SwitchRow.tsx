import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../app-text";

type Props = {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export const SwitchRow = ({ label, description, isOn, onChange }: Props): ReactNode => (
  <Pressable
    role="switch"
    aria-label={label}
    aria-checked={isOn}
    accessibilityHint={description}
    onPress={() => onChange(!isOn)}
    className="min-h-12 flex-row items-center gap-3 active:opacity-60"
  >
    <View className="flex-1">
      <AppText size="large">{label}</AppText>
      <AppText size="small" tone="muted">
        {description}
      </AppText>
    </View>
    <View
      className={`h-9 w-[84px] flex-row border-2 p-[3px] ${isOn ? "justify-end border-foreground" : "justify-start border-muted"}`}
    >
      <View className={`w-11 items-center justify-center ${isOn ? "bg-foreground" : "bg-muted"}`}>
        <AppText isCompact tone="background">
          {isOn ? "ON" : "OFF"}
        </AppText>
      </View>
    </View>
  </Pressable>
);
