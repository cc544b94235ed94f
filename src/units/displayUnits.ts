import {
  HECTOPASCALS_PER_INHG,
  JOULES_PER_FOOT_POUND,
  METERS_PER_FOOT,
  METERS_PER_INCH,
  METERS_PER_SECOND_PER_MPH,
  METERS_PER_YARD,
  MILLIMETERS_PER_INCH,
} from "./conversions";

export const UNIT_SYSTEMS = ["imperial", "metric"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** storedValue = (displayValue − offset) × scale */
export type DisplayUnit = {
  symbol: string;
  /** Maximum number of fraction digits in formatted text. */
  decimals: number;
  scale: number;
  offset: number;
};

const defineUnit = (symbol: string, decimals: number, scale = 1, offset = 0): DisplayUnit => ({
  symbol,
  decimals,
  scale,
  offset,
});

const COMMON_UNITS = {
  coefficient: defineUnit("", 4),
  weight: defineUnit("gr", 1),
  twist: defineUnit("in", 2, MILLIMETERS_PER_INCH),
  humidity: defineUnit("%", 0),
  clicks: defineUnit("clicks", 0),
  MOA: defineUnit("MOA", 4),
  MIL: defineUnit("MIL", 4),
};

const METRIC_UNITS = {
  ...COMMON_UNITS,
  distance: defineUnit("m", 1),
  drop: defineUnit("m", 2),
  velocity: defineUnit("m/s", 1),
  height: defineUnit("mm", 1),
  bulletSize: defineUnit("mm", 2),
  temperature: defineUnit("°C", 1),
  pressure: defineUnit("hPa", 2),
  altitude: defineUnit("m", 0),
  windSpeed: defineUnit("m/s", 1),
  energy: defineUnit("J", 0),
};

export type Quantity = keyof typeof METRIC_UNITS;

export type DisplayUnits = Record<Quantity, DisplayUnit>;

export const DISPLAY_UNITS: Record<UnitSystem, DisplayUnits> = {
  metric: METRIC_UNITS,
  imperial: {
    ...COMMON_UNITS,
    distance: defineUnit("yd", 1, METERS_PER_YARD),
    drop: defineUnit("in", 1, METERS_PER_INCH),
    velocity: defineUnit("ft/s", 0, METERS_PER_FOOT),
    height: defineUnit("in", 2, MILLIMETERS_PER_INCH),
    bulletSize: defineUnit("in", 3, MILLIMETERS_PER_INCH),
    temperature: defineUnit("°F", 1, 5 / 9, 32),
    pressure: defineUnit("inHg", 2, HECTOPASCALS_PER_INHG),
    altitude: defineUnit("ft", 0, METERS_PER_FOOT),
    windSpeed: defineUnit("mph", 1, METERS_PER_SECOND_PER_MPH),
    energy: defineUnit("ft·lb", 0, JOULES_PER_FOOT_POUND),
  },
};

const SIGNIFICANT_DIGITS = 12;

/** Removes floating-point error, so that 140 °F is exactly the 60 °C limit. Maps −0 to 0. */
const roundToSignificantDigits = (value: number): number =>
  Number(value.toPrecision(SIGNIFICANT_DIGITS));

export const convertToDisplay = (storedValue: number, unit: DisplayUnit): number =>
  roundToSignificantDigits(storedValue / unit.scale + unit.offset);

export const convertToStored = (displayValue: number, unit: DisplayUnit): number =>
  roundToSignificantDigits((displayValue - unit.offset) * unit.scale);
