import { expect } from "@playwright/test";

import { test } from "./preview";
import { SCREEN_STATES } from "./screenStates";

const OUTPUT_DIRECTORY = "screenshots";
const ANIMATION_DURATION_MS = 500;
const MIN_TARGET_SIZE = 48;

const PHONES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
  medium: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

const VARIANTS = [
  ["medium", "standard"],
  ["medium", "daylight"],
  ["medium", "night"],
  ["small", "standard"],
  ["large", "standard"],
];

const findUndersizedControls = (page) =>
  page
    .locator('button, input, [role="button"], [role="radio"], [role="switch"], [role="tab"]')
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => {
            const { width, height } = control.getBoundingClientRect();
            return width > 0 && Math.round(Math.min(width, height)) < minSize;
          })
          .map((control) => control.getAttribute("aria-label"))
          .filter((label) => label !== "Dev panel"),
      MIN_TARGET_SIZE,
    );

for (const [phoneName, themeName] of VARIANTS) {
  const { viewport, insets } = PHONES[phoneName];
  const variantName = `${viewport.width}-${themeName}`;

  test.describe(variantName, () => {
    test.use({ viewport });

    for (const [stateName, { records, rawEntries, driveApp }] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ page, preview }) => {
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await preview.openApp(
          { ...records, appState: { ...records.appState, themeName } },
          rawEntries,
        );
        await driveApp?.(preview, page);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png`,
          style: '[aria-label="Dev panel"] { display: none !important }',
        });
        expect(await findUndersizedControls(page)).toEqual([]);
      });
    }
  });
}
