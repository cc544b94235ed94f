import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text";
import { SegmentedControl, type SegmentedControlProps } from "./SegmentedControl";

export const LabeledSegmentedControl = <Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode => (
  <View className="gap-1">
    <AppText size="small" tone="muted">
      {props.label}
    </AppText>
    <SegmentedControl {...props} />
  </View>
);
