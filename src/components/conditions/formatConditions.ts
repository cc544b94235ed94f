import { type DisplayUnit, type DisplayUnits, formatWithSymbol } from "../../units";
import type { Conditions } from "../../validation";

/** Whole hectopascals, or inches of mercury to two decimals. */
export const getPressureDecimals = (unit: DisplayUnit): number => (unit.symbol === "hPa" ? 0 : 2);

export const formatPressure = (pressureHpa: number, { pressure }: DisplayUnits): string =>
  formatWithSymbol(pressureHpa, pressure, getPressureDecimals(pressure));

export const formatAir = ({ tempC, pressureHpa }: Conditions, units: DisplayUnits): string =>
  `${formatWithSymbol(tempC, units.temperature, 0)} · ${formatPressure(pressureHpa, units)}`;

export const formatConditions = (conditions: Conditions, units: DisplayUnits): string => {
  const { windSpeedMs, windDirClock } = conditions;
  const wind =
    windSpeedMs === 0
      ? "no wind"
      : `wind ${formatWithSymbol(windSpeedMs, units.windSpeed)} from ${windDirClock} o'clock`;
  return `${formatAir(conditions, units)} · ${wind}`;
};
