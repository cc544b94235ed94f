import { Buffer } from "buffer";

import type { LinkFailure } from "../../src/services/range-link";
import type { FakeRadio } from "../fake-radio/fakeRadio";
import type { FakeWeather } from "../fakeWeather";

export type CommandGroups = Record<string, Record<string, () => void>>;

const SCAN_INTERVAL_MS = 100;
const SCAN_READING_COUNT = 600;

/** 262 m at +12.1°, captured from an ATN rangefinder. */
const CAPTURED_ATN_PACKET = Buffer.from("100110020c007968", "hex");

export const createCommandGroups = (radio: FakeRadio, weather: FakeWeather): CommandGroups => {
  let scanTimer: ReturnType<typeof setInterval> | undefined;
  const stopStream = (): void => clearInterval(scanTimer);
  const startStream = (): void => {
    let readingCount = 0;
    stopStream();
    scanTimer = setInterval(() => {
      radio.sendShot({
        distanceM: 500 + Math.round(300 * Math.sin(readingCount / 40)),
        angleDeg: 2,
      });
      if (++readingCount >= SCAN_READING_COUNT) stopStream();
    }, SCAN_INTERVAL_MS);
  };
  const createFailureCommand = (adapterFailure: LinkFailure) => () =>
    radio.configure({ adapterFailure });

  return {
    "Connected device": {
      "612 m at −5°": () => radio.sendShot({ distanceM: 612, angleDeg: -5 }),
      "1480 m at 0°": () => radio.sendShot({ distanceM: 1480, angleDeg: 0 }),
      "Captured ATN packet": () => radio.sendBytes(CAPTURED_ATN_PACKET),
      "No target": () => radio.sendShot(null),
      "Malformed packet": radio.sendCorruptedShot,
      "Stream a scan": startStream,
      "Stop the stream": stopStream,
      "Drop the link": radio.dropLink,
    },
    Radio: {
      "Devices out of range": () => {
        radio.configure({ areDevicesInRange: false });
        radio.dropLink();
      },
      "Deny permission": createFailureCommand("permissionDenied"),
      "Bluetooth off": createFailureCommand("bluetoothOff"),
      "Location off": createFailureCommand("locationServicesOff"),
      "No hardware": createFailureCommand("unsupported"),
      "Service missing": () => radio.configure({ connectFailure: "serviceMissing" }),
      "Restore radio": () =>
        radio.configure({ adapterFailure: null, connectFailure: null, areDevicesInRange: true }),
    },
    Weather: {
      "Weather works": () => weather.configure({ delayMs: 600, failure: null }),
      "Weather slow": () => weather.configure({ delayMs: 12_000, failure: null }),
      "Weather offline": () => weather.configure({ delayMs: 0, failure: "offline" }),
      "Weather denied": () => weather.configure({ delayMs: 0, failure: "denied" }),
      "Weather 5xx": () => weather.configure({ delayMs: 600, failure: "5xx" }),
    },
  };
};
