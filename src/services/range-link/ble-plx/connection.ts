import { Buffer } from "buffer";
import type { BleManager, Characteristic } from "react-native-ble-plx";

import { ignoreRejection } from "../../ignoreRejection";
import type { BleConnection, ConnectionListener, GattProfile, LinkFailure } from "../transport";
import { classifyError, watchAdapterFailure } from "./failures";
import { normalizeRssi } from "./scan";

const CONNECT_TIMEOUT_MS = 10_000;
/** The library's timeout does not cover service discovery. */
const DISCOVERY_TIMEOUT_MS = 10_000;

export type BlePlxConnection = BleConnection & {
  /** Resolves when this connection has been closed and its native cancellation has settled. */
  released: Promise<void>;
};

/** Waits for `previousReleased`, whose cancellation would otherwise disconnect this attempt. */
export const openBlePlxConnection = (
  manager: BleManager,
  deviceId: string,
  gatt: GattProfile,
  listener: ConnectionListener,
  previousReleased: Promise<void> | undefined,
): BlePlxConnection => {
  let isClosed = false;
  let writeCharacteristic: Characteristic | undefined;
  let discoveryTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveReleased: () => void;
  const released = new Promise<void>((resolve) => (resolveReleased = resolve));
  const subscriptions: { remove(): void }[] = [];

  const cancelNativeConnection = async (): Promise<void> => {
    await previousReleased;
    // Rejects when there is no connection left to cancel.
    await manager.cancelDeviceConnection(deviceId).catch(ignoreRejection);
  };

  const closeConnection = (): void => {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(discoveryTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    void cancelNativeConnection().then(resolveReleased);
  };

  // One lost link produces several callbacks, and the disconnect event's error is always null.
  // Only isClosed distinguishes a deliberate disconnect from a lost link.
  const handleFailure = (failure: LinkFailure): void => {
    if (isClosed) return;
    closeConnection();
    listener.onClose(failure);
  };
  const handleError = (error: unknown): void =>
    handleFailure(classifyError(error, "connectionFailed"));

  const handleNotification = (error: unknown, characteristic: Characteristic | null): void => {
    if (error) return handleError(error);
    if (isClosed || !characteristic?.value) return;
    listener.onNotification(Buffer.from(characteristic.value, "base64"));
  };

  const establishConnection = async (): Promise<void> => {
    await previousReleased;
    if (isClosed) return;
    await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    if (isClosed) return;
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, () => handleFailure("connectionFailed")),
    );

    discoveryTimer = setTimeout(() => handleFailure("connectionFailed"), DISCOVERY_TIMEOUT_MS);
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const characteristics = await manager.characteristicsForDevice(deviceId, gatt.serviceUuid);
    clearTimeout(discoveryTimer);
    if (isClosed) return;

    const findCharacteristic = (uuid: string | undefined): Characteristic | undefined =>
      characteristics.find((characteristic) => characteristic.uuid.toLowerCase() === uuid);
    writeCharacteristic = findCharacteristic(gatt.writeCharacteristicUuid);
    const isWriteMissing = gatt.writeCharacteristicUuid !== undefined && !writeCharacteristic;
    if (isWriteMissing || !findCharacteristic(gatt.notifyCharacteristicUuid)) {
      return handleFailure("serviceMissing");
    }

    subscriptions.push(
      manager.monitorCharacteristicForDevice(
        deviceId,
        gatt.serviceUuid,
        gatt.notifyCharacteristicUuid,
        handleNotification,
      ),
    );
    listener.onOpen();
  };

  const writeBytes = async (bytes: Uint8Array): Promise<void> => {
    if (!writeCharacteristic) throw new Error("write: no write characteristic was discovered");
    const value = Buffer.from(bytes).toString("base64");
    const request = [deviceId, gatt.serviceUuid, writeCharacteristic.uuid, value] as const;
    await (writeCharacteristic.isWritableWithResponse
      ? manager.writeCharacteristicWithResponseForDevice(...request)
      : manager.writeCharacteristicWithoutResponseForDevice(...request));
  };

  const readRssi = async (): Promise<number | null> =>
    normalizeRssi((await manager.readRSSIForDevice(deviceId)).rssi);

  subscriptions.push(watchAdapterFailure(manager, handleFailure));
  establishConnection().catch(handleError);
  return { write: writeBytes, readRssi, close: closeConnection, released };
};
