import { Barometer as BarometerSensor } from "expo-sensors";

import type { Barometer } from ".";

export const expoBarometer: Barometer = {
  isAvailable: () => BarometerSensor.isAvailableAsync(),
  requestPermission: async () => (await BarometerSensor.requestPermissionsAsync()).granted,
  subscribe: (listener) => {
    const subscription = BarometerSensor.addListener(({ pressure }) => listener(pressure));
    return () => subscription.remove();
  },
};
