import type { Barometer } from "../src/services/barometer";
import type { LocationSource } from "../src/services/location";

const SAMPLE_INTERVAL_MS = 400;

export const fakeLocationSource: LocationSource = {
  requestPermission: () => Promise.resolve(true),
  getPosition: () => Promise.resolve({ latitude: 47, longitude: 11 }),
};

export const fakeBarometer: Barometer = {
  isAvailable: () => Promise.resolve(true),
  requestPermission: () => Promise.resolve(true),
  subscribe: (listener) => {
    const timer = setInterval(() => listener(917.4), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
