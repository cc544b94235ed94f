import { PermissionsAndroid, Platform } from "react-native";

import { BleError, BleManager, installManager } from "../../../../test/blePlxDouble";
import { getProtocol } from "../protocols";
import { createBlePlxTransport } from ".";

jest.mock("react-native-ble-plx", () => jest.requireActual("../../../../test/blePlxDouble"));

const GATT = getProtocol("uineye");
const CHARACTERISTIC = { uuid: GATT.notifyCharacteristicUuid.toUpperCase() };

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

let manager;
let transport;

const mockPermissionResult = (result) =>
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));

const countSubscriptions = () =>
  manager.stateListeners.size + manager.disconnectListeners.size + manager.monitorListeners.size;

const startScan = async () => {
  const listener = { onResult: jest.fn(), onFailure: jest.fn() };
  const stop = transport.startScan(listener);
  await advanceTime();
  return { ...listener, stop };
};

const openConnection = async () => {
  const listener = { onOpen: jest.fn(), onNotification: jest.fn(), onClose: jest.fn() };
  const connection = transport.openConnection("device", GATT, listener);
  await advanceTime();
  return { ...listener, connection };
};

beforeEach(() => {
  manager = installManager();
  manager.characteristics = [CHARACTERISTIC];
  transport = createBlePlxTransport();
  mockPermissionResult("granted");
});

describe("adapter state", () => {
  test("the manager is not created until it is needed", async () => {
    expect(BleManager).not.toHaveBeenCalled();
    await transport.prepareAdapter();
    expect(BleManager).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["PoweredOn", null],
    ["PoweredOff", "bluetoothOff"],
    ["Unauthorized", "permissionDenied"],
    ["Unsupported", "unsupported"],
  ])("%s gives %s", async (state, expectedFailure) => {
    manager.adapterState = state;
    expect(await transport.prepareAdapter()).toBe(expectedFailure);
    expect(countSubscriptions()).toBe(0);
  });

  test.each(["Unknown", "Resetting"])("%s waits for a settled state", async (state) => {
    manager.adapterState = state;
    const onSettled = jest.fn();
    transport.prepareAdapter().then(onSettled);
    await advanceTime(60_000);
    expect(onSettled).not.toHaveBeenCalled();
    manager.setAdapterState("PoweredOn");
    await advanceTime();
    expect(onSettled).toHaveBeenCalledWith(null);
  });

  test("a failed state query resolves to a failure", async () => {
    manager.state.mockRejectedValue(new BleError(0));
    expect(await transport.prepareAdapter()).toBe("scanFailed");
  });
});

if (Platform.OS === "android") {
  describe("permissions", () => {
    test.each([
      [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
      [30, ["android.permission.ACCESS_FINE_LOCATION"]],
    ])("API level %i requests %j", async (apiLevel, expectedPermissions) => {
      jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
      await transport.prepareAdapter();
      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    test.each(["denied", "never_ask_again"])(
      "%s fails although the adapter is on",
      async (result) => {
        mockPermissionResult(result);
        expect(await transport.prepareAdapter()).toBe("permissionDenied");
      },
    );

    test("concurrent callers share one request", async () => {
      await Promise.all([transport.prepareAdapter(), transport.prepareAdapter()]);
      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
    });
  });
}

describe("scan", () => {
  test("is unfiltered, with low latency and duplicates", async () => {
    await startScan();
    const expectedOptions = { scanMode: 2, allowDuplicates: true };
    expect(manager.startDeviceScan).toHaveBeenCalledWith(
      null,
      expectedOptions,
      expect.any(Function),
    );
  });

  test("stops an earlier native scan first", async () => {
    await startScan();
    await startScan();
    expect(manager.scanListeners.size).toBe(1);
  });

  test("merges fields from separate callbacks", async () => {
    const { onResult } = await startScan();
    manager.emitScanResult(null, { id: "a", manufacturerData: "mwQC", rssi: -70 });
    manager.emitScanResult(null, {
      id: "a",
      localName: "K3000BE",
      manufacturerData: null,
      rssi: 127,
    });
    const result = onResult.mock.lastCall[0];
    expect(result).toMatchObject({ localName: "K3000BE", rssi: -70 });
    expect([...result.manufacturerData]).toEqual([0x9b, 0x04, 0x02]);
  });

  test.each([
    [101, "permissionDenied"],
    [102, "bluetoothOff"],
    [600, "scanFailed"],
    [601, "locationServicesOff"],
  ])("error %i in the listener gives %s", async (errorCode, expectedFailure) => {
    const { onFailure } = await startScan();
    manager.emitScanResult(new BleError(errorCode), null);
    expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
  });

  test("stopping removes every listener", async () => {
    (await startScan()).stop();
    expect(countSubscriptions() + manager.scanListeners.size).toBe(0);
  });
});

describe("connection", () => {
  test("is opened with a timeout", async () => {
    const { onOpen } = await openConnection();
    expect(manager.connectToDevice).toHaveBeenCalledWith("device", { timeout: 10_000 });
    expect(onOpen).toHaveBeenCalledTimes(1);
  });

  test.each([2, 3, 204])("a rejection with error %i is a failure", async (errorCode) => {
    manager.connectToDevice.mockRejectedValue(new BleError(errorCode));
    expect((await openConnection()).onClose.mock.calls).toEqual([["connectionFailed"]]);
  });

  test("discovery that never ends times out", async () => {
    manager.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(new Promise(() => {}));
    const { onClose } = await openConnection();
    await advanceTime(10_000);
    expect(onClose.mock.calls).toEqual([["connectionFailed"]]);
  });

  test("a missing service disconnects the device", async () => {
    manager.characteristicsForDevice.mockRejectedValue(new BleError(302));
    const { onClose } = await openConnection();
    await advanceTime(100);
    expect(onClose.mock.calls).toEqual([["serviceMissing"]]);
    expect(manager.isConnected).toBe(false);
  });

  test("a missing characteristic is a missing service", async () => {
    manager.characteristics = [];
    expect((await openConnection()).onClose.mock.calls).toEqual([["serviceMissing"]]);
  });

  test("notifications are decoded from base64, and null values are skipped", async () => {
    const { onNotification } = await openConnection();
    manager.emitNotification(null);
    manager.emitNotification("rqf/");
    expect(onNotification.mock.calls.map(([bytes]) => [...bytes])).toEqual([[0xae, 0xa7, 0xff]]);
  });

  test.each([
    [true, "writeCharacteristicWithResponseForDevice"],
    [false, "writeCharacteristicWithoutResponseForDevice"],
  ])("isWritableWithResponse %s selects %s", async (isWritableWithResponse, methodName) => {
    manager.characteristics = [{ ...CHARACTERISTIC, isWritableWithResponse }];
    await (await openConnection()).connection.write(Uint8Array.of(0xae, 0xa7, 0xff));
    expect(manager[methodName]).toHaveBeenCalledWith(
      "device",
      GATT.serviceUuid,
      CHARACTERISTIC.uuid,
      "rqf/",
    );
  });

  test("a lost link is reported once, although its disconnect error is null", async () => {
    const { onClose } = await openConnection();
    manager.endConnection();
    await advanceTime(100);
    expect(onClose.mock.calls).toEqual([["connectionFailed"]]);
    expect(countSubscriptions()).toBe(0);
  });

  test("a deliberate close is not reported and leaves no subscription", async () => {
    const { onClose, connection } = await openConnection();
    connection.close();
    await advanceTime(100);
    expect(onClose).not.toHaveBeenCalled();
    expect(countSubscriptions()).toBe(0);
  });

  test("turning Bluetooth off closes it", async () => {
    const { onClose } = await openConnection();
    manager.setAdapterState("PoweredOff");
    expect(onClose.mock.calls).toEqual([["bluetoothOff"]]);
  });

  test("a reconnection waits for the previous cancellation", async () => {
    (await openConnection()).connection.close();
    const { onOpen, onClose } = await openConnection();
    await advanceTime(100);
    expect(onOpen).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });
});
