import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { AppText, FittedText } from "../../components/app-text";
import { HintText } from "../../components/hint-text";
import { SwitchRow } from "../../components/switch-row";
import { useDisplayUnits } from "../../hooks";
import type { LinkDevice, LinkState } from "../../services/range-link";
import { useStore, useStoreValue } from "../../store";
import { formatAngle, formatWithSymbol } from "../../units";
import { DeviceSummary } from "./DeviceSummary";

const READING_WIDTH = 190;

const LastReading = (): ReactNode => {
  const isFocused = useIsFocused();
  // Subscribes only while focused, so that a reading does not re-render a hidden tab.
  const reading = useStoreValue(({ state }) => (isFocused ? state.lastDeviceReading.get() : null));
  const units = useDisplayUnits();
  return (
    <View className="min-h-14 flex-1 gap-1">
      <HintText>LAST READING</HintText>
      {reading ? (
        <FittedText family="numeric" maxFontSize={32} maxWidth={READING_WIDTH}>
          {`${formatWithSymbol(reading.distanceM, units.distance)} ${formatAngle(reading.angleDeg)}`}
        </FittedText>
      ) : (
        <AppText size="large">Range something</AppText>
      )}
    </View>
  );
};

type Props = { device: LinkDevice; link: LinkState };

export const ConnectedCard = ({ device, link }: Props): ReactNode => {
  const { actions, services } = useStore();
  return (
    <View className="border-2 border-foreground bg-surface">
      <View className="flex-row border-b-2 border-border">
        <DeviceSummary device={device} status="connected" rssi={link.rssi} />
      </View>
      <View className="gap-2 p-3">
        <View className="flex-row items-center gap-2">
          <LastReading />
          <ActionButton
            isSmall
            label="Disconnect"
            className="min-w-28"
            onPress={actions.disconnectDevice}
          />
        </View>
        <HintText>
          Set the device to line-of-sight mode, and compare the first reading with its display.
        </HintText>
        {device.kind === "bino" && (
          <SwitchRow
            label="Scan mode"
            description="Follow each range as you pan."
            isOn={link.isScanMode}
            onChange={(isOn) => services.rangeLink.setScanMode(isOn)}
          />
        )}
      </View>
    </View>
  );
};
