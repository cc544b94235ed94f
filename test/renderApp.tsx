import { act, render, screen } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";

import { createFakeRadio } from "../dev/fake-radio/fakeRadio";
import { App } from "../src/app/App";
import { createRangeLink } from "../src/services/range-link";
import { advanceTime } from "./driver";
import { createStorageEntries } from "./fixtures/records";
import {
  createBarometerStub,
  createLocationStub,
  createMemoryStore,
  createWeatherStub,
} from "./stubs";

/** Exceeds the fake radio's connection delay. */
export const CONNECT_DURATION_MS = 500;

/** Replaces `emitter.addEventListener`. Returns the listeners of `eventName`, newest first. */
const captureListeners = (emitter, eventName) => {
  const listeners = [];
  jest.spyOn(emitter, "addEventListener").mockImplementation((name, listener) => {
    if (name !== eventName) return { remove: () => {} };
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
};

/**
 * Renders the whole app over the real link and a fake radio. `records` seeds storage, and null
 * leaves it empty. If it has a device, the app has auto-connected when this resolves.
 */
export const renderApp = async (records = {}, { rawEntries, ...serviceOverrides } = {}) => {
  const keyValueStore = createMemoryStore({
    ...(records && createStorageEntries(records)),
    ...rawEntries,
  });
  const radio = createFakeRadio();
  const backListeners = captureListeners(BackHandler, "hardwareBackPress");
  const lifecycleListeners = captureListeners(AppState, "change");

  const launchApp = async () => {
    const services = {
      rangeLink: createRangeLink(radio),
      weatherSource: createWeatherStub(),
      locationSource: createLocationStub(),
      barometer: createBarometerStub(),
      keyValueStore,
      ...serviceOverrides,
    };
    render(<App services={services} />);
    await advanceTime(CONNECT_DURATION_MS);
  };
  await launchApp();

  const runInAct = async (callback) => {
    await act(async () => void callback());
    await advanceTime(0);
  };

  return {
    radio,
    keyValueStore,
    restart: async () => {
      screen.unmount();
      await launchApp();
    },
    sendShot: (distanceM, angleDeg = 0) => runInAct(() => radio.sendShot({ distanceM, angleDeg })),
    sendNoTarget: () => runInAct(() => radio.sendShot(null)),
    sendPacket: (hex) => runInAct(() => radio.sendBytes(Buffer.from(hex.replace(/ /g, ""), "hex"))),
    dropLink: () => runInAct(radio.dropLink),
    configureRadio: (settings) => runInAct(() => radio.configure(settings)),
    pressBackButton: () => runInAct(() => backListeners.some((listener) => listener())),
    setLifecycleState: (status) =>
      runInAct(() => lifecycleListeners.forEach((listener) => listener(status))),
  };
};
