import { KILOGRAMS_PER_GRAIN } from "../units/conversions";
import { isWithinLimit, LIMITS, MAX_ANGLE_DEG } from "../validation/limits";
import { convertToClicks } from "./clicks";
import { findHitAngle } from "./elevation";
import { createShot } from "./shot";
import { computeSpinDrift } from "./spin";
import type { SolutionInput, SolutionResult } from "./types";
import { computeZeroAngle } from "./zero";

export const computeSolution = (input: SolutionInput): SolutionResult => {
  const { profile, environment, dialedPosition } = input;
  const { distanceM, angleDeg } = input.reading;
  if (!isWithinLimit(distanceM, LIMITS.distanceM)) return { kind: "distanceOutOfRange" };
  if (!(Math.abs(angleDeg) <= MAX_ANGLE_DEG)) return { kind: "angleOutOfRange" };

  const { zeroAngle = computeZeroAngle({ profile, environment }) } = input;
  if (zeroAngle === null) return { kind: "unreachable" };

  const shot = createShot(profile, environment, angleDeg);
  const hit = findHitAngle(shot, distanceM, zeroAngle);
  if (!hit) return { kind: "unreachable" };

  const { driftM, timeOfFlightS, velocityMs, mach } = hit.impact;
  const spinDriftM = computeSpinDrift(profile, environment, timeOfFlightS);
  const totalDriftM = driftM + (spinDriftM ?? 0) * shot.cosIncline;

  const dropAngle = hit.boreAngle - zeroAngle;
  // Subtraction from 0, not negation, so that no drift gives 0 and not −0.
  const driftAngle = 0 - Math.atan(totalDriftM / distanceM);
  const elevAbsClicks = convertToClicks(dropAngle, profile);
  const windAbsClicks = convertToClicks(driftAngle, profile);

  return {
    kind: "solved",
    solution: {
      dropAngle,
      driftAngle,
      elevAbsClicks,
      windAbsClicks,
      elevRelClicks: elevAbsClicks - (dialedPosition?.elevClicks ?? 0),
      windRelClicks: windAbsClicks - (dialedPosition?.windClicks ?? 0),
      timeOfFlightS,
      velocityAtTargetMs: velocityMs,
      energyAtTargetJ: (profile.bulletWeight * KILOGRAMS_PER_GRAIN * velocityMs ** 2) / 2,
      isTransonic: shot.muzzleVelocityMs > shot.muzzleSpeedOfSoundMs && mach < 1,
      includesSpinDrift: spinDriftM !== null,
    },
  };
};
