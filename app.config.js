const { version } = require("./package.json");
const { background } = require("./src/theme/palettes.json").standard;

module.exports = {
  name: "Turretline",
  slug: "turretline",
  scheme: "turretline",
  version,
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: background,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.turretline",
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.turretline",
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: background,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACTIVITY_RECOGNITION",
    ],
  },
  plugins: [
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          "Turretline uses Bluetooth to receive ranges from your rangefinder or binoculars.",
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Turretline uses your location only when you tap Use current weather. It is not stored.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      "expo-sensors",
      {
        motionPermission:
          "Turretline reads the phone's barometer to fill in the air pressure where you stand.",
      },
    ],
    "./plugins/withSingleLocationPermission",
    "expo-font",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: background },
    ],
  ],
};
