import { BAROMETRIC_EXPONENT, LAPSE_RATE_K_PER_M } from "./atmosphere";
import { SAMPLES_PER_MACH } from "./drag";
import type { Shot } from "./shot";

const GRAVITY_MS2 = 9.80665;
const TIME_STEP_S = 0.001;
const MAX_FLIGHT_TIME_S = 30;

/** Steps are integrated in blocks. Air density and speed of sound are constant within a block. */
const STEPS_PER_BLOCK = 20;
const BLOCK_DURATION_S = STEPS_PER_BLOCK * TIME_STEP_S;
const MAX_BLOCK_COUNT = MAX_FLIGHT_TIME_S / BLOCK_DURATION_S;

/** The state of the bullet where it crosses the plane of the target. */
export type Impact = {
  /** Above the line of sight, perpendicular to it. */
  heightM: number;
  /** Right of the line of sight. */
  driftM: number;
  timeOfFlightS: number;
  velocityMs: number;
  mach: number;
};

export type TrajectoryPoint = { distanceM: number; heightM: number };

/**
 * Integrates a point mass from the muzzle to `distanceM` along the line of sight, with the bore
 * `boreAngle` radians above that line. Returns null if the bullet does not arrive within
 * MAX_FLIGHT_TIME_S. If `points` is given, one point per block is appended to it.
 *
 * The method is the midpoint rule. The half step reuses the previous step's acceleration, which
 * keeps second-order accuracy with one drag evaluation per step. The inner loop reads only local
 * numbers and allocates nothing, because Hermes interprets it.
 */
export const integrateTrajectory = (
  shot: Shot,
  boreAngle: number,
  distanceM: number,
  points?: TrajectoryPoint[],
): Impact | null => {
  const { dragSamples, sinIncline, cosIncline, windXMs, windYMs, windZMs } = shot;
  const { sqrt } = Math;
  const timeStep = TIME_STEP_S;
  const gravityStepX = -GRAVITY_MS2 * sinIncline * timeStep;
  const gravityStepY = -GRAVITY_MS2 * cosIncline * timeStep;

  let x = 0;
  let y = -shot.sightHeightM;
  let z = 0;
  // Velocity relative to the air, and its change over the previous step.
  let vx = shot.muzzleVelocityMs * Math.cos(boreAngle) - windXMs;
  let vy = shot.muzzleVelocityMs * Math.sin(boreAngle) - windYMs;
  let vz = -windZMs;
  let dvx = 0;
  let dvy = 0;
  let dvz = 0;

  for (let blockIndex = 0; blockIndex < MAX_BLOCK_COUNT; blockIndex++) {
    if (vx + windXMs <= 0) return null;
    points?.push({ distanceM: x, heightM: y });

    const midBlockHeightM =
      (x + ((vx + windXMs) * BLOCK_DURATION_S) / 2) * sinIncline +
      (y + ((vy + windYMs) * BLOCK_DURATION_S) / 2) * cosIncline;
    const temperatureRatio = 1 - (LAPSE_RATE_K_PER_M * midBlockHeightM) / shot.muzzleTempK;
    const dragStep = shot.dragFactor * temperatureRatio ** (BAROMETRIC_EXPONENT - 1) * timeStep;
    const speedOfSoundMs = shot.muzzleSpeedOfSoundMs * sqrt(temperatureRatio);
    const samplesPerMs = SAMPLES_PER_MACH / speedOfSoundMs;

    for (let stepCount = 1; stepCount <= STEPS_PER_BLOCK; stepCount++) {
      const midVx = vx + dvx * 0.5;
      const midVy = vy + dvy * 0.5;
      const midVz = vz + dvz * 0.5;
      const airSpeed = sqrt(midVx * midVx + midVy * midVy + midVz * midVz);

      const samplePosition = airSpeed * samplesPerMs;
      const sampleIndex = samplePosition | 0;
      const lowerSample = dragSamples[sampleIndex]!;
      const dragCoefficient =
        lowerSample +
        (dragSamples[sampleIndex + 1]! - lowerSample) * (samplePosition - sampleIndex);
      const velocityLossRatio = dragCoefficient * (dragStep * airSpeed);

      dvx = gravityStepX - velocityLossRatio * midVx;
      dvy = gravityStepY - velocityLossRatio * midVy;
      dvz = -velocityLossRatio * midVz;
      vx += dvx;
      vy += dvy;
      vz += dvz;
      x += (midVx + windXMs) * timeStep;
      y += (midVy + windYMs) * timeStep;
      z += (midVz + windZMs) * timeStep;

      if (x >= distanceM) {
        // Interpolates the last step back to the plane of the target.
        const overshootS = (x - distanceM) / (midVx + windXMs);
        const overshootSteps = overshootS / timeStep;
        const velocityMs = Math.hypot(
          vx + windXMs - dvx * overshootSteps,
          vy + windYMs - dvy * overshootSteps,
          vz + windZMs - dvz * overshootSteps,
        );
        return {
          heightM: y - (midVy + windYMs) * overshootS,
          driftM: z - (midVz + windZMs) * overshootS,
          timeOfFlightS: blockIndex * BLOCK_DURATION_S + stepCount * timeStep - overshootS,
          velocityMs,
          mach: velocityMs / speedOfSoundMs,
        };
      }
    }
  }
  return null;
};
