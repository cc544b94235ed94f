import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  selectOption,
  enterRange,
  fillFields,
  getButton,
  getElevation,
  getValue,
  openProfileAction,
  openTab,
  pressButton,
  skipTime,
} from "./driver";
import { ATN } from "./fixtures/devices";
import { createProfiles } from "./fixtures/records";
import { renderApp } from "./renderApp";

const DIALED_RECORDS = { position: { elevClicks: 40 }, reading: { distanceM: 500 } };

test("marking twice in relative mode stores absolute clicks", async () => {
  await renderApp();
  await selectOption("RELATIVE");
  await enterRange("428");
  await pressButton("Mark as dialed");
  await enterRange("465");
  await pressButton("Mark as dialed");
  expect(getValue("Dialed")).toBe("UP 46");
  expect(getElevation()).toBe("0");
});

test("relative mode shows the turret reading that the move ends at", async () => {
  await renderApp(DIALED_RECORDS);
  await selectOption("RELATIVE");
  expect(screen.getByText("to UP 13 MOA")).toBeOnTheScreen();
});

test("marking stores the solution that was on screen at pressIn", async () => {
  const app = await renderApp({ device: ATN, reading: { distanceM: 428 } });
  fireEvent(getButton("Mark as dialed"), "pressIn");
  await app.sendShot(612);
  fireEvent(getButton("Mark as dialed"), "pressOut");
  await pressButton("Mark as dialed");
  expect(getValue("Dialed")).toBe("UP 40");
});

test("a cancelled touch does not affect a later screen-reader activation", async () => {
  const app = await renderApp({ device: ATN, reading: { distanceM: 428 } });
  fireEvent(getButton("Mark as dialed"), "pressIn");
  fireEvent(getButton("Mark as dialed"), "pressOut");
  await advanceTime(1000);
  await app.sendShot(500);
  await pressButton("Mark as dialed");
  expect(getValue("Dialed")).toBe("UP 52");
});

test.each([
  ["Mark as dialed", "UP 52"],
  ["Reset to zero", "At zero"],
])("%s can be undone", async (buttonName, expectedPosition) => {
  const app = await renderApp(DIALED_RECORDS);
  await pressButton(buttonName);
  expect(getValue("Dialed")).toBe(expectedPosition);
  await pressButton("Undo");
  await app.restart();
  expect(getValue("Dialed")).toBe("UP 40");
});

test.each(["Mark as dialed", "Reset to zero"])(
  "a double tap on %s can be undone",
  async (buttonName) => {
    await renderApp(DIALED_RECORDS);
    await pressButton(buttonName);
    await pressButton(buttonName);
    await pressButton("Undo");
    expect(getValue("Dialed")).toBe("UP 40");
  },
);

test("the position is flagged after 12 hours", async () => {
  await renderApp(DIALED_RECORDS);
  await skipTime(12 * 3_600_000);
  expect(screen.getByText("DIALED ! 12 h ago")).toBeOnTheScreen();
});

test("each profile has its own position", async () => {
  await renderApp({ ...DIALED_RECORDS, profiles: createProfiles(2) });
  await openTab("Profiles");
  await selectOption("Rifle 2");
  await openTab("Solve");
  expect(getValue("Dialed")).toBe("At zero");
});

test("the toggle on Solve does not change the default mode", async () => {
  const app = await renderApp(DIALED_RECORDS);
  await selectOption("RELATIVE");
  await app.restart();
  expect(getElevation()).toBe("UP 52");
});

describe("editing the profile", () => {
  const saveEdit = async (textsByLabel) => {
    const app = await renderApp(DIALED_RECORDS);
    await openProfileAction("Check rifle", "Edit");
    await fillFields(textsByLabel);
    await pressButton("Save profile");
    return app.keyValueStore;
  };

  test.each([{ "Click value": "0.5" }, { "Zero range": "150" }])(
    "%j resets the position after confirmation",
    async (edit) => {
      await saveEdit(edit);
      await pressButton("They are at zero – save");
      await openTab("Solve");
      expect(getValue("Dialed")).toBe("At zero");
    },
  );

  test("cancelling the confirmation saves nothing", async () => {
    const store = await saveEdit({ "Click value": "0.5" });
    await pressButton("Cancel");
    expect(store.readCollection("profile")).toMatchObject([{ clickValue: 0.25 }]);
    expect(store.readCollection("dialedPosition")).toMatchObject([{ elevClicks: 40 }]);
  });

  test("another change keeps the position", async () => {
    await saveEdit({ "Muzzle velocity": "810" });
    await openTab("Solve");
    expect(getValue("Dialed")).toBe("UP 40");
  });
});
