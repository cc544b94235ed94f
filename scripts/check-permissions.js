// Runs `expo prebuild` in a temporary copy and checks the generated manifest and Info.plist.
const assert = require("node:assert/strict");
const { execSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const plist = require("@expo/plist").default;
const { AndroidConfig } = require("expo/config-plugins");

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const PREBUILD_INPUTS = ["app.config.js", "package.json", "assets", "plugins", "src/theme"];

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "INTERNET",
  "VIBRATE",
];

const EXPECTED_IOS_USAGE_KEYS = [
  "NSBluetoothAlwaysUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
];

/** Added by expo-dev-client, whose build phase removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

const runPrebuild = (directory) => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );
  execSync("npx expo prebuild --no-install", {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: "1", CI: "1" },
    stdio: "inherit",
  });
};

const checkAndroidManifest = async (directory) => {
  const manifestPath = path.join(directory, "android/app/src/main/AndroidManifest.xml");
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = [
    ...manifest["uses-permission"],
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ]
    .map((element) => element.$)
    .filter((attributes) => attributes["tools:node"] !== "remove");
  const getName = (attributes) => attributes["android:name"].replace("android.permission.", "");

  assert.deepEqual(permissions.map(getName).sort(), EXPECTED_ANDROID_PERMISSIONS);
  const scanPermission = permissions.find((attributes) => getName(attributes) === "BLUETOOTH_SCAN");
  assert.equal(scanPermission["android:usesPermissionFlags"], "neverForLocation");
};

const checkInfoPlist = (directory) => {
  const info = plist.parse(
    fs.readFileSync(path.join(directory, "ios/Turretline/Info.plist"), "utf8"),
  );
  const usageKeys = Object.keys(info).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEVELOPMENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys) assert.match(info[key], /^Turretline /, `${key} has a default text`);
  assert.equal(info.UIBackgroundModes, undefined);
};

const checkPermissions = async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "turretline-prebuild-"));
  try {
    runPrebuild(directory);
    await checkAndroidManifest(directory);
    checkInfoPlist(directory);
    console.log("The manifest and Info.plist declare the expected permissions");
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
};

checkPermissions();
