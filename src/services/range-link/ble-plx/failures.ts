import { BleError, BleErrorCode, type BleManager, State } from "react-native-ble-plx";

import type { LinkFailure } from "../transport";

const FAILURES_BY_ERROR_CODE: Partial<Record<BleErrorCode, LinkFailure>> = {
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "permissionDenied",
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.LocationServicesDisabled]: "locationServicesOff",
  [BleErrorCode.ServiceNotFound]: "serviceMissing",
  [BleErrorCode.CharacteristicNotFound]: "serviceMissing",
};

const FAILURES_BY_STATE: Partial<Record<State, LinkFailure>> = {
  [State.PoweredOff]: "bluetoothOff",
  [State.Unauthorized]: "permissionDenied",
  [State.Unsupported]: "unsupported",
};

export const classifyError = (error: unknown, defaultFailure: LinkFailure): LinkFailure =>
  (error instanceof BleError && FAILURES_BY_ERROR_CODE[error.errorCode]) || defaultFailure;

export const watchAdapterFailure = (
  manager: BleManager,
  onFailure: (failure: LinkFailure) => void,
): { remove(): void } =>
  manager.onStateChange((state) => {
    const failure = FAILURES_BY_STATE[state];
    if (failure) onFailure(failure);
  });

/** Has no timeout: iOS reports Unknown for as long as its permission prompt is open. */
export const waitForSettledState = (manager: BleManager): Promise<LinkFailure | null> =>
  new Promise((resolve) => {
    const resolveWait = (failure: LinkFailure | null): void => {
      subscription.remove();
      resolve(failure);
    };
    const handleState = (state: State): void => {
      if (state !== State.Unknown && state !== State.Resetting) {
        resolveWait(FAILURES_BY_STATE[state] ?? null);
      }
    };
    // The emitCurrentState flag is not used: in 3.5.1 its failure is an unhandled rejection.
    const subscription = manager.onStateChange(handleState);
    manager.state().then(handleState, (error) => resolveWait(classifyError(error, "scanFailed")));
  });
