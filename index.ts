import { createMMKV } from "react-native-mmkv";

import { registerApp } from "./src/app";
import { expoBarometer } from "./src/services/barometer/expoBarometer";
import { expoLocationSource } from "./src/services/location/expoLocationSource";
import { createRangeLink } from "./src/services/range-link";
import { createBlePlxTransport } from "./src/services/range-link/ble-plx";
import { unavailableWeatherSource } from "./src/services/weather";

registerApp({
  rangeLink: createRangeLink(createBlePlxTransport()),
  weatherSource: unavailableWeatherSource,
  locationSource: expoLocationSource,
  barometer: expoBarometer,
  // By default MMKV discards the whole file after a checksum error.
  keyValueStore: createMMKV({ id: "turretline", recoveryStrategy: "recover-on-error" }),
});
