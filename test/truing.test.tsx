import { screen } from "@testing-library/react-native";

import {
  fillFields,
  getElevation,
  getValue,
  openProfileAction,
  openTab,
  pressButton,
} from "./driver";
import { renderApp } from "./renderApp";

const findVelocity = async (rangeText, clicksText, records) => {
  const app = await renderApp({ reading: { distanceM: 600 }, ...records });
  await openProfileAction("Check rifle", "True muzzle velocity");
  await fillFields({ Range: rangeText, "Elevation that hit": clicksText });
  await pressButton("Find velocity");
  return app;
};

test("76 clicks at 600 m give about 800 m/s, and nothing is saved yet", async () => {
  const app = await findVelocity("600", "76");
  expect(getValue("Old")).toBe("823 m/s");
  expect(Math.abs(parseInt(getValue("New")) - 800)).toBeLessThanOrEqual(2);
  expect(app.keyValueStore.set).not.toHaveBeenCalled();
});

test("after saving, Solve shows the clicks that hit", async () => {
  await findVelocity("600", "76");
  await pressButton("Save new velocity");
  await openTab("Solve");
  expect(getElevation()).toBe("UP 76");
});

test("editing the shot withdraws the result", async () => {
  await findVelocity("600", "76");
  await fillFields({ Range: "650" });
  expect(screen.queryByText("Save new velocity")).toBeNull();
});

test("the result follows the unit system", async () => {
  await findVelocity("656", "76", { appState: { unitSystem: "imperial" } });
  expect(getValue("New")).toMatch(/^26[23]\d ft\/s$/);
});

test.each([
  ["200", "8", "The range is too short"],
  ["1200", "260", "The shot is transonic"],
  ["600", "120", "The change is too large"],
  ["600", "19.5", "Enter whole clicks, not MOA or MIL."],
  ["", "76", "Enter 10 to 2000 m."],
])("%j m with %j clicks gives %j and no result", async (rangeText, clicksText, expectedMessage) => {
  await findVelocity(rangeText, clicksText);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText("Save new velocity")).toBeNull();
});
