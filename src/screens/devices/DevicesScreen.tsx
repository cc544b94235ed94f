import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { ScreenLayout } from "../../components/screen-layout";
import { Section } from "../../components/section";
import { isScanRunning } from "../../services/range-link";
import { useStore, useStoreValue } from "../../store";
import { useAppNavigation } from "../routes";
import { ConnectedCard } from "./ConnectedCard";
import { DeviceRow } from "./DeviceRow";
import { FailureNotice } from "./FailureNotice";
import { NearbySection } from "./NearbySection";
import { SupportedDevices } from "./SupportedDevices";

export const DevicesScreen = (): ReactNode => {
  const navigation = useAppNavigation();
  const { rangeLink } = useStore().services;
  const link = useStoreValue(({ state }) => state.link.get());
  const scan = useStoreValue(({ state }) => state.scan.get());
  const knownDevices = useStoreValue(({ state }) => state.knownDevices.get());

  const connectedDevice = link.status === "connected" ? link.device : null;
  const listedKnownDevices = knownDevices.filter(({ id }) => id !== connectedDevice?.id);
  const newDevices = scan.devices.filter(
    ({ id }) => !knownDevices.some((known) => known.id === id),
  );
  const failure = scan.failure ?? (link.isRetrying ? null : link.failure);
  const hasDevices = knownDevices.length + scan.devices.length > 0;
  const hasScanToShow = scan.status !== "idle" || scan.devices.length > 0;
  const hasFoundNothing = scan.status === "finished" && scan.devices.length === 0;
  const startLabel = hasFoundNothing || scan.failure ? "Retry" : "Scan";

  return (
    <ScreenLayout
      title="Devices"
      accessory={
        <ActionButton
          isSmall
          variant="subtle"
          label="Link log"
          className="min-w-24"
          onPress={() => navigation.navigate("LinkLog")}
        />
      }
    >
      <ScrollView contentContainerClassName="grow gap-5 px-4 pb-2">
        {connectedDevice && (
          <Section title="Connected">
            <ConnectedCard device={connectedDevice} link={link} />
          </Section>
        )}
        {listedKnownDevices.length > 0 && (
          <Section title="Known">
            {listedKnownDevices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                rssi={scan.devices.find(({ id }) => id === device.id)?.rssi ?? null}
                isKnown
              />
            ))}
          </Section>
        )}
        {(!failure || hasScanToShow) && (
          <NearbySection scan={scan} devices={newDevices} hasFoundNothing={hasFoundNothing} />
        )}
        {failure && !hasDevices && <FailureNotice failure={failure} isMainContent />}
        <SupportedDevices />
      </ScrollView>
      <View className="max-h-[70%] gap-2 px-4 py-2">
        {failure && hasDevices && (
          <ScrollView bounces={false}>
            <FailureNotice failure={failure} />
          </ScrollView>
        )}
        {isScanRunning(scan) ? (
          <ActionButton label="Stop scan" onPress={() => rangeLink.stopScan()} />
        ) : (
          <ActionButton
            label={startLabel}
            variant={connectedDevice ? "secondary" : "primary"}
            onPress={() => rangeLink.scan()}
          />
        )}
      </View>
    </ScreenLayout>
  );
};
