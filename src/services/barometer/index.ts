import { isWithinLimit, LIMITS } from "../../validation";
import { applyTimeout } from "../timeout";

const SAMPLE_TIMEOUT_MS = 5000;

export type Barometer = {
  isAvailable(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (pressureHpa: number) => void): () => void;
};

export type PressureMeasurement =
  { kind: "measured"; pressureHpa: number } | { kind: "denied" | "noSample" };

/** Takes the first sample within the pressure limits; a sensor can report 0 while it starts. */
export const measurePressure = async (barometer: Barometer): Promise<PressureMeasurement> => {
  let unsubscribe: (() => void) | undefined;
  try {
    if (!(await barometer.requestPermission())) return { kind: "denied" };
    const firstSample = new Promise<number>((resolve) => {
      unsubscribe = barometer.subscribe((pressureHpa) => {
        if (isWithinLimit(pressureHpa, LIMITS.pressureHpa)) resolve(pressureHpa);
      });
    });
    return { kind: "measured", pressureHpa: await applyTimeout(firstSample, SAMPLE_TIMEOUT_MS) };
  } catch {
    return { kind: "noSample" };
  } finally {
    unsubscribe?.();
  }
};
