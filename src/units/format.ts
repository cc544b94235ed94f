import { convertToDisplay, type DisplayUnit } from "./displayUnits";

export const MINUS_SIGN = "−";

/** Formats `value` with at most `decimals` fraction digits and no digit grouping. */
export const formatNumber = (value: number, decimals: number): string =>
  String(Number(value.toFixed(decimals))).replace("-", MINUS_SIGN);

export const formatValue = (
  storedValue: number,
  unit: DisplayUnit,
  decimals: number = unit.decimals,
): string => formatNumber(convertToDisplay(storedValue, unit), decimals);

export const formatWithSymbol = (
  storedValue: number,
  unit: DisplayUnit,
  decimals: number = unit.decimals,
): string => `${formatValue(storedValue, unit, decimals)} ${unit.symbol}`;

/** Formats with an explicit sign, except for zero: "+12.1°", "−5°", "0°". */
export const formatAngle = (angleDeg: number): string => {
  const text = formatNumber(angleDeg, 1);
  return angleDeg > 0 && text !== "0" ? `+${text}°` : `${text}°`;
};

export type TurretAxis = "elevation" | "windage";
export type DialDirection = "UP" | "DOWN" | "LEFT" | "RIGHT";

export const getDialDirection = (axis: TurretAxis, clicks: number): DialDirection | null => {
  if (clicks === 0) return null;
  if (axis === "elevation") return clicks > 0 ? "UP" : "DOWN";
  return clicks > 0 ? "RIGHT" : "LEFT";
};

/** "UP 45", "LEFT 2" or "0". */
export const formatClicks = (axis: TurretAxis, clicks: number): string => {
  const direction = getDialDirection(axis, clicks);
  return direction ? `${direction} ${Math.abs(clicks)}` : "0";
};
