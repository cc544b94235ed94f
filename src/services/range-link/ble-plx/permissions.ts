import { type Permission, PermissionsAndroid, Platform } from "react-native";

/** Android 12, which replaces the location permission with dedicated Bluetooth permissions. */
const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

/** On iOS the BleManager constructor shows the prompt, and a denial appears as an adapter state. */
export const requestBluetoothPermission = async (): Promise<boolean> => {
  if (Platform.OS !== "android") return true;
  const permissions: Permission[] =
    Platform.Version >= BLUETOOTH_PERMISSIONS_API_LEVEL
      ? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
      : ["android.permission.ACCESS_FINE_LOCATION"];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === "granted");
};
