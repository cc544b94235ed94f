import type { Shot } from "./shot";
import { type Impact, integrateTrajectory } from "./trajectory";

/** Drag moves the angle of maximum range below this bound, so no direct-fire solution exceeds it. */
export const MAX_BORE_ANGLE_RAD = Math.PI / 4;

const MAX_SECANT_STEP_COUNT = 16;

/** A final correction this small is applied without another trajectory. Its error is far smaller. */
const FINAL_CORRECTION_RAD = 2e-5;

/**
 * Finds the bore angle at which the bullet meets the line of sight at `distanceM`, by secant steps
 * from `initialAngle`. Returns null if the target is beyond the bullet's range.
 */
export const findHitAngle = (
  shot: Shot,
  distanceM: number,
  initialAngle: number,
): { boreAngle: number; impact: Impact } | null => {
  let boreAngle = initialAngle;
  let previous: { boreAngle: number; missAngle: number } | null = null;

  for (let stepCount = 0; stepCount < MAX_SECANT_STEP_COUNT; stepCount++) {
    const impact = integrateTrajectory(shot, boreAngle, distanceM);
    if (!impact) return null;

    const missAngle = Math.atan(impact.heightM / distanceM);
    // A flat trajectory rotates with the bore, so the first step assumes a slope of 1.
    const slope: number = previous
      ? (missAngle - previous.missAngle) / (boreAngle - previous.boreAngle)
      : 1;
    // More elevation no longer raises the impact: the maximum range is short of the target.
    if (slope <= 0) return null;

    const correction = -missAngle / slope;
    previous = { boreAngle, missAngle };
    boreAngle += correction;
    if (Math.abs(boreAngle) > MAX_BORE_ANGLE_RAD) return null;
    if (Math.abs(correction) < FINAL_CORRECTION_RAD) return { boreAngle, impact };
  }
  return null;
};
