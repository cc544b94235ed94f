import { type WeatherRecord, weatherRecordSchema } from "../../validation";
import type { LocationSource } from "../location";
import { applyTimeout } from "../timeout";

const WEATHER_TIMEOUT_MS = 10_000;

export type WeatherSource = {
  /** `pressureHpa` in the result is station pressure. */
  getCurrent(lat: number, lon: number): Promise<WeatherRecord>;
};

/** The release build has no weather provider. */
export const unavailableWeatherSource: WeatherSource = {
  getCurrent: () => Promise.reject(new Error("No weather provider is configured")),
};

/**
 * Resolves to null on denial, rejection, timeout or a record outside the limits. The timeout
 * starts after the permission prompt.
 */
export const fetchCurrentWeather = async (
  locationSource: LocationSource,
  weatherSource: WeatherSource,
): Promise<WeatherRecord | null> => {
  const fetchRecord = async (): Promise<WeatherRecord> => {
    const { latitude, longitude } = await locationSource.getPosition();
    return weatherSource.getCurrent(latitude, longitude);
  };
  try {
    if (!(await locationSource.requestPermission())) return null;
    const record = weatherRecordSchema.parse(await applyTimeout(fetchRecord(), WEATHER_TIMEOUT_MS));
    return { ...record, windDirClock: Math.round(record.windDirClock) };
  } catch {
    return null;
  }
};
