import { screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { Share } from "react-native";

import {
  advanceTime,
  selectOption,
  getButton,
  getElevation,
  getValue,
  openTab,
  pressButton,
  scanForDevices,
  toggleSwitch,
} from "./driver";
import { ATN, BINOCULARS, TERRAPIN, UINEYE } from "./fixtures/devices";
import { CONNECT_DURATION_MS, renderApp } from "./renderApp";

const RETRIES_DURATION_MS = 8000;

const exhaustRetries = async (app) => {
  await app.configureRadio({ areDevicesInRange: false });
  await app.dropLink();
  await advanceTime(RETRIES_DURATION_MS);
  await app.configureRadio({ areDevicesInRange: true });
};

describe("scanning", () => {
  test("lists each device's name, type, state and signal", async () => {
    await renderApp();
    await scanForDevices();
    expect(getButton("KILO3000BDX, Binoculars, Disconnected")).toHaveTextContent(/−5\d dBm/);
    expect(getButton("ATN LRF, Rangefinder, Disconnected")).toBeOnTheScreen();
  });

  test("offers Retry after 15 s without a device", async () => {
    const app = await renderApp();
    await app.configureRadio({ areDevicesInRange: false });
    await scanForDevices();
    await advanceTime(13_900);
    expect(screen.queryByText("No devices found")).toBeNull();
    await advanceTime(100);
    expect(screen.getByText("No devices found")).toBeOnTheScreen();
    expect(getButton("Retry")).toBeOnTheScreen();
  });

  test.each([
    ["bluetoothOff", "Turn on Bluetooth"],
    ["locationServicesOff", "Turn on Location"],
    ["unsupported", "No Bluetooth on this phone"],
  ])("%s shows %j", async (adapterFailure, expectedTitle) => {
    const app = await renderApp();
    await app.configureRadio({ adapterFailure });
    await scanForDevices();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("a failed connection is explained", async () => {
    const app = await renderApp();
    await scanForDevices();
    await app.configureRadio({ connectFailure: "connectionFailed" });
    await pressButton(/^ATN LRF/);
    expect(getButton("ATN LRF, Rangefinder, Connecting")).toBeOnTheScreen();
    await advanceTime(CONNECT_DURATION_MS);
    expect(screen.getByText("Could not connect")).toBeOnTheScreen();
  });
});

describe("readings", () => {
  test.each([BINOCULARS, TERRAPIN, UINEYE])("$protocolId gives the clicks", async (device) => {
    const app = await renderApp({ device });
    await app.sendShot(500, 30);
    expect(getElevation()).toBe("UP 43");
  });

  test("a reading in yards is shown in the display unit", async () => {
    const app = await renderApp({ device: ATN });
    await app.sendPacket("10 01 21 03 E9 00 C8 2B");
    expect(getValue("Range")).toBe("458 m");
  });

  test("a malformed packet changes nothing", async () => {
    const app = await renderApp({ device: ATN, reading: { distanceM: 500 } });
    await app.sendPacket("10 01 10 02 0C 00 79 69");
    expect(getElevation()).toBe("UP 52");
  });

  test("the connected card shows the last reading", async () => {
    const app = await renderApp({ device: ATN });
    await app.sendShot(612, -5);
    await openTab("Devices");
    expect(screen.getByText("612 m −5°")).toBeOnTheScreen();
  });

  test("the shared log has the packets and no device address", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    const app = await renderApp({ device: ATN });
    await app.sendPacket("10 01 10 02 0C 00 79 69");
    await scanForDevices();
    await pressButton("Link log");
    await pressButton("Share log");
    const { message } = share.mock.lastCall[0];
    expect(message).toMatch(/RX 10 01 10 02 0C 00 79 69\n.* MALFORMED checksum mismatch/);
    expect(message).not.toContain(ATN.id);
  });
});

describe("lost link", () => {
  test("recovers without the user", async () => {
    const app = await renderApp({ device: ATN });
    await app.dropLink();
    expect(getValue("Rangefinder")).toBe("retrying");
    await advanceTime(2000 + CONNECT_DURATION_MS);
    expect(getValue("Rangefinder")).toBe("connected");
  });

  test("offers manual entry after the retries", async () => {
    await exhaustRetries(await renderApp({ device: ATN, reading: { distanceM: 500 } }));
    expect(screen.getByText(/^Link lost/)).toBeOnTheScreen();
    await pressButton("Enter range");
    expect(getButton("Done")).toBeOnTheScreen();
  });

  test("offers Reconnect after the retries", async () => {
    await exhaustRetries(await renderApp({ device: ATN }));
    await pressButton("Reconnect");
    await advanceTime(CONNECT_DURATION_MS);
    expect(getValue("Rangefinder")).toBe("connected");
  });
});

describe("auto-connect", () => {
  test("uses the last connected device after a restart", async () => {
    const app = await renderApp();
    await scanForDevices();
    await pressButton(/^Uineye/);
    await advanceTime(CONNECT_DURATION_MS);
    await app.restart();
    expect(getButton("Rangefinder: connected")).toHaveTextContent(/Uineye/);
  });

  test("does not run when the setting is off", async () => {
    await renderApp({ device: ATN, appState: { autoConnect: false } });
    expect(getValue("Rangefinder")).toBe("no device");
  });

  test("runs on return to the foreground", async () => {
    const app = await renderApp({ device: ATN });
    await exhaustRetries(app);
    await app.setLifecycleState("active");
    await advanceTime(CONNECT_DURATION_MS);
    expect(getValue("Rangefinder")).toBe("connected");
  });

  test("does not undo a deliberate disconnect", async () => {
    const app = await renderApp({ device: ATN });
    await openTab("Devices");
    await pressButton("Disconnect");
    await app.setLifecycleState("active");
    await advanceTime(RETRIES_DURATION_MS);
    expect(getButton("ATN LRF, Rangefinder, Disconnected")).toBeOnTheScreen();
  });

  test("does not request a denied permission again on each return", async () => {
    const app = await renderApp({ device: ATN });
    await app.configureRadio({ adapterFailure: "permissionDenied" });
    await app.restart();
    const prepareAdapter = jest.spyOn(app.radio, "prepareAdapter");
    await app.setLifecycleState("active");
    expect(prepareAdapter).not.toHaveBeenCalled();
  });

  test("does not use a forgotten device", async () => {
    const app = await renderApp({ device: ATN });
    await openTab("Devices");
    await pressButton("Disconnect");
    await pressButton("Forget ATN LRF");
    await pressButton("Forget");
    await app.restart();
    expect(getValue("Rangefinder")).toBe("no device");
    expect(app.keyValueStore.readCollection("knownDevice")).toEqual([]);
  });
});

describe("scan mode", () => {
  const startScanMode = async () => {
    const app = await renderApp({ device: BINOCULARS });
    await openTab("Devices");
    await toggleSwitch("Scan mode");
    await openTab("Solve");
    await app.sendShot(500);
    return app;
  };

  const readStoredDistance = (app) =>
    Math.round(app.keyValueStore.readRecord("lastReading").distanceM);

  test("is not offered for a rangefinder", async () => {
    await renderApp({ device: ATN });
    await openTab("Devices");
    expect(screen.queryByText("Scan mode")).toBeNull();
  });

  test("shows the age after 2 s without a reading", async () => {
    await startScanMode();
    await advanceTime(2000);
    expect(screen.getByText("SCAN · 2 s ago")).toBeOnTheScreen();
  });

  test("keeps the last range on a no-target packet", async () => {
    const app = await startScanMode();
    await app.sendNoTarget();
    expect(getElevation()).toBe("UP 52");
  });

  test("gives no haptic tick", async () => {
    await startScanMode();
    expect(selectionAsync).not.toHaveBeenCalled();
  });

  test("leaves the controls working", async () => {
    const app = await startScanMode();
    await pressButton("Mark as dialed");
    await selectOption("RELATIVE");
    await app.sendShot(465);
    expect(getElevation()).toBe("DOWN 6");
  });

  test("writes at most once a second", async () => {
    const app = await startScanMode();
    for (let readingIndex = 0; readingIndex < 30; readingIndex++) {
      await app.sendShot(300 + readingIndex);
      await advanceTime(100);
    }
    expect(app.keyValueStore.set.mock.calls.filter(([key]) => key === "lastReading")).toHaveLength(
      3,
    );
  });

  test("writes the last reading when the app leaves the foreground", async () => {
    const app = await startScanMode();
    await app.setLifecycleState("background");
    expect(readStoredDistance(app)).toBe(500);
  });

  test("writes the last reading when it ends", async () => {
    const app = await startScanMode();
    await openTab("Devices");
    await toggleSwitch("Scan mode");
    expect(readStoredDistance(app)).toBe(500);
  });
});
