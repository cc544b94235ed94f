import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../app-text";
import { IconButton } from "../icon-button";

type Props = {
  title: string;
  accessory?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
};

/** The top safe area and the title row. The caller handles the bottom safe area. */
export const ScreenLayout = ({ title, accessory, onBack, children }: Props): ReactNode => (
  <View className="flex-1 bg-background" style={{ paddingTop: useSafeAreaInsets().top }}>
    <View className={`min-h-14 flex-row items-center pr-4 ${onBack ? "pl-0" : "pl-4"}`}>
      {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
      <AppText isCompact role="heading" size="title" className="flex-1 uppercase">
        {title}
      </AppText>
      {accessory}
    </View>
    {children}
  </View>
);
