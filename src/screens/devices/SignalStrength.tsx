import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../../components/app-text";
import { formatNumber } from "../../units";

const BAR_THRESHOLDS_DBM = [-Infinity, -80, -70, -60];

export const SignalStrength = ({ rssi }: { rssi: number }): ReactNode => (
  <View className="items-end gap-1">
    <View className="flex-row items-end gap-0.5">
      {BAR_THRESHOLDS_DBM.map((threshold, index) => (
        <View
          key={index}
          className={`w-1 ${rssi >= threshold ? "bg-foreground" : "bg-border"}`}
          style={{ height: 4 * (index + 1) }}
        />
      ))}
    </View>
    <AppText isCompact size="small" tone="muted">
      {`${formatNumber(rssi, 0)} dBm`}
    </AppText>
  </View>
);
