import {
  HECTOPASCALS_PER_INHG,
  METERS_PER_FOOT,
  METERS_PER_INCH,
  MILLIMETERS_PER_INCH,
} from "../units/conversions";
import type { Air, SpinProfile } from "./types";

/**
 * Gyroscopic stability by Miller's twist rule (Precision Shooting, March 2005), whose constants
 * are in imperial units. Returns null unless twist, bullet diameter and bullet length are all set.
 */
export const computeStabilityFactor = (profile: SpinProfile, air: Air): number | null => {
  const { twist, bulletDiameterMm, bulletLengthMm } = profile;
  if (twist == null || bulletDiameterMm == null || bulletLengthMm == null) return null;

  const diameterIn = bulletDiameterMm / MILLIMETERS_PER_INCH;
  const twistCalibers = twist / bulletDiameterMm;
  const lengthCalibers = bulletLengthMm / bulletDiameterMm;
  const standardStability =
    (30 * profile.bulletWeight) /
    (twistCalibers ** 2 * diameterIn ** 3 * lengthCalibers * (1 + lengthCalibers ** 2));
  const velocityFactor = Math.cbrt(profile.muzzleVelocity / METERS_PER_FOOT / 2800);
  const temperatureFactor = (air.tempC * 1.8 + 32 + 460) / 519;
  const pressureFactor = 29.92 / (air.pressureHpa / HECTOPASCALS_PER_INHG);
  return standardStability * velocityFactor * temperatureFactor * pressureFactor;
};

/**
 * Spin drift of a level shot in meters, right positive, by Litz's formula (Applied Ballistics for
 * Long-Range Shooting). Returns null if the profile has no stability factor.
 */
export const computeSpinDrift = (
  profile: SpinProfile,
  air: Air,
  timeOfFlightS: number,
): number | null => {
  const stabilityFactor = computeStabilityFactor(profile, air);
  if (stabilityFactor === null) return null;
  const driftM = 1.25 * (stabilityFactor + 1.2) * timeOfFlightS ** 1.83 * METERS_PER_INCH;
  return profile.twistDirection === "left" ? -driftM : driftM;
};
