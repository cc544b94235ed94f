import {
  isLinkActive,
  isScanRunning,
  type LinkDevice,
  type LinkState,
} from "../services/range-link";
import type { KnownDevice } from "../validation";
import {
  type ActionContext,
  createTimestamp,
  reportWriteResult,
  updateAppState,
  upsertById,
} from "./actionContext";

export type DeviceActions = {
  connectDevice(deviceId: string): void;
  /** Also suspends auto-connect until the next connection or launch. */
  disconnectDevice(): void;
  forgetDevice(deviceId: string): void;
  /** Connects to the last device if the setting is on and the link is idle. */
  attemptAutoConnect(): void;
  applyLinkState(link: LinkState): void;
};

export const createDeviceActions = (context: ActionContext): DeviceActions => {
  const { state, recordStorage, rangeLink } = context;
  let isAutoConnectSuspended = false;

  const connectDevice = (deviceId: string): void => {
    isAutoConnectSuspended = false;
    rangeLink.setKnownDevices(state.knownDevices.get());
    rangeLink.connect(deviceId);
  };

  const disconnectDevice = (): void => {
    isAutoConnectSuspended = true;
    rangeLink.disconnect();
  };

  const saveKnownDevice = ({ id, name, kind, protocolId }: LinkDevice): void => {
    const device: KnownDevice = { id, name, kind, protocolId, lastConnectedAt: createTimestamp() };
    state.knownDevices.set(upsertById(state.knownDevices.get(), device));
    reportWriteResult(context, recordStorage.write("knownDevice", device, id));
    updateAppState(context, { lastDeviceId: id });
  };

  const forgetDevice = (deviceId: string): void => {
    if (state.link.get().device?.id === deviceId) disconnectDevice();
    state.knownDevices.set(state.knownDevices.get().filter(({ id }) => id !== deviceId));
    reportWriteResult(context, recordStorage.remove("knownDevice", deviceId));
    if (state.appState.get().lastDeviceId === deviceId) {
      updateAppState(context, { lastDeviceId: null });
    }
  };

  const attemptAutoConnect = (): void => {
    const { autoConnect, lastDeviceId } = state.appState.get();
    const link = state.link.get();
    const scan = state.scan.get();
    const lastDevice = state.knownDevices.get().find(({ id }) => id === lastDeviceId);
    const isBusy = isLinkActive(link) || isScanRunning(scan);
    // Android returns to the foreground after each permission request. Without this condition a
    // denial would cause another request, without end.
    const isDenied = link.failure === "permissionDenied" || scan.failure === "permissionDenied";
    if (!autoConnect || isAutoConnectSuspended || isBusy || isDenied) return;
    if (lastDevice) connectDevice(lastDevice.id);
  };

  const applyLinkState = (link: LinkState): void => {
    const previous = state.link.get();
    state.link.set(link);
    if (link.device?.id !== previous.device?.id) state.lastDeviceReading.set(null);
    if (link.device && link.status === "connected" && previous.status !== "connected") {
      saveKnownDevice(link.device);
    }
  };

  return { connectDevice, disconnectDevice, forgetDevice, attemptAutoConnect, applyLinkState };
};
