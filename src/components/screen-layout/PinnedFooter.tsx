import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const PinnedFooter = ({ children }: { children: ReactNode }): ReactNode => (
  <View className="border-t-2 border-border" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
    <View className="gap-2 px-4 py-2">{children}</View>
  </View>
);
