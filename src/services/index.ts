import type { Barometer } from "./barometer";
import type { LocationSource } from "./location";
import type { RangeLink } from "./range-link";
import type { KeyValueStore } from "./storage";
import type { WeatherSource } from "./weather";

/** Every outside system that the app uses. The entry point supplies them. */
export type AppServices = {
  rangeLink: RangeLink;
  weatherSource: WeatherSource;
  locationSource: LocationSource;
  barometer: Barometer;
  keyValueStore: KeyValueStore;
};
