import {
  KELVIN_AT_ZERO_CELSIUS,
  RADIANS_PER_CLOCK_HOUR,
  RADIANS_PER_DEGREE,
} from "../units/conversions";
import { computeAirDensity, computeSpeedOfSound } from "./atmosphere";
import { DRAG_SAMPLES } from "./drag";
import type { SolverEnvironment, TrajectoryProfile } from "./types";

/** One lb/in², the unit of a ballistic coefficient. */
const BC_UNIT_KG_PER_M2 = 703.06958;

/**
 * The constants of a trajectory in the line-of-sight frame: x points at the target, y is
 * perpendicular to it and upward, and z points right.
 */
export type Shot = {
  muzzleVelocityMs: number;
  sightHeightM: number;
  dragSamples: readonly number[];
  /** Deceleration = dragFactor × drag coefficient × air speed², in the air at the muzzle. */
  dragFactor: number;
  muzzleTempK: number;
  muzzleSpeedOfSoundMs: number;
  sinIncline: number;
  cosIncline: number;
  windXMs: number;
  windYMs: number;
  windZMs: number;
};

export const createShot = (
  profile: TrajectoryProfile,
  environment: SolverEnvironment,
  angleDeg: number,
): Shot => {
  const sinIncline = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosIncline = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const windFromRad = environment.windDirClock * RADIANS_PER_CLOCK_HOUR;
  const tailwindMs = -environment.windSpeedMs * Math.cos(windFromRad);
  return {
    muzzleVelocityMs: profile.muzzleVelocity,
    sightHeightM: profile.sightHeight / 1000,
    dragSamples: DRAG_SAMPLES[profile.dragModel],
    dragFactor: ((Math.PI / 8) * computeAirDensity(environment)) / (profile.bc * BC_UNIT_KG_PER_M2),
    muzzleTempK: environment.tempC + KELVIN_AT_ZERO_CELSIUS,
    muzzleSpeedOfSoundMs: computeSpeedOfSound(environment.tempC),
    sinIncline,
    cosIncline,
    windXMs: tailwindMs * cosIncline,
    windYMs: -tailwindMs * sinIncline,
    windZMs: -environment.windSpeedMs * Math.sin(windFromRad),
  };
};
