import { z } from "zod";

import type { UnitSystem } from "../units";
import { LIMITS } from "./limits";
import { createNumberField, createRequiredFieldSchema, type NumberField } from "./numberField";

export type ObservedShot = { distanceM: number; observedClicks: number };
export type TruingFields = Record<keyof ObservedShot, NumberField>;
export type TruingFormValues = Record<keyof ObservedShot, string>;

export const createTruingFields = (unitSystem: UnitSystem): TruingFields => ({
  distanceM: createNumberField(LIMITS.distanceM, unitSystem),
  observedClicks: createNumberField(LIMITS.observedClicks, unitSystem),
});

export const createTruingFormSchema = (
  fields: TruingFields,
): z.ZodType<ObservedShot, TruingFormValues> =>
  z.object({
    distanceM: createRequiredFieldSchema(fields.distanceM),
    // A fraction is most likely an MOA or MIL value entered in place of a click count.
    observedClicks: createRequiredFieldSchema(fields.observedClicks).refine(
      Number.isInteger,
      "Enter whole clicks, not MOA or MIL.",
    ),
  });
