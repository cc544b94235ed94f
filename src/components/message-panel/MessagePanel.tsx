import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text";

type Props = { illustration: ReactNode; title: string; message: string; children?: ReactNode };

/** An empty or failed state: what is missing, why it matters, and the next action. */
export const MessagePanel = ({ illustration, title, message, children }: Props): ReactNode => (
  <View className="grow items-center justify-center gap-3 px-4 py-4">
    <View className="pb-2">{illustration}</View>
    <AppText role="heading" size="heading" className="text-center">
      {title}
    </AppText>
    <AppText tone="muted" className="text-center">
      {message}
    </AppText>
    {children && <View className="gap-3 self-stretch pt-3">{children}</View>}
  </View>
);
