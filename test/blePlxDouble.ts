// A double of react-native-ble-plx 3.5.1, including the behavior that differs from its docs.
export const { BleErrorCode } = jest.requireActual("react-native-ble-plx/src/BleError");
export const { ScanMode, State } = jest.requireActual("react-native-ble-plx/src/TypeDefinition");

export class BleError extends Error {
  constructor(errorCode) {
    super(`BleError ${errorCode}`);
    this.errorCode = errorCode;
  }
}

const addListener = (listeners, listener, onRemove) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) && onRemove?.() };
};

const createManager = () => {
  const manager = {
    adapterState: "PoweredOn",
    characteristics: [],
    isConnected: false,
    isDiscovered: false,
    scanListeners: new Set(),
    stateListeners: new Set(),
    disconnectListeners: new Set(),
    monitorListeners: new Set(),

    setAdapterState: (state) => {
      manager.adapterState = state;
      [...manager.stateListeners].forEach((listener) => listener(state));
    },
    emitScanResult: (error, device) =>
      manager.scanListeners.forEach((listener) => listener(error, device)),
    emitNotification: (value) =>
      manager.monitorListeners.forEach((listener) => listener(null, { value })),
    /** The disconnect event's error is null for a lost link too. */
    endConnection: () => {
      manager.isConnected = false;
      manager.isDiscovered = false;
      const monitorListeners = [...manager.monitorListeners];
      [...manager.disconnectListeners].forEach((listener) => listener(null, { id: "device" }));
      monitorListeners.forEach((listener) => listener(new BleError(201), null));
    },

    state: jest.fn(async () => manager.adapterState),
    onStateChange: jest.fn((listener) => addListener(manager.stateListeners, listener)),
    // A second start leaks the first listener.
    startDeviceScan: jest.fn(async (_uuids, _options, listener) =>
      manager.scanListeners.add(listener),
    ),
    stopDeviceScan: jest.fn(async () => manager.scanListeners.clear()),
    connectToDevice: jest.fn(async () => {
      manager.isConnected = true;
    }),
    cancelDeviceConnection: jest.fn(async () => {
      await new Promise((resolve) => setTimeout(resolve, 50));
      if (!manager.isConnected) throw new BleError(205);
      manager.endConnection();
    }),
    onDeviceDisconnected: (_id, listener) => addListener(manager.disconnectListeners, listener),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {
      manager.isDiscovered = true;
    }),
    characteristicsForDevice: jest.fn(async () => {
      if (!manager.isDiscovered) throw new BleError(303);
      return manager.characteristics;
    }),
    // Removing the subscription calls the listener with OperationCancelled.
    monitorCharacteristicForDevice: (_id, _service, _characteristic, listener) =>
      addListener(manager.monitorListeners, listener, () =>
        setTimeout(() => listener(new BleError(2), null)),
      ),
    writeCharacteristicWithResponseForDevice: jest.fn(async () => {}),
    writeCharacteristicWithoutResponseForDevice: jest.fn(async () => {}),
    readRSSIForDevice: async () => ({ rssi: -61 }),
  };
  return manager;
};

export const BleManager = jest.fn();

/** Makes the next `new BleManager()` return a new double. */
export const installManager = () => {
  const manager = createManager();
  BleManager.mockImplementation(() => manager);
  return manager;
};
