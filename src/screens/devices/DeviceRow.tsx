import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useDialog } from "../../components/dialog";
import { IconButton } from "../../components/icon-button";
import { getModelName, isLinkActive, type LinkDevice } from "../../services/range-link";
import { useStore, useStoreValue } from "../../store";
import { DeviceSummary, KIND_LABELS, STATUS_LABELS } from "./DeviceSummary";

type Props = { device: LinkDevice; rssi: number | null; isKnown?: boolean };

export const DeviceRow = ({ device, rssi, isKnown = false }: Props): ReactNode => {
  const { actions } = useStore();
  const showDialog = useDialog();
  const link = useStoreValue(({ state }) =>
    state.link.get().device?.id === device.id ? state.link.get() : null,
  );
  const status = link?.status ?? "disconnected";
  const isActive = link !== null && isLinkActive(link);
  const modelName = getModelName(device);

  const confirmForget = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: `Forget ${modelName}?`,
      message: "To use it again, you will need to scan for it.",
      actions: [{ label: "Forget", value: true, variant: "destructive" }],
    });
    if (isConfirmed) actions.forgetDevice(device.id);
  };

  return (
    <View
      className={`flex-row border-2 bg-surface ${isActive ? "border-foreground" : "border-border"}`}
    >
      <Pressable
        role="button"
        aria-label={`${modelName}, ${KIND_LABELS[device.kind]}, ${STATUS_LABELS[status]}`}
        accessibilityHint={rssi === null ? "Connects" : `Signal ${rssi} dBm. Connects`}
        onPress={() => actions.connectDevice(device.id)}
        className="flex-1 flex-row active:opacity-60"
      >
        <DeviceSummary device={device} status={status} rssi={rssi} />
      </Pressable>
      {isActive && (
        <IconButton icon="close" label="Stop connecting" onPress={actions.disconnectDevice} />
      )}
      {!isActive && isKnown && (
        <IconButton icon="trash" label={`Forget ${modelName}`} onPress={confirmForget} />
      )}
    </View>
  );
};
