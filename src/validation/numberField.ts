import { z } from "zod";

import {
  convertToDisplay,
  convertToStored,
  DISPLAY_UNITS,
  type DisplayUnit,
  formatNumber,
  formatValue,
  parseNumber,
  type UnitSystem,
} from "../units";
import { isWithinLimit, type Limit } from "./limits";

/** A numeric form field: its limit, its display unit and the stored value that it opened with. */
export type NumberField = { limit: Limit; unit: DisplayUnit; storedValue: number | null };

export const createNumberField = (
  limit: Limit,
  unitSystem: UnitSystem,
  storedValue: number | null = null,
): NumberField => ({ limit, unit: DISPLAY_UNITS[unitSystem][limit.quantity], storedValue });

export const formatInitialText = ({ storedValue, unit }: NumberField): string =>
  storedValue === null ? "" : formatValue(storedValue, unit);

/** "150 to 1500 m/s". Both ends are rounded inward, so both are valid input. */
export const formatLimit = ({ limit, unit }: NumberField): string => {
  const scaledUnit = { ...unit, scale: unit.scale / 10 ** unit.decimals, offset: 0 };
  const formatBound = (bound: number, round: (value: number) => number): string =>
    formatNumber(
      round(convertToDisplay(bound, scaledUnit)) / 10 ** unit.decimals + unit.offset,
      unit.decimals,
    );
  const bounds = `${formatBound(limit.min, Math.ceil)} to ${formatBound(limit.max, Math.floor)}`;
  return `${bounds} ${unit.symbol}`.trim();
};

/** Parses `text` to stored units, without a limit check. Unedited text keeps the exact value. */
export const parseStoredValue = (text: string, field: NumberField): number | null => {
  if (text === formatInitialText(field)) return field.storedValue;
  const displayValue = parseNumber(text, convertToDisplay(field.limit.max, field.unit));
  return displayValue === null ? null : convertToStored(displayValue, field.unit);
};

/** Returns the value in stored units, or null if `text` is not a number within the limit. */
export const parseFieldText = (text: string, field: NumberField): number | null => {
  const value = parseStoredValue(text, field);
  return value !== null && isWithinLimit(value, field.limit) ? value : null;
};

export const isBlank = (text: string): boolean => text.trim() === "";

const describeInvalidText = (text: string, field: NumberField): string =>
  isBlank(text) || parseStoredValue(text, field) !== null
    ? `Enter ${formatLimit(field)}.`
    : `Not a number. Enter ${formatLimit(field)}.`;

const parseOrAddIssue = (text: string, field: NumberField, context: z.RefinementCtx): number => {
  const value = parseFieldText(text, field);
  if (value === null) context.addIssue(describeInvalidText(text, field));
  return value ?? z.NEVER;
};

export const createRequiredFieldSchema = (field: NumberField): z.ZodType<number, string> =>
  z.string().transform((text, context) => parseOrAddIssue(text, field, context));

export const createOptionalFieldSchema = (field: NumberField): z.ZodType<number | null, string> =>
  z
    .string()
    .transform((text, context) => (isBlank(text) ? null : parseOrAddIssue(text, field, context)));
