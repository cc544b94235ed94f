import type { ReactNode, Ref } from "react";
import { View } from "react-native";

import { AppText } from "../app-text";
import { WarningText } from "../warning";

type Props = { ref: Ref<View>; label: string; error: string | undefined; children: ReactNode };

export const FieldFrame = ({ ref, label, error, children }: Props): ReactNode => (
  <View ref={ref} collapsable={false} className="gap-1">
    <AppText size="small" tone={error ? "warning" : "muted"}>
      {label}
    </AppText>
    {children}
    {error !== undefined && <WarningText>{error}</WarningText>}
  </View>
);
