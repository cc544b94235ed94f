import { createEmitter, type Subscribe } from "./emitter";
import type { LinkLog } from "./linkLog";
import { identifyAdvertisement } from "./protocols";
import type { BleTransport, LinkFailure, ScanResult } from "./transport";
import { INITIAL_SCAN_STATE, isScanRunning, type NearbyDevice, type ScanState } from "./types";

export const SCAN_DURATION_MS = 15_000;

/** Android reports every advertisement. Signal changes are published at this interval. */
const PUBLISH_INTERVAL_MS = 500;

type Scanner = {
  startScan(): Promise<void>;
  stopScan(): void;
  reset(): void;
  findDevice(id: string): NearbyDevice | undefined;
  onScan: Subscribe<ScanState>;
};

export const createScanner = (transport: BleTransport, log: LinkLog): Scanner => {
  const emitter = createEmitter<ScanState>();
  const devicesById = new Map<string, NearbyDevice>();
  let state = INITIAL_SCAN_STATE;
  /** Incremented when a scan ends, which invalidates its pending callbacks. */
  let generation = 0;
  let releaseResources: (() => void) | null = null;

  const publishState = (changes: Partial<ScanState> = {}): void => {
    state = { ...state, ...changes, devices: [...devicesById.values()] };
    emitter.emit(state);
  };

  const endScan = (status: "idle" | "finished", failure: LinkFailure | null): void => {
    generation++;
    releaseResources?.();
    releaseResources = null;
    log.append("scan", failure ? `failed: ${failure}` : `ended, ${devicesById.size} found`);
    publishState({ status, failure });
  };

  const handleResult = (result: ScanResult): void => {
    const identity = identifyAdvertisement(result);
    if (!identity) return;
    const isNewDevice = !devicesById.has(result.id);
    const name = result.localName ?? result.name ?? "";
    devicesById.set(result.id, { id: result.id, name, rssi: result.rssi, ...identity });
    if (!isNewDevice) return;
    log.append("scan", `found ${identity.protocolId} (${identity.kind})`);
    publishState();
  };

  const startScan = async (): Promise<void> => {
    if (isScanRunning(state)) return;
    const scanGeneration = generation;
    const isCurrent = (): boolean => scanGeneration === generation;
    devicesById.clear();
    publishState({ status: "preparing", failure: null });

    const failure = await transport.prepareAdapter();
    if (!isCurrent()) return;
    if (failure) return endScan("idle", failure);

    const stopTransportScan = transport.startScan({
      onResult: (result) => isCurrent() && handleResult(result),
      onFailure: (scanFailure) => isCurrent() && endScan("idle", scanFailure),
    });
    const durationTimer = setTimeout(() => endScan("finished", null), SCAN_DURATION_MS);
    const publishTimer = setInterval(() => publishState(), PUBLISH_INTERVAL_MS);
    releaseResources = () => {
      stopTransportScan();
      clearTimeout(durationTimer);
      clearInterval(publishTimer);
    };
    log.append("scan", "started");
    publishState({ status: "scanning", startedAt: new Date().toISOString() });
  };

  /** Also clears the failure of an earlier scan. */
  const stopScan = (): void =>
    isScanRunning(state) ? endScan("idle", null) : publishState({ failure: null });

  return {
    startScan,
    stopScan,
    reset: () => {
      stopScan();
      devicesById.clear();
      publishState(INITIAL_SCAN_STATE);
    },
    findDevice: (id) => devicesById.get(id),
    onScan: emitter.subscribe,
  };
};
