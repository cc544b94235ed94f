import * as Location from "expo-location";
import { Barometer } from "expo-sensors";

import { createWeatherStub } from "../../test/stubs";
import { measurePressure } from "./barometer";
import { expoBarometer } from "./barometer/expoBarometer";
import { expoLocationSource } from "./location/expoLocationSource";
import { fetchCurrentWeather, unavailableWeatherSource } from "./weather";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 47, longitude: 11 } })),
}));

jest.mock("expo-sensors", () => ({
  Barometer: { requestPermissionsAsync: async () => ({ granted: true }), addListener: jest.fn() },
}));

test("the position reaches the weather source", async () => {
  const weatherSource = createWeatherStub();
  fetchCurrentWeather(expoLocationSource, weatherSource);
  await jest.advanceTimersByTimeAsync(1);
  expect(weatherSource.getCurrent).toHaveBeenCalledWith(47, 11);
});

test("no position is read after a denial", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await fetchCurrentWeather(expoLocationSource, createWeatherStub())).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("the release weather source gives no record", async () => {
  expect(await fetchCurrentWeather(expoLocationSource, unavailableWeatherSource)).toBeNull();
});

test("a barometer sample is read and the subscription is removed", async () => {
  const subscription = { remove: jest.fn() };
  Barometer.addListener.mockImplementation((listener) => {
    listener({ pressure: 912.3 });
    return subscription;
  });
  expect(await measurePressure(expoBarometer)).toEqual({ kind: "measured", pressureHpa: 912.3 });
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
