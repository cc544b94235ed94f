import { Buffer } from "buffer";
import { type BleManager, type Device, ScanMode } from "react-native-ble-plx";

import { ignoreRejection } from "../../ignoreRejection";
import type { LinkFailure, ScanListener, ScanResult } from "../transport";
import { classifyError, watchAdapterFailure } from "./failures";

/** iOS reports 127 when the signal strength is unavailable. */
export const normalizeRssi = (rssi: number | null): number | null =>
  rssi !== null && rssi < 0 ? rssi : null;

/** The fields of one device can arrive in separate callbacks. */
const mergeResult = (device: Device, previous: ScanResult | undefined): ScanResult => ({
  id: device.id,
  name: device.name ?? previous?.name,
  localName: device.localName ?? previous?.localName,
  manufacturerData: device.manufacturerData
    ? Buffer.from(device.manufacturerData, "base64")
    : previous?.manufacturerData,
  serviceUuids: device.serviceUUIDs ?? previous?.serviceUuids,
  rssi: normalizeRssi(device.rssi) ?? previous?.rssi ?? null,
});

export const startBlePlxScan = (manager: BleManager, listener: ScanListener): (() => void) => {
  const resultsById = new Map<string, ScanResult>();
  let isStopped = false;

  const stopScan = (): void => {
    if (isStopped) return;
    isStopped = true;
    stateSubscription.remove();
    manager.stopDeviceScan().catch(ignoreRejection);
  };

  const handleFailure = (failure: LinkFailure): void => {
    if (isStopped) return;
    stopScan();
    listener.onFailure(failure);
  };
  const handleError = (error: unknown): void => handleFailure(classifyError(error, "scanFailed"));

  const startScan = async (): Promise<void> => {
    // A second start without a stop leaks the first listener.
    await manager.stopDeviceScan().catch(ignoreRejection);
    if (isStopped) return;
    // No service filter: several rangefinders are recognized only by name.
    const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
    await manager.startDeviceScan(null, options, (error, device) => {
      if (error) return handleError(error);
      if (isStopped || !device) return;
      const result = mergeResult(device, resultsById.get(device.id));
      resultsById.set(device.id, result);
      listener.onResult(result);
    });
  };

  const stateSubscription = watchAdapterFailure(manager, handleFailure);
  startScan().catch(handleError);
  return stopScan;
};
