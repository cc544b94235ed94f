import { screen } from "@testing-library/react-native";
import { setBackgroundColorAsync } from "expo-system-ui";

import { version } from "../package.json";
import { PALETTES } from "../src/theme";
import {
  advanceTime,
  selectOption,
  getElevation,
  openTab,
  pressButton,
  toggleSwitch,
} from "./driver";
import { BINOCULARS } from "./fixtures/devices";
import { renderApp } from "./renderApp";

test.each(["IMPERIAL", "RELATIVE", "NIGHT"])("%s survives a restart", async (name) => {
  const app = await renderApp();
  await openTab("Settings");
  await selectOption(name);
  await app.restart();
  await openTab("Settings");
  expect(screen.getByRole("radio", { name })).toBeChecked();
});

test("auto-connect survives a restart", async () => {
  const app = await renderApp();
  await openTab("Settings");
  await toggleSwitch("Auto-connect");
  await app.restart();
  await openTab("Settings");
  expect(screen.getByRole("switch", { name: "Auto-connect" })).not.toBeChecked();
});

test("the default mode applies at once", async () => {
  await renderApp({ reading: { distanceM: 500 }, position: { elevClicks: 40 } });
  await openTab("Settings");
  await selectOption("RELATIVE");
  await openTab("Solve");
  expect(getElevation()).toBe("UP 12");
});

test("the theme reaches the native root view", async () => {
  await renderApp();
  await openTab("Settings");
  await selectOption("DAYLIGHT");
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(PALETTES.daylight.background);
});

test("switching units writes only the app state", async () => {
  const app = await renderApp({ environment: {}, reading: { distanceM: 500 } });
  await openTab("Settings");
  await selectOption("IMPERIAL");
  expect(app.keyValueStore.set.mock.calls.map(([key]) => key)).toEqual(["appState"]);
});

test("the version is shown", async () => {
  await renderApp();
  await openTab("Settings");
  expect(screen.getByText(`Version ${version}`, { exact: false })).toBeOnTheScreen();
});

describe("Delete all data", () => {
  const requestDeletion = async () => {
    const app = await renderApp(
      { device: BINOCULARS },
      { rawEntries: { "backup/1/profile/a": "{" } },
    );
    await openTab("Devices");
    await toggleSwitch("Scan mode");
    await app.sendShot(500);
    await openTab("Settings");
    await pressButton("Delete all data");
    return app;
  };

  test("keeps the data when it is cancelled", async () => {
    const app = await requestDeletion();
    await pressButton("Cancel");
    expect(app.keyValueStore.readCollection("profile")).toHaveLength(1);
  });

  test("leaves no key, even with a scan in progress", async () => {
    const app = await requestDeletion();
    await pressButton("Delete everything");
    await app.sendShot(300);
    await advanceTime(5000);
    expect(app.keyValueStore.getAllKeys()).toEqual([]);
  });

  test("returns the app to its first-run state", async () => {
    await requestDeletion();
    await pressButton("Delete everything");
    await openTab("Devices");
    expect(screen.queryByText("KILO3000BDX")).toBeNull();
    await openTab("Solve");
    expect(screen.getByText("Create a profile to start")).toBeOnTheScreen();
  });
});
