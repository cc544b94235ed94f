import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  advanceTime,
  selectOption,
  enterRange,
  fillCheckProfile,
  getButton,
  getElevation,
  getFieldText,
  getValue,
  openEnvironment,
  openProfileAction,
  openTab,
  pressButton,
  scanForDevices,
  toggleSwitch,
} from "./driver";
import { ATN, BINOCULARS } from "./fixtures/devices";
import { createProfiles } from "./fixtures/records";
import { CONNECT_DURATION_MS, renderApp } from "./renderApp";
import { createWeatherStub } from "./stubs";

const getUpClicks = () => Number(/^UP (\d+)$/.exec(getElevation())[1]);

test("a captured ATN packet gives the clicks for a newly created profile", async () => {
  const app = await renderApp(null);
  await pressButton("Create profile");
  await fillCheckProfile();
  await pressButton("Save profile");
  await scanForDevices();
  await pressButton(/^ATN LRF/);
  await advanceTime(CONNECT_DURATION_MS);
  await openTab("Solve");

  await app.sendPacket("10 01 10 02 0C 00 79 68");

  expect(getValue("Range")).toBe("262 m");
  expect(getValue("Angle")).toBe("+12.1°");
  expect(screen.getByText("LRF · just now")).toBeOnTheScreen();
  expect(getElevation()).toBe("UP 16");
});

test("check 1: a fresh install asks for a profile and shows no clicks", async () => {
  await renderApp(null);
  expect(screen.getByText("Create a profile to start")).toBeOnTheScreen();
  expect(getElevation()).toBeNull();
});

test("check 2: Add is disabled with five profiles", async () => {
  await renderApp({ profiles: createProfiles(5) });
  await openTab("Profiles");
  expect(getButton("Add")).toBeDisabled();
  expect(screen.getByText("Maximum 5 profiles")).toBeOnTheScreen();
});

test("check 3: the zero range needs 0 clicks", async () => {
  await renderApp();
  await enterRange("100");
  expect(getElevation()).toBe("0");
});

test("check 4: 500 m is the same angle in MOA clicks and in MIL clicks", async () => {
  await renderApp();
  await enterRange("500");
  expect(getElevation()).toBe("UP 52");

  await openProfileAction("Check rifle", "Edit");
  await selectOption("MIL");
  await pressButton("Save profile");
  await openTab("Solve");

  // 52 clicks of 0.25 MOA are 3.78 MIL.
  expect(getElevation()).toBe("UP 38");
});

test("check 5: relative mode shows UP 6 for 46 clicks after 40 are dialed", async () => {
  await renderApp();
  await enterRange("428");
  expect(getElevation()).toBe("UP 40");
  await pressButton("Mark as dialed");
  await enterRange("465");
  expect(getElevation()).toBe("UP 46");

  await selectOption("RELATIVE");

  expect(getElevation()).toBe("UP 6");
});

test("check 6: +20° and −20° give near-equal elevations, smaller than level", async () => {
  await renderApp();
  await enterRange("400");
  const levelClicks = getUpClicks();
  await enterRange("400", "20");
  const uphillClicks = getUpClicks();
  expect(getValue("Angle")).toBe("+20°");
  await enterRange("400", "-20");
  const downhillClicks = getUpClicks();

  expect(getValue("Angle")).toBe("−20°");
  expect(Math.abs(uphillClicks - downhillClicks)).toBeLessThanOrEqual(1);
  expect(Math.max(uphillClicks, downhillClicks)).toBeLessThan(levelClicks);
});

test("check 7: a rangefinder reading updates Solve with the source LRF", async () => {
  const app = await renderApp({ device: ATN });
  await app.sendPacket("10 01 20 04 C8 FF CE 46");
  expect(getValue("Range")).toBe("612 m");
  expect(getValue("Angle")).toBe("−5°");
  expect(screen.getByText(/^LRF/)).toBeOnTheScreen();
  expect(app.keyValueStore.readRecord("lastReading").source).toBe("lrf");
});

test("check 8: scan mode follows each reading and keeps the last", async () => {
  const app = await renderApp({ device: BINOCULARS });
  await openTab("Devices");
  await toggleSwitch("Scan mode");
  await openTab("Solve");

  for (const distanceM of [300, 450, 612]) {
    await app.sendShot(distanceM);
    expect(getValue("Range")).toBe(`${distanceM} m`);
    expect(screen.getByText("SCAN · live")).toBeOnTheScreen();
  }
  await openTab("Devices");
  await toggleSwitch("Scan mode");
  await openTab("Solve");

  expect(getValue("Range")).toBe("612 m");
});

test("check 9: a denied permission gives an explanation and a settings link", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const app = await renderApp();
  await app.configureRadio({ adapterFailure: "permissionDenied" });
  await scanForDevices();

  expect(screen.getByText(/needs Bluetooth to find your rangefinder/)).toBeOnTheScreen();
  await pressButton("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("check 10: offline weather shows the fallback and keeps the values", async () => {
  const weatherSource = createWeatherStub({ failure: "offline" });
  await renderApp({ environment: { tempC: 7, pressureHpa: 950 } }, { weatherSource });
  await openEnvironment();
  await pressButton("Use current weather");
  await advanceTime(10);

  expect(screen.getByText("Weather unavailable – enter values manually")).toBeOnTheScreen();
  expect([getFieldText("Temperature"), getFieldText("Station pressure")]).toEqual(["7", "950"]);
});

test("check 11: imperial units change the display and not the clicks", async () => {
  await renderApp({ environment: {}, reading: { distanceM: 500 } });
  await openTab("Settings");
  await selectOption("IMPERIAL");
  await openTab("Solve");

  expect(getValue("Range")).toBe("547 yd");
  expect(getValue("Environment")).toContain("59 °F");
  expect(getElevation()).toBe("UP 52");
});
