import { z } from "zod";

import type { UnitSystem } from "../units";
import { LIMITS } from "./limits";
import {
  createNumberField,
  createRequiredFieldSchema,
  formatInitialText,
  type NumberField,
} from "./numberField";
import type { Conditions } from "./records";

export const ENVIRONMENT_FIELD_NAMES = [
  "tempC",
  "humidityPct",
  "altitudeM",
  "pressureHpa",
  "windSpeedMs",
] as const;

export type EnvironmentFieldName = (typeof ENVIRONMENT_FIELD_NAMES)[number];
export type EnvironmentFields = Record<EnvironmentFieldName, NumberField>;
export type EnvironmentFormValues = Record<EnvironmentFieldName, string> & { windDirClock: number };

/** With `isSeaLevelPressure`, the `pressureHpa` field holds a forecast's sea-level pressure. */
export const createEnvironmentFields = (
  conditions: Conditions,
  unitSystem: UnitSystem,
  isSeaLevelPressure = false,
): EnvironmentFields => {
  const createField = (name: EnvironmentFieldName): NumberField =>
    createNumberField(LIMITS[name], unitSystem, conditions[name]);
  return {
    tempC: createField("tempC"),
    humidityPct: createField("humidityPct"),
    altitudeM: createField("altitudeM"),
    pressureHpa: isSeaLevelPressure
      ? createNumberField(LIMITS.seaLevelPressureHpa, unitSystem)
      : createField("pressureHpa"),
    windSpeedMs: createField("windSpeedMs"),
  };
};

export const createEnvironmentFormValues = (
  conditions: Conditions,
  unitSystem: UnitSystem,
): EnvironmentFormValues => {
  const fields = createEnvironmentFields(conditions, unitSystem);
  return {
    tempC: formatInitialText(fields.tempC),
    humidityPct: formatInitialText(fields.humidityPct),
    altitudeM: formatInitialText(fields.altitudeM),
    pressureHpa: formatInitialText(fields.pressureHpa),
    windSpeedMs: formatInitialText(fields.windSpeedMs),
    windDirClock: conditions.windDirClock,
  };
};

export const createEnvironmentFormSchema = (
  fields: EnvironmentFields,
): z.ZodType<Conditions, EnvironmentFormValues> =>
  z.object({
    tempC: createRequiredFieldSchema(fields.tempC),
    humidityPct: createRequiredFieldSchema(fields.humidityPct),
    altitudeM: createRequiredFieldSchema(fields.altitudeM),
    pressureHpa: createRequiredFieldSchema(fields.pressureHpa),
    windSpeedMs: createRequiredFieldSchema(fields.windSpeedMs),
    windDirClock: z.number(),
  });
