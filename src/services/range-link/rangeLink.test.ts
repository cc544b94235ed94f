import { FAKE_DEVICES } from "../../../dev/fake-radio/fakeDevices";
import { createFakeRadio } from "../../../dev/fake-radio/fakeRadio";
import { ATN, BINOCULARS, TERRAPIN, UINEYE } from "../../../test/fixtures/devices";
import { createRangeLink } from ".";

const CONNECT_MS = 400;
const TARGET = { distanceM: 612, angleDeg: -5 };

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

const createLink = () => {
  const radio = createFakeRadio();
  jest.spyOn(radio, "openConnection");
  jest.spyOn(radio, "startScan");
  const link = createRangeLink(radio);
  const [states, scans, readings] = [[], [], []];
  link.onState((state) => states.push(state));
  link.onScan((scan) => scans.push(scan));
  link.onReading((reading) => readings.push(reading));
  link.setKnownDevices([ATN, BINOCULARS, TERRAPIN, UINEYE]);
  return { radio, link, states, scans, readings };
};

const createConnectedLink = async (device = ATN) => {
  const context = createLink();
  context.link.connect(device.id);
  await advanceTime(CONNECT_MS);
  return context;
};

const getLogTexts = (link, kind) =>
  link.getLogEntries().flatMap((entry) => (entry.kind === kind ? [entry.text] : []));

beforeEach(() => jest.useFakeTimers().clearAllTimers());

describe("scan", () => {
  test("ends after 15 s and leaves no timer", async () => {
    const { link, scans } = createLink();
    link.scan();
    await advanceTime(14_999);
    expect(scans.at(-1).status).toBe("scanning");
    await advanceTime(1);
    expect(scans.at(-1).status).toBe("finished");
    expect(jest.getTimerCount()).toBe(0);
  });

  test("starts once when it is requested repeatedly", async () => {
    const { link, radio } = createLink();
    link.scan();
    link.scan();
    await advanceTime(100);
    link.scan();
    await advanceTime(100);
    expect(radio.startScan).toHaveBeenCalledTimes(1);
  });

  test("does not start if it is stopped during the permission request", async () => {
    const { link, radio } = createLink();
    link.scan();
    link.stopScan();
    await advanceTime(100);
    expect(radio.startScan).not.toHaveBeenCalled();
  });

  test("keeps the order of discovery when signal strengths change", async () => {
    const { link, radio, scans } = createLink();
    link.scan();
    await advanceTime(300);
    radio.startScan.mock.calls[0][0].onResult({ ...FAKE_DEVICES.uineye.advertisement, rssi: -1 });
    await advanceTime(500);
    expect(scans.at(-1).devices).toMatchObject([ATN, BINOCULARS, TERRAPIN, UINEYE]);
  });

  test("ends when a connection starts", async () => {
    const { link, scans } = createLink();
    link.scan();
    await advanceTime(300);
    link.connect(ATN.id);
    expect(scans.at(-1).status).toBe("idle");
  });
});

describe("connection", () => {
  test.each([ATN, BINOCULARS, TERRAPIN, UINEYE])(
    "$protocolId delivers a reading",
    async (device) => {
      const { radio, readings } = await createConnectedLink(device);
      radio.sendShot(TARGET);
      await advanceTime(0);
      expect(readings).toMatchObject([
        { distanceM: expect.closeTo(612, 1), angleDeg: -5, source: "lrf" },
      ]);
    },
  );

  test("the handshake is written 300 ms after the connection opens", async () => {
    const { link } = await createConnectedLink(UINEYE);
    await advanceTime(299);
    expect(getLogTexts(link, "tx")).toEqual([]);
    await advanceTime(1);
    expect(getLogTexts(link, "tx")).toEqual(["AE A7 04 00 06 0A BC B7"]);
  });

  test("a second device replaces one that is still connecting", async () => {
    const { link, states } = createLink();
    link.connect(ATN.id);
    await advanceTime(CONNECT_MS / 2);
    link.connect(UINEYE.id);
    await advanceTime(CONNECT_MS);
    const connectedIds = states
      .filter(({ status }) => status === "connected")
      .map(({ device }) => device.id);
    expect(new Set(connectedIds)).toEqual(new Set([UINEYE.id]));
  });

  test("late callbacks from an old connection are ignored", async () => {
    const { link, radio, states, readings } = await createConnectedLink();
    const oldListener = radio.openConnection.mock.calls[0][2];
    link.connect(UINEYE.id);
    await advanceTime(CONNECT_MS);
    oldListener.onNotification(FAKE_DEVICES.atn.encodeShot(TARGET));
    oldListener.onClose("connectionFailed");
    expect(readings).toEqual([]);
    expect(states.at(-1)).toMatchObject({ status: "connected", device: UINEYE });
  });

  test("a device that lacks the service fails without a retry", async () => {
    const { link, radio, states } = createLink();
    radio.configure({ connectFailure: "serviceMissing" });
    link.connect(ATN.id);
    await advanceTime(CONNECT_MS);
    expect(states.at(-1)).toMatchObject({ status: "disconnected", failure: "serviceMissing" });
    expect(jest.getTimerCount()).toBe(0);
  });

  test("a deliberate disconnect leaves no timer", async () => {
    const { link, states } = await createConnectedLink(UINEYE);
    link.disconnect();
    expect(states.at(-1).status).toBe("disconnected");
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("lost link", () => {
  test("is retried three times, each 2 s after the previous failure", async () => {
    const { radio, states } = await createConnectedLink();
    radio.configure({ areDevicesInRange: false });
    radio.dropLink();
    for (const retryCount of [1, 2, 3]) {
      await advanceTime(1999);
      expect(radio.openConnection).toHaveBeenCalledTimes(retryCount);
      await advanceTime(1 + CONNECT_MS);
      expect(radio.openConnection).toHaveBeenCalledTimes(retryCount + 1);
    }
    expect(states.at(-1)).toMatchObject({ status: "lost", isRetrying: false });
    expect(jest.getTimerCount()).toBe(0);
  });

  test("gets three new retries after each recovery", async () => {
    const { radio, states } = await createConnectedLink();
    for (let dropCount = 0; dropCount < 5; dropCount++) {
      radio.dropLink();
      await advanceTime(2000 + CONNECT_MS);
    }
    expect(states.at(-1).status).toBe("connected");
  });

  test("is not retried after a deliberate disconnect", async () => {
    const { link, radio } = await createConnectedLink();
    radio.dropLink();
    link.disconnect();
    await advanceTime(10_000);
    expect(radio.openConnection).toHaveBeenCalledTimes(1);
  });

  test("reports Bluetooth being turned off", async () => {
    const { radio, states } = await createConnectedLink();
    radio.configure({ adapterFailure: "bluetoothOff" });
    await advanceTime(10_000);
    expect(states.at(-1)).toMatchObject({
      status: "lost",
      failure: "bluetoothOff",
      isRetrying: false,
    });
  });

  test("does not carry a partial frame into the next connection", async () => {
    const { radio, readings } = await createConnectedLink(UINEYE);
    const frame = FAKE_DEVICES.uineye.encodeShot(TARGET);
    radio.sendBytes(frame.slice(0, 20));
    radio.dropLink();
    await advanceTime(2000 + CONNECT_MS);
    radio.sendBytes(frame.slice(20));
    expect(readings).toEqual([]);
  });
});

describe("scan mode", () => {
  test.each([
    [BINOCULARS, "binoScan"],
    [ATN, "lrf"],
  ])("device %# has the source %s", async (device, expectedSource) => {
    const { link, radio, readings } = await createConnectedLink(device);
    link.setScanMode(true);
    radio.sendShot(TARGET);
    expect(readings[0].source).toBe(expectedSource);
  });

  test("writes nothing to the device", async () => {
    const { link } = await createConnectedLink(BINOCULARS);
    link.setScanMode(true);
    expect(getLogTexts(link, "tx")).toEqual([]);
  });
});

describe("log", () => {
  test("records a malformed packet, which gives no reading", async () => {
    const { link, radio, readings } = await createConnectedLink();
    radio.sendCorruptedShot();
    expect(readings).toEqual([]);
    expect(getLogTexts(link, "malformed")).toEqual(["checksum mismatch"]);
  });

  test("keeps the last 200 events", async () => {
    const { link, radio } = await createConnectedLink();
    for (let distanceM = 100; distanceM <= 400; distanceM++)
      radio.sendShot({ distanceM, angleDeg: 0 });
    expect(link.getLogEntries()).toHaveLength(200);
    expect(link.getLogEntries().at(-1).text).toBe("400.0 m, 0.0 deg");
  });
});
