import type {
  BleTransport,
  ConnectionListener,
  LinkFailure,
  ScanListener,
} from "../../src/services/range-link";
import type { Target } from "../../src/validation";
import { FAKE_DEVICES, type FakeDevice } from "./fakeDevices";

const CONNECT_DELAY_MS = 400;
const ADVERTISING_INTERVAL_MS = 250;
/** The payload of one notification at the default MTU. */
const MAX_NOTIFICATION_LENGTH = 20;

type RadioSettings = {
  /** Fails every scan and connection, and ends those that are running. */
  adapterFailure: LinkFailure | null;
  /** Fails every later connection attempt. */
  connectFailure: LinkFailure | null;
  areDevicesInRange: boolean;
};

/** A BleTransport with four simulated devices that send real packet bytes. */
export type FakeRadio = BleTransport & {
  configure(changes: Partial<RadioSettings>): void;
  /** Sends `bytes` from the connected device, split into notifications. */
  sendBytes(bytes: Uint8Array): void;
  /** Fires the connected device's laser. A null `target` is a failed measurement. */
  sendShot(target: Target | null): void;
  sendCorruptedShot(): void;
  dropLink(): void;
};

export const createFakeRadio = (): FakeRadio => {
  const devices: FakeDevice[] = Object.values(FAKE_DEVICES);
  const settings: RadioSettings = {
    adapterFailure: null,
    connectFailure: null,
    areDevicesInRange: true,
  };
  let scanListener: ScanListener | null = null;
  let connected: { device: FakeDevice; listener: ConnectionListener } | null = null;
  let lastTarget: Target | null = null;

  const sendBytes = (bytes: Uint8Array): void => {
    for (let offset = 0; offset < bytes.length; offset += MAX_NOTIFICATION_LENGTH) {
      connected?.listener.onNotification(bytes.slice(offset, offset + MAX_NOTIFICATION_LENGTH));
    }
  };

  const closeWithFailure = (failure: LinkFailure): void => {
    const listener = connected?.listener;
    connected = null;
    listener?.onClose(failure);
  };

  const startScan: BleTransport["startScan"] = (listener) => {
    let tickCount = 0;
    scanListener = listener;
    const timer = setInterval(() => {
      tickCount++;
      if (!settings.areDevicesInRange) return;
      for (const { advertisement } of devices) {
        listener.onResult({ ...advertisement, rssi: (advertisement.rssi ?? 0) - (tickCount % 5) });
      }
    }, ADVERTISING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      scanListener = null;
    };
  };

  const openConnection: BleTransport["openConnection"] = (deviceId, _gatt, listener) => {
    const device = devices.find(({ advertisement }) => advertisement.id === deviceId);
    const timer = setTimeout(() => {
      const failure = settings.adapterFailure ?? settings.connectFailure;
      if (failure) return listener.onClose(failure);
      if (!device || !settings.areDevicesInRange) return listener.onClose("connectionFailed");
      connected = { device, listener };
      listener.onOpen();
    }, CONNECT_DELAY_MS);

    return {
      write: async (request) => {
        const reply = device?.encodeReply?.(request, lastTarget);
        // A radio never answers within the write call.
        await Promise.resolve();
        if (reply) sendBytes(reply);
      },
      readRssi: () => Promise.resolve(device?.advertisement.rssi ?? null),
      close: () => {
        clearTimeout(timer);
        if (connected?.listener === listener) connected = null;
      },
    };
  };

  return {
    prepareAdapter: () => Promise.resolve(settings.adapterFailure),
    startScan,
    openConnection,
    configure: (changes) => {
      Object.assign(settings, changes);
      if (!settings.adapterFailure) return;
      scanListener?.onFailure(settings.adapterFailure);
      closeWithFailure(settings.adapterFailure);
    },
    sendBytes,
    sendShot: (target) => {
      lastTarget = target;
      if (connected) sendBytes(connected.device.encodeShot(target));
    },
    sendCorruptedShot: () => {
      const bytes = connected?.device.encodeShot({ distanceM: 999, angleDeg: 0 });
      if (bytes) sendBytes(bytes.map((byte, index) => (index === 5 ? byte ^ 0x01 : byte)));
    },
    dropLink: () => closeWithFailure("connectionFailed"),
  };
};
