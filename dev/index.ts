import { Platform } from "react-native";
import { createMMKV } from "react-native-mmkv";

import { registerApp } from "../src/app";
import { createRangeLink } from "../src/services/range-link";
import { localStorageStore } from "./browser/localStorageStore";
import { installBrowserWorkarounds } from "./browser/workarounds";
import { createFakeRadio } from "./fake-radio/fakeRadio";
import { fakeBarometer, fakeLocationSource } from "./fakeSensors";
import { createFakeWeather } from "./fakeWeather";
import { createPanelWrapper } from "./panel/createPanelWrapper";
import { createCommandGroups } from "./panel/panelCommands";

const isBrowser = Platform.OS === "web";
const radio = createFakeRadio();
const weather = createFakeWeather();

if (isBrowser) {
  installBrowserWorkarounds();
  // The browser tests and the benchmark send packets through this global.
  Object.assign(globalThis, { fakeRadio: radio });
}

registerApp(
  {
    rangeLink: createRangeLink(radio),
    weatherSource: weather,
    locationSource: fakeLocationSource,
    barometer: fakeBarometer,
    keyValueStore: isBrowser ? localStorageStore : createMMKV({ id: "turretline-dev" }),
  },
  createPanelWrapper(createCommandGroups(radio, weather)),
);
