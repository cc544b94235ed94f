import { fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";

import {
  advanceTime,
  selectOption,
  getButton,
  getElevation,
  getValue,
  getWindage,
  pressButton,
} from "./driver";
import { CHECK_PROFILE } from "./fixtures/records";
import { renderApp } from "./renderApp";

const CROSSWIND = { environment: { windSpeedMs: 5, windDirClock: 3 } };

const getRowLabels = () =>
  screen.queryAllByLabelText(/^\d+ (m|yd): /).map(({ props }) => props.accessibilityLabel);

const waitForRows = () => advanceTime(100);

const openCard = async (records) => {
  await renderApp(records);
  await pressButton("Drop chart. Open range card");
  await waitForRows();
};

const shareCard = async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await pressButton("Share card");
  return share.mock.lastCall[0].message.split("\n");
};

test("rows are absolute clicks on level ground, whatever Solve shows", async () => {
  await openCard({
    ...CROSSWIND,
    appState: { adjustMode: "relative" },
    position: { elevClicks: 40 },
    reading: { distanceM: 300, angleDeg: 30 },
  });
  expect(getRowLabels()).toContain("500 m: elevation UP 52, windage RIGHT 20");
});

test("tapping a row makes it the manual range at 0°", async () => {
  await openCard({ ...CROSSWIND, reading: { distanceM: 300, angleDeg: 30, source: "lrf" } });
  await pressButton(/^500 m:/);
  expect([getValue("Range"), getValue("Angle")]).toEqual(["500 m", "0°"]);
  expect([getElevation(), getWindage()]).toEqual(["UP 52", "RIGHT 20"]);
  expect(screen.getByText("MANUAL · just now")).toBeOnTheScreen();
});

test("the 25 m card shows its first rows before it is complete", async () => {
  await openCard();
  fireEvent.press(screen.getByRole("radio", { name: "25 m" }));
  expect(getRowLabels()[0]).toMatch(/^25 m/);
  expect(getButton("Share card")).toBeDisabled();
});

test("the 25 m card has 80 rows", async () => {
  await openCard();
  await selectOption("25 m");
  await waitForRows();
  expect((await shareCard()).filter((line) => /^ *\d+ +(UP|DOWN|0)/.test(line))).toHaveLength(80);
});

test("an imperial card steps in yards up to 2000 m", async () => {
  await openCard({ appState: { unitSystem: "imperial" } });
  expect((await shareCard()).at(-1)).toMatch(/^ *2100 /);
});

test("the card ends at the bullet's reach", async () => {
  await openCard({ profiles: [{ ...CHECK_PROFILE, bc: 0.05, muzzleVelocity: 150 }] });
  expect(getRowLabels().at(-1)).toMatch(/^400 m/);
});

test("a card without rows says why and cannot be shared", async () => {
  await openCard({
    profiles: [{ ...CHECK_PROFILE, bc: 0.05, muzzleVelocity: 150, zeroRange: 600 }],
  });
  expect(screen.getByText("Out of solver range")).toBeOnTheScreen();
  expect(getButton("Share card")).toBeDisabled();
});

test.each([
  [612, /^600 m/],
  [20, /^100 m/],
])("the row nearest a target at %i m is marked", async (distanceM, expectedLabel) => {
  await openCard({ reading: { distanceM } });
  expect(screen.getByRole("button", { selected: true }).props.accessibilityLabel).toMatch(
    expectedLabel,
  );
});

test.each([
  ["Subsonic from here", /^ *1100 /],
  ["Under minimum energy from here", /^ *600 /],
])("%j precedes the first row that it applies to", async (note, expectedRow) => {
  await openCard({ profiles: [{ ...CHECK_PROFILE, minimumEnergyJ: 1500 }] });
  expect(screen.getByText(note)).toBeOnTheScreen();
  const lines = await shareCard();
  expect(lines[lines.indexOf(`! ${note}`) + 1]).toMatch(expectedRow);
});

test("the shared text has aligned columns with directions", async () => {
  await openCard(CROSSWIND);
  const tableLines = (await shareCard()).slice(4).filter((line) => !line.startsWith("!"));
  expect(new Set(tableLines.map((line) => line.length)).size).toBe(1);
  expect(tableLines[6]).toMatch(/^ +500 +UP 52 +RIGHT 20 +535 +1557$/);
});

test("a failed share is reported", async () => {
  await openCard();
  jest.spyOn(Share, "share").mockRejectedValue(new Error("Simulated share failure"));
  await pressButton("Share card");
  expect(screen.getByText("Could not share")).toBeOnTheScreen();
});
