import { test as baseTest, expect } from "@playwright/test";

import { createStorageEntries } from "../test/fixtures/records";

const createPreview = (page) => {
  const getButton = (name) => page.getByRole("button", { name, exact: true });
  const pressButton = (name) => getButton(name).click();
  const typeKeys = async (text) => {
    for (const key of text) await pressButton(key === "-" ? "Change sign of angle" : key);
  };

  return {
    getButton,
    pressButton,
    typeKeys,
    /** Seeds storage on the first load only, so that a reload keeps what the app has written. */
    openApp: async (records, rawEntries = {}) => {
      await page.addInitScript(
        (entries) => {
          if (sessionStorage.getItem("isSeeded")) return;
          sessionStorage.setItem("isSeeded", "true");
          for (const [key, text] of Object.entries(entries)) {
            localStorage.setItem(`turretline:${key}`, text);
          }
        },
        { ...(records && createStorageEntries(records)), ...rawEntries },
      );
      await page.goto("/");
      await page.locator('[role="tab"], [role="heading"]').first().waitFor();
      if (records?.device) await getButton("Rangefinder: connected").waitFor();
    },
    openTab: (name) => page.getByRole("tab", { name }).click(),
    selectOption: (name) => page.getByRole("radio", { name, exact: true }).click(),
    fillFields: async (textsByLabel) => {
      for (const [name, text] of Object.entries(textsByLabel)) {
        await page.getByRole("textbox", { name, exact: true }).fill(text);
      }
    },
    enterRange: async (text) => {
      await page.getByRole("button", { name: /^Range:/ }).click();
      await typeKeys(text);
      await pressButton("Done");
    },
    openEnvironment: async () => {
      await page.getByRole("button", { name: /^Environment:/ }).click();
      await expect(getButton("Save conditions")).toBeInViewport({ ratio: 1 });
    },
    openRangeCard: () => pressButton("Drop chart. Open range card"),
    runDevCommand: async (label) => {
      await pressButton("Dev panel");
      await pressButton(label);
    },
    sendShot: (distanceM, angleDeg = 0) =>
      page.evaluate((target) => globalThis.fakeRadio.sendShot(target), { distanceM, angleDeg }),
  };
};

/** Provides `preview`, and fails the test on any console error or uncaught exception. */
export const test = baseTest.extend({
  preview: async ({ page }, runTest) => {
    const errors = [];
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("pageerror", (error) => errors.push(error.message));
    await runTest({ ...createPreview(page), errors });
    expect(errors).toEqual([]);
  },
});
