import { screen } from "@testing-library/react-native";

import * as chartGeometry from "../src/screens/solve/drop-chart/chartGeometry";
import {
  enterRange,
  fillFields,
  getElevation,
  getFieldText,
  getValue,
  getWindage,
  openProfileAction,
  pressButton,
} from "./driver";
import { createProfiles } from "./fixtures/records";
import { renderApp } from "./renderApp";

const DAMAGED_DATA_TITLE = "Some saved data was damaged";

test("the range, the wind and the dialed position survive a restart", async () => {
  const app = await renderApp({ environment: { windSpeedMs: 4, windDirClock: 3 } });
  await enterRange("500");
  await pressButton("More wind");
  await pressButton("Mark as dialed");
  await app.restart();
  expect([getElevation(), getWindage()]).toEqual(["UP 52", "RIGHT 20"]);
  expect(getValue("Dialed")).toBe("UP 52 · RIGHT 20");
});

test("the user is told once about an unreadable record", async () => {
  const app = await renderApp({}, { rawEntries: { environment: "{" } });
  expect(screen.getByText(DAMAGED_DATA_TITLE)).toBeOnTheScreen();
  await app.restart();
  expect(screen.queryByText(DAMAGED_DATA_TITLE)).toBeNull();
});

test("another rifle is not substituted for an unreadable active profile", async () => {
  const records = { profiles: createProfiles(2), reading: { distanceM: 500 } };
  await renderApp(records, { rawEntries: { "profile/profile-1": "{" } });
  await pressButton("OK");
  expect(screen.getByText("Choose a profile")).toBeOnTheScreen();
  expect(getElevation()).toBeNull();
});

test("data from a newer version asks for an update and is not written to", async () => {
  const app = await renderApp({}, { rawEntries: { schemaVersion: "2" } });
  expect(screen.getByText("Update Turretline")).toBeOnTheScreen();
  expect(app.keyValueStore.set).not.toHaveBeenCalled();
});

test("deleting a newer version's data makes the app usable", async () => {
  await renderApp({}, { rawEntries: { schemaVersion: "2" } });
  await pressButton("Delete all data");
  await pressButton("Delete everything");
  expect(screen.getByText("Create a profile to start")).toBeOnTheScreen();
});

test("a failed profile write is shown, and the form keeps its values", async () => {
  const app = await renderApp();
  await openProfileAction("Check rifle", "Edit");
  await fillFields({ Name: "Renamed" });
  app.keyValueStore.isFull = true;
  await pressButton("Save profile");
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(getFieldText("Name")).toBe("Renamed");
});

test("a reading that cannot be stored still replaces the previous clicks", async () => {
  const app = await renderApp({ reading: { distanceM: 300 } });
  app.keyValueStore.isFull = true;
  await enterRange("500");
  expect(getElevation()).toBe("UP 52");
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

test("a render error shows a recovery screen and keeps the data", async () => {
  const computeGeometry = jest
    .spyOn(chartGeometry, "computeChartGeometry")
    .mockImplementation(() => {
      throw new Error("Simulated render failure");
    });
  await renderApp({ reading: { distanceM: 500 } });
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  computeGeometry.mockRestore();
  console.error.mockClear();
  await pressButton("Try again");
  expect(getElevation()).toBe("UP 52");
});
