import type { WeatherSource } from "../src/services/weather";

export type WeatherBehavior = { delayMs: number; failure: "offline" | "denied" | "5xx" | null };

export type FakeWeather = WeatherSource & { configure(behavior: WeatherBehavior): void };

export const createFakeWeather = (): FakeWeather => {
  let behavior: WeatherBehavior = { delayMs: 600, failure: null };
  return {
    configure: (newBehavior) => {
      behavior = newBehavior;
    },
    getCurrent: async () => {
      const { delayMs, failure } = behavior;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (failure) throw new Error(`Simulated weather failure: ${failure}`);
      return {
        tempC: 12,
        pressureHpa: 918,
        humidityPct: 45,
        altitudeM: 820,
        windSpeedMs: 4,
        windDirClock: 2,
        fetchedAt: new Date().toISOString(),
      };
    },
  };
};
