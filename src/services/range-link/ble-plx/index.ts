import { BleManager } from "react-native-ble-plx";

import type { BleTransport, LinkFailure } from "../transport";
import { type BlePlxConnection, openBlePlxConnection } from "./connection";
import { waitForSettledState } from "./failures";
import { requestBluetoothPermission } from "./permissions";
import { startBlePlxScan } from "./scan";

export const createBlePlxTransport = (): BleTransport => {
  let manager: BleManager | undefined;
  let lastConnection: BlePlxConnection | undefined;
  let pendingPreparation: Promise<LinkFailure | null> | undefined;

  /** Lazy, because the constructor shows the iOS permission prompt. */
  const getManager = (): BleManager => (manager ??= new BleManager());

  const prepareAdapter = async (): Promise<LinkFailure | null> => {
    const isGranted = await requestBluetoothPermission().catch(() => false);
    return isGranted ? waitForSettledState(getManager()) : "permissionDenied";
  };

  return {
    // Concurrent callers share one request: Android shows one permission prompt at a time.
    prepareAdapter: () =>
      (pendingPreparation ??= prepareAdapter().finally(() => (pendingPreparation = undefined))),
    startScan: (listener) => startBlePlxScan(getManager(), listener),
    openConnection: (deviceId, gatt, listener) => {
      lastConnection?.close();
      const previousReleased = lastConnection?.released;
      lastConnection = openBlePlxConnection(
        getManager(),
        deviceId,
        gatt,
        listener,
        previousReleased,
      );
      return lastConnection;
    },
  };
};
