import { expect } from "@playwright/test";

import { BINOCULARS } from "../test/fixtures/devices";
import { test } from "./preview";
import { CONNECTED_RECORDS, TYPICAL_RECORDS, WORST_CASE_RECORDS } from "./sampleRecords";

const expectLabel = (page, label) => expect(page.getByLabel(label, { exact: true })).toBeVisible();

test("a new user gets the clicks for a captured ATN packet, also after a reload", async ({
  page,
  preview,
}) => {
  await preview.openApp(null);
  await preview.pressButton("Create profile");
  await preview.selectOption("G1");
  await preview.selectOption("MOA");
  await preview.fillFields({
    Name: "Check rifle",
    "Ballistic coefficient": "0,475",
    "Bullet weight": "168",
    "Muzzle velocity": "823",
    "Sight height": "38",
    "Zero range": "100",
  });
  await preview.pressButton("Save profile");
  await preview.openTab("Devices");
  await preview.pressButton("Scan");
  await preview.pressButton("ATN LRF, Rangefinder, Disconnected");
  await preview.getButton("Disconnect").waitFor();
  await preview.openTab("Solve");
  await preview.runDevCommand("Captured ATN packet");

  await expectLabel(page, "Range: 262 m");
  await expectLabel(page, "Angle: +12.1°");
  await expect(page.getByText("LRF · just now")).toBeVisible();
  await expectLabel(page, "Elevation: UP 16 clicks");
  await page.reload();
  await expectLabel(page, "Elevation: UP 16 clicks");
});

test("the wind dial takes a tap and a drag", async ({ page, preview }) => {
  await preview.openApp({ environment: { windSpeedMs: 5 }, reading: { distanceM: 500 } });
  const dial = page.getByLabel("Wind direction");
  await dial.click({ position: { x: 115, y: 64 } });
  await expectLabel(page, "Windage: RIGHT 20 clicks");

  const { x, y } = await dial.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 64, y + 115, { steps: 5 });
  await page.mouse.move(x + 13, y + 64, { steps: 5 });
  await page.mouse.up();
  await expectLabel(page, "Windage: LEFT 20 clicks");
});

test("mountain conditions change the clicks", async ({ page, preview }) => {
  await preview.openApp({ reading: { distanceM: 600 } });
  await preview.openEnvironment();
  await preview.fillFields({ Temperature: "0", Altitude: "2,500" });
  await preview.pressButton("Save conditions");
  await expect(preview.getButton("Environment: 0 °C · 747 hPa, 0 % · 2500 m")).toBeVisible();
  await expect(page.getByLabel(/^Elevation: UP 6[34] clicks/)).toBeVisible();
});

test("a tap on the backdrop asks before it discards edits", async ({ page, preview }) => {
  await preview.openApp({});
  await preview.openEnvironment();
  await preview.fillFields({ Temperature: "3" });
  await page.mouse.click(195, 30);
  await preview.pressButton("Discard");
  await expect(preview.getButton("Environment: Standard air – tap to set")).toBeVisible();
});

test("Save scrolls to the first error", async ({ page, preview }) => {
  await preview.openApp({});
  await preview.openTab("Profiles");
  await preview.pressButton("Menu for Check rifle");
  await preview.pressButton("Edit");
  await preview.fillFields({ "Ballistic coefficient": "4", "Minimum energy": "x" });
  await preview.pressButton("Save profile");
  await expect(page.getByText("Enter 0.05 to 1.2.")).toBeInViewport({ ratio: 1 });
});

test("a trued profile gives a shared card with the clicks that hit", async ({ page, preview }) => {
  await preview.openApp({});
  await preview.openTab("Profiles");
  await preview.pressButton("Menu for Check rifle");
  await preview.pressButton("True muzzle velocity");
  await preview.fillFields({ Range: "600", "Elevation that hit": "76" });
  await preview.pressButton("Find velocity");
  await preview.pressButton("Save new velocity");
  await preview.openTab("Solve");
  await preview.openRangeCard();

  const sharedTexts = [];
  page.on("dialog", (dialog) => {
    sharedTexts.push(dialog.message());
    dialog.dismiss();
  });
  await preview.pressButton("Share card");
  await expect.poll(() => sharedTexts.join()).toMatch(/600 +UP 76/);
});

test("the longest range card scrolls to its last row", async ({ page, preview }) => {
  await preview.openApp({});
  await preview.openRangeCard();
  await preview.selectOption("25 m");
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByLabel(/^2000 m: /)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test("the controls respond during a scan", async ({ page, preview }) => {
  await preview.openApp({ ...TYPICAL_RECORDS, device: BINOCULARS });
  await preview.openTab("Devices");
  await page.getByRole("switch", { name: "Scan mode" }).click();
  await preview.openTab("Solve");
  await preview.runDevCommand("Stream a scan");
  await expect(page.getByText("SCAN · live")).toBeVisible();
  await preview.pressButton("Mark as dialed");
  await expect(page.getByLabel(/^Dialed: UP \d+/)).toBeVisible();
});

test("nothing moves when the values change or a badge appears", async ({ page, preview }) => {
  await preview.openApp(CONNECTED_RECORDS);
  const getBoxes = () =>
    Promise.all(
      [/^Elevation:/, /^Windage:/, /^ENERGY:/, /^Dialed:/, /^Wind direction/].map((label) =>
        page.getByLabel(label).boundingBox(),
      ),
    );
  await preview.sendShot(120);
  const initialBoxes = await getBoxes();
  await preview.sendShot(1900, -32.5);
  await expect(page.getByText("Transonic – reduced accuracy")).toBeVisible();
  expect(await getBoxes()).toEqual(initialBoxes);
});

test("Solve fits 390 × 844 without scrolling", async ({ page, preview }) => {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
  await preview.openApp(WORST_CASE_RECORDS);
  await expect(preview.getButton("More wind")).toBeInViewport({ ratio: 1 });
});

test("the clicks and Mark as dialed are visible at 360 × 640", async ({ page, preview }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await preview.openApp(WORST_CASE_RECORDS);
  await expect(page.getByLabel(/^Elevation:/)).toBeInViewport({ ratio: 1 });
  await expect(preview.getButton("Mark as dialed")).toBeInViewport({ ratio: 1 });
});
