import { ATN, BINOCULARS } from "../test/fixtures/devices";
import { CONNECTED_RECORDS, TYPICAL_RECORDS, WORST_CASE_RECORDS } from "./sampleRecords";

const NO_PROFILES = { profiles: [] };

const openProfileAction = async (preview, profileName, action) => {
  await preview.openTab("Profiles");
  await preview.press(`Menu for ${profileName}`);
  if (action) await preview.press(action);
};

const createTruingScene = (range, clicks) => ({
  records: TYPICAL_RECORDS,
  arrange: async (preview) => {
    await openProfileAction(preview, "6.5 Hunter", "True muzzle velocity");
    await preview.fill({ Range: range, "Elevation that hit": clicks });
    await preview.press("Find velocity");
  },
});

const createScanScene = (devCommand, expectedText) => ({
  records: TYPICAL_RECORDS,
  arrange: async (preview, page) => {
    await preview.openTab("Devices");
    await preview.runDevCommand(devCommand);
    await preview.press("Scan");
    await page.getByText(expectedText, { exact: true }).waitFor({ timeout: 20_000 });
  },
});

const createShotScene = (distanceM, angleDeg, arrangeAfterShot) => ({
  records: CONNECTED_RECORDS,
  arrange: async (preview, page) => {
    await preview.sendShot(distanceM, angleDeg);
    await arrangeAfterShot?.(preview, page);
  },
});

const createEnvironmentScene = (arrangeSheet, records = TYPICAL_RECORDS) => ({
  records,
  arrange: async (preview, page) => {
    await preview.openEnvironment();
    await arrangeSheet?.(preview, page);
  },
});

/** Every screen and state. `records` seeds storage, and `arrange` drives the app to the state. */
export const SCENES = {
  "solve-no-profile": { records: NO_PROFILES },
  "solve-no-active-profile": { records: { appState: { activeProfileId: null } } },
  "solve-no-range": { records: {} },
  solve: createShotScene(612, -5),
  "solve-transonic": createShotScene(1480, 0),
  "solve-out-of-range": createShotScene(2300, 0),
  "solve-angle-out-of-range": createShotScene(300, 64),
  "solve-no-target": createShotScene(612, -5, (preview) => preview.runDevCommand("No target")),
  "solve-relative": createShotScene(560, 0, async (preview) => {
    await preview.press("Mark as dialed");
    await preview.choose("RELATIVE");
    await preview.sendShot(612, -5);
  }),
  "solve-link-lost": createShotScene(612, -5, async (preview) => {
    await preview.runDevCommand("Devices out of range");
    await preview.getButton("Reconnect").waitFor();
  }),
  "solve-write-failure": createShotScene(612, -5, async (preview, page) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error("Simulated write failure");
      };
    });
    await preview.press("More wind");
  }),
  "solve-worst-case": { records: WORST_CASE_RECORDS },
  keypad: {
    records: CONNECTED_RECORDS,
    arrange: async (preview) => {
      await preview.press("Enter range");
      await preview.typeKeys("500");
    },
  },
  "keypad-empty": {
    records: TYPICAL_RECORDS,
    arrange: async (preview) => {
      await preview.press("Enter range");
      await preview.press("Done");
    },
  },
  environment: createEnvironmentScene(async (preview, page) => {
    await preview.runDevCommand("Weather offline");
    await preview.press("Use current weather");
    await page.getByText("Weather unavailable").waitFor();
  }),
  "environment-errors": createEnvironmentScene(async (preview) => {
    await preview.press("From a forecast?");
    await preview.fill({ Temperature: "150", Altitude: "" });
    await preview.press("Save conditions");
  }, WORST_CASE_RECORDS),
  "environment-forecast-question": createEnvironmentScene(async (preview) => {
    await preview.fill({ Altitude: "2500", "Station pressure": "1013" });
    await preview.press("Save conditions");
  }),
  "range-card": createShotScene(612, -5, (preview) => preview.openRangeCard()),
  "range-card-worst-case": {
    records: WORST_CASE_RECORDS,
    arrange: async (preview, page) => {
      await preview.openRangeCard();
      await page.getByText("Subsonic from here").scrollIntoViewIfNeeded();
    },
  },
  "range-card-empty": {
    records: {
      profiles: [{ ...TYPICAL_RECORDS.profiles[2], bc: 0.05, muzzleVelocity: 150, zeroRange: 600 }],
    },
    arrange: (preview) => preview.openRangeCard(),
  },
  "profiles-empty": { records: NO_PROFILES, arrange: (preview) => preview.openTab("Profiles") },
  profiles: { records: TYPICAL_RECORDS, arrange: (preview) => preview.openTab("Profiles") },
  "profiles-full": {
    records: WORST_CASE_RECORDS,
    arrange: (preview) => preview.openTab("Profiles"),
  },
  "profiles-menu": {
    records: WORST_CASE_RECORDS,
    arrange: (preview) => openProfileAction(preview, "Grandfather's long-range 30-06"),
  },
  "profile-edit": {
    records: TYPICAL_RECORDS,
    arrange: (preview) => openProfileAction(preview, "6.5 Hunter", "Edit"),
  },
  "profile-edit-errors": {
    records: NO_PROFILES,
    arrange: async (preview) => {
      await preview.press("Create profile");
      await preview.fill({ "Muzzle velocity": "2700" });
      await preview.press("Save profile");
    },
  },
  "profile-edit-optional": {
    records: WORST_CASE_RECORDS,
    arrange: async (preview, page) => {
      await openProfileAction(preview, "Grandfather's long-range 30-06", "Edit");
      await preview.press("Add zero details");
      await preview.press("Copy present conditions");
      await page.getByText("Solve warns you").scrollIntoViewIfNeeded();
    },
  },
  "profile-edit-discard": {
    records: NO_PROFILES,
    arrange: async (preview) => {
      await preview.press("Create profile");
      await preview.fill({ Name: "Deer rifle" });
      await preview.press("Back");
    },
  },
  truing: createTruingScene("800", "72"),
  "truing-refused": createTruingScene("200", "7"),
  "devices-never-scanned": { records: {}, arrange: (preview) => preview.openTab("Devices") },
  "devices-scanning": createScanScene("Restore radio", "Scanning… 13 s"),
  "devices-none-found": createScanScene("Devices out of range", "No devices found"),
  "devices-bluetooth-off": createScanScene("Bluetooth off", "Turn on Bluetooth"),
  "devices-permission-denied": createScanScene("Deny permission", "Open settings"),
  "devices-location-off": createScanScene("Location off", "Turn on Location"),
  "devices-no-hardware": createScanScene("No hardware", "No Bluetooth on this phone"),
  "devices-connected": {
    records: { ...TYPICAL_RECORDS, device: BINOCULARS },
    arrange: async (preview, page) => {
      await preview.openTab("Devices");
      await page.getByRole("switch", { name: "Scan mode" }).click();
      await preview.sendShot(612, -5);
      await preview.press("Scan");
      await page.getByText("Scanning… 13 s").waitFor();
    },
  },
  "devices-connection-failed": {
    records: { device: ATN },
    arrange: async (preview, page) => {
      await preview.openTab("Devices");
      await preview.runDevCommand("Devices out of range");
      await page.getByText("Could not connect").waitFor();
    },
  },
  "link-log": createShotScene(612, -5, async (preview) => {
    await preview.runDevCommand("Malformed packet");
    await preview.openTab("Devices");
    await preview.press("Link log");
  }),
  "link-log-empty": {
    records: {},
    arrange: async (preview) => {
      await preview.openTab("Devices");
      await preview.press("Link log");
    },
  },
  settings: { records: {}, arrange: (preview) => preview.openTab("Settings") },
  "settings-delete": {
    records: {},
    arrange: async (preview) => {
      await preview.openTab("Settings");
      await preview.press("Delete all data");
    },
  },
  "storage-damaged": { records: {}, rawEntries: { "profile/profile-1": "{" } },
  "storage-newer-version": { records: {}, rawEntries: { schemaVersion: "2" } },
  crash: {
    records: { reading: { distanceM: 500 } },
    arrange: async (preview, page) => {
      await page.evaluate(() => {
        Date.parse = () => {
          throw new Error("Simulated render failure");
        };
      });
      await preview.getButton("Try again").waitFor();
      // React logs the error that the boundary caught.
      preview.errors.length = 0;
    },
  },
};
