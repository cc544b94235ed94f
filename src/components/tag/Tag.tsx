import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text";

const VARIANTS = {
  filled: { className: "border-foreground bg-foreground", tone: "background" },
  outlined: { className: "border-muted bg-transparent", tone: "muted" },
  warning: { className: "border-warning bg-transparent", tone: "warning" },
  plain: { className: "border-transparent bg-transparent", tone: "muted" },
} as const;

export type TagVariant = keyof typeof VARIANTS;

type Props = { label: string; variant?: TagVariant };

export const Tag = ({ label, variant = "filled" }: Props): ReactNode => (
  <View className={`border px-1 ${VARIANTS[variant].className}`}>
    <AppText isCompact size="small" tone={VARIANTS[variant].tone}>
      {label}
    </AppText>
  </View>
);
