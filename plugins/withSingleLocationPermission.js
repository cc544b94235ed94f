const { withAndroidManifest } = require("expo/config-plugins");

const LOCATION_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
];

/**
 * react-native-ble-plx and expo-location both declare the location permissions, with different
 * maxSdkVersion values, which Google Play rejects. This plugin removes the ble-plx declarations.
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest["uses-permission-sdk-23"] = LOCATION_PERMISSIONS.map(
      (permission) => ({ $: { "android:name": permission, "tools:node": "remove" } }),
    );
    return manifestConfig;
  });
