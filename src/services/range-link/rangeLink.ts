import type { RangeReading } from "../../validation";
import { openDeviceSession } from "./deviceSession";
import { createEmitter } from "./emitter";
import { createLinkLog } from "./linkLog";
import { createScanner } from "./scanner";
import type { BleTransport, LinkFailure } from "./transport";
import { INITIAL_LINK_STATE, type LinkDevice, type LinkState, type RangeLink } from "./types";

const MAX_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 2000;

export const createRangeLink = (transport: BleTransport): RangeLink => {
  const log = createLinkLog();
  const scanner = createScanner(transport, log);
  const stateEmitter = createEmitter<LinkState>();
  const readingEmitter = createEmitter<RangeReading>();
  const noTargetEmitter = createEmitter<void>();

  let state = INITIAL_LINK_STATE;
  let knownDevices: readonly LinkDevice[] = [];
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSession: (() => void) | undefined;

  const publishState = (changes: Partial<LinkState>): void => {
    state = { ...state, ...changes };
    stateEmitter.emit(state);
  };

  const releaseConnection = (): void => {
    clearTimeout(retryTimer);
    closeSession?.();
    closeSession = undefined;
  };

  const handleClose = (device: LinkDevice, failure: LinkFailure): void => {
    const status = state.status === "connecting" ? "disconnected" : "lost";
    const isRetrying = status === "lost" && retryCount < MAX_RETRY_COUNT;
    log.append("link", `${status}: ${failure}`);
    if (isRetrying) {
      retryTimer = setTimeout(() => {
        log.append("link", `retry ${++retryCount} of ${MAX_RETRY_COUNT}`);
        openSession(device);
      }, RETRY_DELAY_MS);
    }
    publishState({ status, failure, isRetrying, rssi: null });
  };

  const openSession = (device: LinkDevice): void => {
    closeSession = openDeviceSession(transport, log, device, {
      onOpen: () => {
        retryCount = 0;
        log.append("link", "connected");
        publishState({ status: "connected", failure: null, isRetrying: false });
      },
      onMeasurement: (target) => {
        const source = state.isScanMode ? "binoScan" : "lrf";
        readingEmitter.emit({ ...target, source, receivedAt: new Date().toISOString() });
      },
      // Panning across the sky produces no-target packets; scan mode keeps the last range.
      onNoTarget: () => state.isScanMode || noTargetEmitter.emit(),
      onRssi: (rssi) => publishState({ rssi }),
      onClose: (failure) => handleClose(device, failure),
    });
  };

  const connectDevice = (id: string): void => {
    const isSameDevice = state.device?.id === id;
    if (isSameDevice && (state.status === "connecting" || state.status === "connected")) return;

    const knownDevice = knownDevices.find((candidate) => candidate.id === id);
    const scannedDevice = scanner.findDevice(id);
    // A handshake can depend on the name, which an advertisement may omit.
    const device = scannedDevice?.name ? scannedDevice : (knownDevice ?? scannedDevice);
    if (!device) throw new Error(`connect: id "${id}" is neither a known nor a scanned device`);

    scanner.stopScan();
    releaseConnection();
    log.append("link", `connecting to ${device.protocolId} (${device.kind})`);
    const isScanMode = isSameDevice && state.isScanMode;
    openSession(device);
    publishState({ ...INITIAL_LINK_STATE, status: "connecting", device, isScanMode });
  };

  const disconnectDevice = (): void => {
    releaseConnection();
    if (state.device) log.append("link", "disconnected by the user");
    publishState(INITIAL_LINK_STATE);
  };

  return {
    scan: () => {
      if (state.failure) publishState({ failure: null });
      void scanner.startScan();
    },
    stopScan: scanner.stopScan,
    setKnownDevices: (devices) => {
      knownDevices = devices;
    },
    connect: connectDevice,
    disconnect: disconnectDevice,
    setScanMode: (isOn) => publishState({ isScanMode: isOn && state.device?.kind === "bino" }),
    reset: () => {
      disconnectDevice();
      scanner.reset();
      log.clear();
    },
    getLogEntries: log.getEntries,
    onReading: readingEmitter.subscribe,
    onNoTarget: noTargetEmitter.subscribe,
    onState: stateEmitter.subscribe,
    onScan: scanner.onScan,
  };
};
