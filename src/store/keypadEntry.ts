import { formatNumber, MINUS_SIGN, parseNumber, toggleSign, type UnitSystem } from "../units";
import {
  createNumberField,
  formatInitialText,
  LIMITS,
  MAX_ANGLE_DEG,
  type NumberField,
  parseStoredValue,
  type Target,
} from "../validation";

export type KeypadField = "range" | "angle";
export type KeypadCharacter = "0" | "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9" | ".";
export type KeypadKey = KeypadCharacter | "sign" | "delete" | "clear";

export type KeypadEntry = {
  activeField: KeypadField;
  rangeField: NumberField;
  rangeText: string;
  /** Always a number: deleting the last digit leaves "0". */
  angleText: string;
  /** The part of the active field that the next character replaces. */
  selection: "all" | "digits" | "none";
};

const MAX_UNSIGNED_LENGTH: Record<KeypadField, number> = { range: 6, angle: 4 };

export const createKeypadEntry = (
  activeField: KeypadField,
  distanceM: number | null,
  angleDeg: number,
  unitSystem: UnitSystem,
): KeypadEntry => {
  const rangeField = createNumberField(LIMITS.distanceM, unitSystem, distanceM);
  return {
    activeField,
    rangeField,
    rangeText: formatInitialText(rangeField),
    angleText: formatNumber(angleDeg, 2),
    selection: "all",
  };
};

const editDigits = (
  digits: string,
  key: Exclude<KeypadKey, "sign">,
  entry: KeypadEntry,
): string => {
  if (key === "clear") return "";
  if (key === "delete") return digits.slice(0, -1);
  const retainedDigits = entry.selection === "none" ? digits : "";
  if (retainedDigits.length >= MAX_UNSIGNED_LENGTH[entry.activeField]) return retainedDigits;
  if (key === ".") return retainedDigits.includes(".") ? retainedDigits : `${retainedDigits || 0}.`;
  return retainedDigits === "0" ? key : retainedDigits + key;
};

export const applyKeypadKey = (entry: KeypadEntry, key: KeypadKey): KeypadEntry => {
  if (key === "sign") {
    // A range has no sign, so this key always acts on the angle.
    const isTypingAngle = entry.activeField === "angle" && entry.selection === "none";
    const selection = isTypingAngle ? "none" : "digits";
    return { ...entry, activeField: "angle", angleText: toggleSign(entry.angleText), selection };
  }
  if (entry.activeField === "range") {
    return { ...entry, rangeText: editDigits(entry.rangeText, key, entry), selection: "none" };
  }
  const digits = editDigits(entry.angleText.replace(MINUS_SIGN, ""), key, entry);
  const isSignReplaced = digits === "" || (entry.selection === "all" && key !== "delete");
  const sign = entry.angleText.startsWith(MINUS_SIGN) && !isSignReplaced ? MINUS_SIGN : "";
  return { ...entry, angleText: sign + (digits || "0"), selection: "none" };
};

/** Returns null while the range is empty. */
export const parseKeypadEntry = (entry: KeypadEntry): Target | null => {
  const distanceM = parseStoredValue(entry.rangeText, entry.rangeField);
  const angleDeg = parseNumber(entry.angleText, MAX_ANGLE_DEG);
  return distanceM === null || angleDeg === null ? null : { distanceM, angleDeg };
};
