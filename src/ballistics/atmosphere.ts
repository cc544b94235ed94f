import { KELVIN_AT_ZERO_CELSIUS } from "../units/conversions";
import type { Air } from "./types";

export const LAPSE_RATE_K_PER_M = 0.0065;
/** g·M / (R·L) of the ICAO standard atmosphere. */
export const BAROMETRIC_EXPONENT = 5.255876;

const STANDARD_PRESSURE_HPA = 1013.25;
const STANDARD_TEMPERATURE_K = 288.15;
const SPEED_OF_SOUND_MS_PER_SQRT_K = 20.0467;

const GAS_CONSTANT_J_PER_MOL_K = 8.314472;
const DRY_AIR_KG_PER_MOL = 28.96546e-3;
const WATER_KG_PER_MOL = 18.01528e-3;

const computeVaporMoleFraction = ({ tempC, pressureHpa, humidityPct }: Air): number => {
  const tempK = tempC + KELVIN_AT_ZERO_CELSIUS;
  const pressurePa = pressureHpa * 100;
  const saturationPressurePa = Math.exp(
    1.2378847e-5 * tempK ** 2 - 1.9121316e-2 * tempK + 33.93711047 - 6.3431645e3 / tempK,
  );
  const enhancementFactor = 1.00062 + 3.14e-8 * pressurePa + 5.6e-7 * tempC ** 2;
  return ((humidityPct / 100) * enhancementFactor * saturationPressurePa) / pressurePa;
};

/** Density of moist air in kg/m³. The coefficients are those of CIPM-2007 (Picard et al.). */
export const computeAirDensity = (air: Air): number => {
  const { tempC } = air;
  const vaporFraction = computeVaporMoleFraction(air);
  const pascalsPerKelvin = (air.pressureHpa * 100) / (tempC + KELVIN_AT_ZERO_CELSIUS);
  const firstOrderTerm =
    1.58123e-6 -
    2.9331e-8 * tempC +
    1.1043e-10 * tempC ** 2 +
    (5.707e-6 - 2.051e-8 * tempC) * vaporFraction +
    (1.9898e-4 - 2.376e-6 * tempC) * vaporFraction ** 2;
  const secondOrderTerm = 1.83e-11 - 0.765e-8 * vaporFraction ** 2;
  const compressibility =
    1 - pascalsPerKelvin * firstOrderTerm + pascalsPerKelvin ** 2 * secondOrderTerm;
  const molarMass = DRY_AIR_KG_PER_MOL * (1 - vaporFraction) + WATER_KG_PER_MOL * vaporFraction;
  return (pascalsPerKelvin * molarMass) / (compressibility * GAS_CONSTANT_J_PER_MOL_K);
};

export const computeSpeedOfSound = (tempC: number): number =>
  SPEED_OF_SOUND_MS_PER_SQRT_K * Math.sqrt(tempC + KELVIN_AT_ZERO_CELSIUS);

/** Pressure at `altitudeM` divided by pressure at sea level, in the standard atmosphere. */
const computePressureRatio = (altitudeM: number): number =>
  (1 - (LAPSE_RATE_K_PER_M * altitudeM) / STANDARD_TEMPERATURE_K) ** BAROMETRIC_EXPONENT;

export const computeStationPressure = (
  altitudeM: number,
  seaLevelPressureHpa: number = STANDARD_PRESSURE_HPA,
): number => seaLevelPressureHpa * computePressureRatio(altitudeM);

export const computeSeaLevelPressure = (altitudeM: number, stationPressureHpa: number): number =>
  stationPressureHpa / computePressureRatio(altitudeM);
