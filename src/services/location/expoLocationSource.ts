import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { LocationSource } from ".";

export const expoLocationSource: LocationSource = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  getPosition: async () => (await getCurrentPositionAsync({ accuracy: Accuracy.Low })).coords,
};
