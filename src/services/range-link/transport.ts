import type { Advertisement, RangefinderProtocol } from "./protocols";

export type LinkFailure =
  | "bluetoothOff"
  | "permissionDenied"
  | "locationServicesOff"
  | "unsupported"
  | "scanFailed"
  | "connectionFailed"
  | "serviceMissing";

export type ScanResult = Advertisement & { id: string; rssi: number | null };

export type ScanListener = {
  /** `result` merges every advertisement field that this scan has seen for the device. */
  onResult(result: ScanResult): void;
  /** Ends the scan. */
  onFailure(failure: LinkFailure): void;
};

export type GattProfile = Pick<
  RangefinderProtocol,
  "serviceUuid" | "notifyCharacteristicUuid" | "writeCharacteristicUuid"
>;

export type ConnectionListener = {
  onOpen(): void;
  onNotification(bytes: Uint8Array): void;
  /** Called at most once, when the attempt fails or the open connection is lost. */
  onClose(failure: LinkFailure): void;
};

export type BleConnection = {
  write(bytes: Uint8Array): Promise<void>;
  readRssi(): Promise<number | null>;
  /** Also aborts a pending attempt. Does not call `onClose`. */
  close(): void;
};

/** The radio. Listeners are never called synchronously. */
export type BleTransport = {
  /** Requests permission and waits for a settled adapter state. Resolves to null when ready. */
  prepareAdapter(): Promise<LinkFailure | null>;
  /** Returns the function that stops the scan. */
  startScan(listener: ScanListener): () => void;
  openConnection(deviceId: string, gatt: GattProfile, listener: ConnectionListener): BleConnection;
};
