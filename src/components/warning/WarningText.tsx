import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text";

type Props = { children: string; isLarge?: boolean; isCompact?: boolean };

/** The "!" accompanies the warning colour, which is close to the text colour in the night theme. */
export const WarningText = ({ children, isLarge = false, isCompact }: Props): ReactNode => {
  const textProps = { tone: "warning", size: isLarge ? "large" : "small", isCompact } as const;
  return (
    <View className="shrink flex-row gap-1">
      <AppText {...textProps} aria-hidden>
        !
      </AppText>
      <AppText {...textProps} role="alert" numberOfLines={isCompact ? 2 : 0} className="shrink">
        {children}
      </AppText>
    </View>
  );
};
