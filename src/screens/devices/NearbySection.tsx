import type { ReactNode } from "react";
import { View } from "react-native";

import { HintText } from "../../components/hint-text";
import { Icon } from "../../components/icon";
import { MessagePanel } from "../../components/message-panel";
import { Section } from "../../components/section";
import { useElapsedMs } from "../../hooks";
import {
  isScanRunning,
  type NearbyDevice,
  SCAN_DURATION_MS,
  type ScanState,
} from "../../services/range-link";
import { DeviceRow } from "./DeviceRow";

type Props = { scan: ScanState; devices: readonly NearbyDevice[]; hasFoundNothing: boolean };

const getEmptyText = ({ scan, hasFoundNothing }: Props): { title: string; message: string } => {
  if (isScanRunning(scan)) {
    return { title: "Looking for devices", message: "Press the device's button to wake it." };
  }
  return hasFoundNothing
    ? { title: "No devices found", message: "Wake the device, turn on its Bluetooth, and retry." }
    : { title: "Find your rangefinder", message: "Turn it on and tap Scan." };
};

export const NearbySection = (props: Props): ReactNode => {
  const { scan, devices } = props;
  const isScanning = scan.status === "scanning";
  const elapsedMs = Math.min(useElapsedMs(isScanning ? scan.startedAt : null), SCAN_DURATION_MS);
  const remainingS = Math.round((SCAN_DURATION_MS - elapsedMs) / 1000);
  const progressText = isScanning ? `Scanning… ${remainingS} s` : "Starting…";

  return (
    <Section title="Nearby" accessory={isScanRunning(scan) && <HintText>{progressText}</HintText>}>
      {/* Keeps its height after the scan, so that the rows do not move. */}
      <View className={`h-1.5 ${isScanning ? "bg-border" : "bg-transparent"}`}>
        <View
          className="h-1.5 bg-foreground"
          style={{ width: `${(100 * elapsedMs) / SCAN_DURATION_MS}%` }}
        />
      </View>
      {devices.map((device) => (
        <DeviceRow key={device.id} device={device} rssi={device.rssi} />
      ))}
      {scan.devices.length === 0 && (
        <MessagePanel illustration={<Icon name="lrf" size={72} />} {...getEmptyText(props)} />
      )}
      {scan.devices.length > 0 && devices.length === 0 && (
        <HintText>No new devices. The ones you know are listed above.</HintText>
      )}
    </Section>
  );
};
