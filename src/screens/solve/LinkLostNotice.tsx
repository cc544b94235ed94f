import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { WarningBox } from "../../components/warning";
import { useStore, useStoreValue } from "../../store";

export const LinkLostNotice = (): ReactNode => {
  const { actions } = useStore();
  const { status, isRetrying, device, failure } = useStoreValue(({ state }) => state.link.get());
  if (status !== "lost" || isRetrying || !device) return null;

  const advice = failure === "bluetoothOff" ? "Turn on Bluetooth" : "reconnect or type the range";
  return (
    <WarningBox title={`Link lost – ${advice}`}>
      <View className="flex-row gap-2">
        <ActionButton
          isSmall
          label="Enter range"
          className="flex-1"
          onPress={() => actions.selectKeypadField("range")}
        />
        <ActionButton
          isSmall
          label="Reconnect"
          className="flex-1"
          onPress={() => actions.connectDevice(device.id)}
        />
      </View>
    </WarningBox>
  );
};
