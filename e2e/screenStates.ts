import { ATN, BINOCULARS } from "../test/fixtures/devices";
import { CONNECTED_RECORDS, TYPICAL_RECORDS, WORST_CASE_RECORDS } from "./sampleRecords";

const NO_PROFILES = { profiles: [] };

const openProfileAction = async (preview, profileName, action) => {
  await preview.openTab("Profiles");
  await preview.pressButton(`Menu for ${profileName}`);
  if (action) await preview.pressButton(action);
};

const createTruingState = (range, clicks) => ({
  records: TYPICAL_RECORDS,
  driveApp: async (preview) => {
    await openProfileAction(preview, "6.5 Hunter", "True muzzle velocity");
    await preview.fillFields({ Range: range, "Elevation that hit": clicks });
    await preview.pressButton("Find velocity");
  },
});

const createScanState = (devCommand, expectedText) => ({
  records: TYPICAL_RECORDS,
  driveApp: async (preview, page) => {
    await preview.openTab("Devices");
    await preview.runDevCommand(devCommand);
    await preview.pressButton("Scan");
    await page.getByText(expectedText, { exact: true }).waitFor({ timeout: 20_000 });
  },
});

const createShotState = (distanceM, angleDeg, driveAfterShot) => ({
  records: CONNECTED_RECORDS,
  driveApp: async (preview, page) => {
    await preview.sendShot(distanceM, angleDeg);
    await driveAfterShot?.(preview, page);
  },
});

const createEnvironmentState = (driveSheet, records = TYPICAL_RECORDS) => ({
  records,
  driveApp: async (preview, page) => {
    await preview.openEnvironment();
    await driveSheet?.(preview, page);
  },
});

/** Every screen and state. `records` seeds storage, and `driveApp` drives the app to the state. */
export const SCREEN_STATES = {
  "solve-no-profile": { records: NO_PROFILES },
  "solve-no-active-profile": { records: { appState: { activeProfileId: null } } },
  "solve-no-range": { records: {} },
  solve: createShotState(612, -5),
  "solve-zero-range": createShotState(100, 0),
  "solve-short-range": createShotState(25, 30),
  "solve-transonic": createShotState(1480, 0),
  "solve-out-of-range": createShotState(2300, 0),
  "solve-angle-out-of-range": createShotState(300, 64),
  "solve-no-target": createShotState(612, -5, (preview) => preview.runDevCommand("No target")),
  "solve-relative": createShotState(560, 0, async (preview) => {
    await preview.pressButton("Mark as dialed");
    await preview.selectOption("RELATIVE");
    await preview.sendShot(612, -5);
  }),
  "solve-link-lost": createShotState(612, -5, async (preview) => {
    await preview.runDevCommand("Devices out of range");
    await preview.getButton("Reconnect").waitFor();
  }),
  "solve-write-failure": createShotState(612, -5, async (preview, page) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error("Simulated write failure");
      };
    });
    await preview.pressButton("More wind");
  }),
  "solve-worst-case": { records: WORST_CASE_RECORDS },
  keypad: {
    records: CONNECTED_RECORDS,
    driveApp: async (preview) => {
      await preview.pressButton("Enter range");
      await preview.typeKeys("500");
    },
  },
  "keypad-empty": {
    records: TYPICAL_RECORDS,
    driveApp: async (preview) => {
      await preview.pressButton("Enter range");
      await preview.pressButton("Done");
    },
  },
  environment: createEnvironmentState(async (preview, page) => {
    await preview.runDevCommand("Weather offline");
    await preview.pressButton("Use current weather");
    await page.getByText("Weather unavailable").waitFor();
  }),
  "environment-errors": createEnvironmentState(async (preview) => {
    await preview.pressButton("From a forecast?");
    await preview.fillFields({ Temperature: "150", Altitude: "" });
    await preview.pressButton("Save conditions");
  }, WORST_CASE_RECORDS),
  "environment-forecast-question": createEnvironmentState(async (preview) => {
    await preview.fillFields({ Altitude: "2500", "Station pressure": "1013" });
    await preview.pressButton("Save conditions");
  }),
  "range-card": createShotState(612, -5, (preview) => preview.openRangeCard()),
  "range-card-worst-case": {
    records: WORST_CASE_RECORDS,
    driveApp: async (preview, page) => {
      await preview.openRangeCard();
      await page.getByText("Subsonic from here").scrollIntoViewIfNeeded();
    },
  },
  "range-card-empty": {
    records: {
      profiles: [{ ...TYPICAL_RECORDS.profiles[2], bc: 0.05, muzzleVelocity: 150, zeroRange: 600 }],
    },
    driveApp: (preview) => preview.openRangeCard(),
  },
  "profiles-empty": { records: NO_PROFILES, driveApp: (preview) => preview.openTab("Profiles") },
  profiles: { records: TYPICAL_RECORDS, driveApp: (preview) => preview.openTab("Profiles") },
  "profiles-full": {
    records: WORST_CASE_RECORDS,
    driveApp: (preview) => preview.openTab("Profiles"),
  },
  "profiles-menu": {
    records: WORST_CASE_RECORDS,
    driveApp: (preview) => openProfileAction(preview, "Grandfather's long-range 30-06"),
  },
  "profile-edit": {
    records: TYPICAL_RECORDS,
    driveApp: (preview) => openProfileAction(preview, "6.5 Hunter", "Edit"),
  },
  "profile-edit-errors": {
    records: NO_PROFILES,
    driveApp: async (preview) => {
      await preview.pressButton("Create profile");
      await preview.fillFields({ "Muzzle velocity": "2700" });
      await preview.pressButton("Save profile");
    },
  },
  "profile-edit-optional": {
    records: WORST_CASE_RECORDS,
    driveApp: async (preview, page) => {
      await openProfileAction(preview, "Grandfather's long-range 30-06", "Edit");
      await preview.pressButton("Add zero details");
      await preview.pressButton("Copy present conditions");
      await page.getByText("Solve warns you").scrollIntoViewIfNeeded();
    },
  },
  "profile-edit-discard": {
    records: NO_PROFILES,
    driveApp: async (preview) => {
      await preview.pressButton("Create profile");
      await preview.fillFields({ Name: "Deer rifle" });
      await preview.pressButton("Back");
    },
  },
  truing: createTruingState("800", "72"),
  "truing-refused": createTruingState("200", "7"),
  "devices-never-scanned": { records: {}, driveApp: (preview) => preview.openTab("Devices") },
  "devices-scanning": createScanState("Restore radio", "Scanning… 13 s"),
  "devices-none-found": createScanState("Devices out of range", "No devices found"),
  "devices-bluetooth-off": createScanState("Bluetooth off", "Turn on Bluetooth"),
  "devices-permission-denied": createScanState("Deny permission", "Open settings"),
  "devices-location-off": createScanState("Location off", "Turn on Location"),
  "devices-no-hardware": createScanState("No hardware", "No Bluetooth on this phone"),
  "devices-connected": {
    records: { ...TYPICAL_RECORDS, device: BINOCULARS },
    driveApp: async (preview, page) => {
      await preview.openTab("Devices");
      await page.getByRole("switch", { name: "Scan mode" }).click();
      await preview.sendShot(612, -5);
      await preview.pressButton("Scan");
      await page.getByText("Scanning… 13 s").waitFor();
    },
  },
  "devices-connection-failed": {
    records: { device: ATN },
    driveApp: async (preview, page) => {
      await preview.openTab("Devices");
      await preview.runDevCommand("Devices out of range");
      await page.getByText("Could not connect").waitFor();
    },
  },
  "link-log": createShotState(612, -5, async (preview) => {
    await preview.runDevCommand("Malformed packet");
    await preview.openTab("Devices");
    await preview.pressButton("Link log");
  }),
  "link-log-empty": {
    records: {},
    driveApp: async (preview) => {
      await preview.openTab("Devices");
      await preview.pressButton("Link log");
    },
  },
  settings: { records: {}, driveApp: (preview) => preview.openTab("Settings") },
  "settings-delete": {
    records: {},
    driveApp: async (preview) => {
      await preview.openTab("Settings");
      await preview.pressButton("Delete all data");
    },
  },
  "storage-damaged": { records: {}, rawEntries: { "profile/profile-1": "{" } },
  "storage-newer-version": { records: {}, rawEntries: { schemaVersion: "2" } },
  crash: {
    records: { reading: { distanceM: 500 } },
    driveApp: async (preview, page) => {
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
