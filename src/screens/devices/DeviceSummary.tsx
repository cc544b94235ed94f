import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../../components/app-text";
import { HintText } from "../../components/hint-text";
import { Icon } from "../../components/icon";
import { getModelName, type LinkDevice, type LinkStatus } from "../../services/range-link";
import type { DeviceKind } from "../../validation";
import { SignalStrength } from "./SignalStrength";

export const KIND_LABELS: Record<DeviceKind, string> = { lrf: "Rangefinder", bino: "Binoculars" };

export const STATUS_LABELS: Record<LinkStatus, string> = {
  disconnected: "Disconnected",
  connecting: "Connecting",
  connected: "Connected",
  lost: "Lost",
};

type Props = { device: LinkDevice; status: LinkStatus; rssi: number | null };

export const DeviceSummary = ({ device, status, rssi }: Props): ReactNode => (
  <View className="flex-1 flex-row items-center gap-2 p-2">
    <Icon name={device.kind} size={36} />
    <View className="flex-1">
      <View className="flex-row items-center justify-between gap-2">
        <View className="shrink">
          <AppText size="large">{getModelName(device)}</AppText>
          {/* The advertised name tells two units of one model apart. */}
          {device.name !== "" && <HintText>{device.name}</HintText>}
        </View>
        {rssi !== null && <SignalStrength rssi={rssi} />}
      </View>
      <AppText size="small" tone={status === "lost" ? "warning" : "muted"}>
        {`${KIND_LABELS[device.kind]} · ${STATUS_LABELS[status]}`}
      </AppText>
    </View>
  </View>
);
