import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text";

type Props = { title: string; accessory?: ReactNode; children: ReactNode };

export const Section = ({ title, accessory, children }: Props): ReactNode => (
  <View className="gap-2">
    <View className="flex-row items-center justify-between gap-3 border-b-2 border-border pb-1">
      <AppText role="heading" className="shrink uppercase">
        {title}
      </AppText>
      {accessory}
    </View>
    {children}
  </View>
);
