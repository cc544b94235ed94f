import type { KnownDevice, RangeReading } from "../../validation";
import type { Subscribe } from "./emitter";
import type { LinkLogEntry } from "./linkLog";
import type { LinkFailure } from "./transport";

export type LinkDevice = Omit<KnownDevice, "lastConnectedAt">;
export type NearbyDevice = LinkDevice & { rssi: number | null };

export type LinkStatus = "disconnected" | "connecting" | "connected" | "lost";

export type LinkState = {
  status: LinkStatus;
  /** The device that `status` and `failure` refer to. */
  device: LinkDevice | null;
  failure: LinkFailure | null;
  /** While `status` is "lost": whether a retry is scheduled or running. */
  isRetrying: boolean;
  isScanMode: boolean;
  rssi: number | null;
};

export type ScanState = {
  status: "idle" | "preparing" | "scanning" | "finished";
  startedAt: string | null;
  /** In order of discovery. */
  devices: readonly NearbyDevice[];
  failure: LinkFailure | null;
};

export const INITIAL_LINK_STATE: LinkState = {
  status: "disconnected",
  device: null,
  failure: null,
  isRetrying: false,
  isScanMode: false,
  rssi: null,
};

export const INITIAL_SCAN_STATE: ScanState = {
  status: "idle",
  startedAt: null,
  devices: [],
  failure: null,
};

export const isScanRunning = ({ status }: ScanState): boolean =>
  status === "preparing" || status === "scanning";

/** True while the link is connected or is trying to connect. */
export const isLinkActive = ({ status, isRetrying }: LinkState): boolean =>
  status === "connecting" || status === "connected" || isRetrying;

export type RangeLink = {
  /** Has no effect while a scan is running. */
  scan(): void;
  stopScan(): void;
  /** Lets `connect` reach these devices without a scan. */
  setKnownDevices(devices: readonly LinkDevice[]): void;
  /** `id` identifies a known device or a result of the last scan. */
  connect(id: string): void;
  disconnect(): void;
  /** Tags a binocular's readings as "binoScan". Writes nothing to the device. */
  setScanMode(isOn: boolean): void;
  /** Disconnects and clears the scan results and the log. */
  reset(): void;
  getLogEntries(): readonly LinkLogEntry[];
  onReading: Subscribe<RangeReading>;
  onNoTarget: Subscribe<void>;
  onState: Subscribe<LinkState>;
  onScan: Subscribe<ScanState>;
};
