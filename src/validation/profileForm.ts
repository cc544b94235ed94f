import { z } from "zod";

import type { UnitSystem } from "../units";
import { CLICK_VALUE_LIMITS, LIMITS, MAX_CALIBER_LENGTH, MAX_NAME_LENGTH } from "./limits";
import {
  createNumberField,
  createOptionalFieldSchema,
  createRequiredFieldSchema,
  formatInitialText,
  isBlank,
  type NumberField,
} from "./numberField";
import { isDuplicateName, normalizeText } from "./profileNames";
import {
  countCharacters,
  DRAG_MODELS,
  type ProfileDraft,
  TURRET_UNITS,
  type TurretUnit,
  TWIST_DIRECTIONS,
} from "./records";

const FIELD_LIMITS = {
  bc: LIMITS.bc,
  bulletWeight: LIMITS.bulletWeight,
  muzzleVelocity: LIMITS.muzzleVelocity,
  sightHeight: LIMITS.sightHeight,
  zeroRange: LIMITS.zeroRange,
  twist: LIMITS.twist,
  bulletDiameterMm: LIMITS.bulletDiameterMm,
  bulletLengthMm: LIMITS.bulletLengthMm,
  zeroOffsetMm: LIMITS.zeroOffsetMm,
  zeroTempC: LIMITS.tempC,
  zeroPressureHpa: LIMITS.pressureHpa,
  minimumEnergyJ: LIMITS.minimumEnergyJ,
};

export type ProfileNumberFieldName = keyof typeof FIELD_LIMITS | "clickValue";
export type ProfileFields = Record<ProfileNumberFieldName, NumberField>;

export type ProfileFormValues = Record<ProfileNumberFieldName | "name" | "caliberLabel", string> & {
  dragModel: ProfileDraft["dragModel"] | null;
  turretUnit: TurretUnit | null;
  twistDirection: ProfileDraft["twistDirection"];
};

const mapValues = <Key extends string, Value, Result>(
  record: Record<Key, Value>,
  transform: (value: Value, key: Key) => Result,
): Record<Key, Result> =>
  Object.fromEntries(
    Object.entries<Value>(record).map(([key, value]) => [key, transform(value, key as Key)]),
  ) as Record<Key, Result>;

/** `profile` is null for a new profile. `turretUnit` is the form's current selection. */
export const createProfileFields = (
  profile: ProfileDraft | null,
  unitSystem: UnitSystem,
  turretUnit: TurretUnit | null,
): ProfileFields => ({
  ...mapValues(FIELD_LIMITS, (limit, name) =>
    createNumberField(limit, unitSystem, profile?.[name]),
  ),
  clickValue: createNumberField(
    CLICK_VALUE_LIMITS[turretUnit ?? "MOA"],
    unitSystem,
    profile?.clickValue,
  ),
});

export const createProfileFormValues = (
  profile: ProfileDraft | null,
  unitSystem: UnitSystem,
): ProfileFormValues => {
  const turretUnit = profile?.turretUnit ?? null;
  return {
    ...mapValues(createProfileFields(profile, unitSystem, turretUnit), formatInitialText),
    name: profile?.name ?? "",
    caliberLabel: profile?.caliberLabel ?? "",
    dragModel: profile?.dragModel ?? null,
    turretUnit,
    twistDirection: profile?.twistDirection ?? "right",
  };
};

const createLabelSchema = (maxLength: number) =>
  z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) <= maxLength, `Use up to ${maxLength} characters.`);

const createChoiceSchema = <Choice extends string>(choices: readonly Choice[]) =>
  z
    .enum(choices)
    .nullable()
    .pipe(z.enum(choices, `Choose ${choices.join(" or ")}.`));

/**
 * Takes the current `values` so that each cross-field rule is a rule of one field. zod skips
 * object-level rules while any field is invalid, which would report errors in two rounds.
 */
export const createProfileFormSchema = (
  values: ProfileFormValues,
  fields: ProfileFields,
  otherNames: readonly string[],
): z.ZodType<ProfileDraft, ProfileFormValues> => {
  const hasZeroAir = !isBlank(values.zeroTempC) || !isBlank(values.zeroPressureHpa);
  const createZeroAirSchema = (field: NumberField) =>
    z
      .string()
      .refine((text) => !hasZeroAir || !isBlank(text), "Enter both zero-day values, or neither.")
      .pipe(createOptionalFieldSchema(field));

  return z.object({
    name: createLabelSchema(MAX_NAME_LENGTH)
      .min(1, "Enter a name.")
      .refine((name) => !isDuplicateName(name, otherNames), "Another profile has this name."),
    caliberLabel: createLabelSchema(MAX_CALIBER_LENGTH),
    dragModel: createChoiceSchema(DRAG_MODELS),
    bc: createRequiredFieldSchema(fields.bc),
    bulletWeight: createRequiredFieldSchema(fields.bulletWeight),
    muzzleVelocity: createRequiredFieldSchema(fields.muzzleVelocity),
    sightHeight: createRequiredFieldSchema(fields.sightHeight),
    zeroRange: createRequiredFieldSchema(fields.zeroRange),
    turretUnit: createChoiceSchema(TURRET_UNITS),
    clickValue: z
      .string()
      .refine(() => values.turretUnit !== null, "Choose the unit first.")
      .pipe(createRequiredFieldSchema(fields.clickValue)),
    twist: createOptionalFieldSchema(fields.twist),
    twistDirection: z.enum(TWIST_DIRECTIONS),
    bulletDiameterMm: createOptionalFieldSchema(fields.bulletDiameterMm),
    bulletLengthMm: createOptionalFieldSchema(fields.bulletLengthMm),
    zeroOffsetMm: createOptionalFieldSchema(fields.zeroOffsetMm),
    zeroTempC: createZeroAirSchema(fields.zeroTempC),
    zeroPressureHpa: createZeroAirSchema(fields.zeroPressureHpa),
    minimumEnergyJ: createOptionalFieldSchema(fields.minimumEnergyJ),
  });
};
