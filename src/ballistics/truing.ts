import type { ObservedShot } from "../validation";
import { LIMITS } from "../validation/limits";
import { bisectInterval } from "./bisect";
import { computeClickAngle } from "./clicks";
import { computeSolution } from "./solution";
import type { Solution, SolverEnvironment, SolverProfile } from "./types";

export const MAX_VELOCITY_PER_CLICK_MS = 15;
export const MAX_VELOCITY_CHANGE_RATIO = 0.1;

const VELOCITY_TOLERANCE_MS = 0.01;
const DERIVATIVE_STEP_MS = 5;

export type TruingRefusal = "rangeTooShort" | "transonic" | "changeTooLarge" | "unreachable";

export type TruingResult =
  { kind: "trued"; muzzleVelocity: number; predictedClicks: number } | { kind: TruingRefusal };

type TruingInput = ObservedShot & { profile: SolverProfile; environment: SolverEnvironment };

/** Finds the muzzle velocity at which a level shot at `distanceM` needs `observedClicks`. */
export const computeTruedVelocity = (input: TruingInput): TruingResult => {
  const { profile, environment, distanceM, observedClicks } = input;

  const solveWithVelocity = (muzzleVelocity: number): Solution | null => {
    const reading = { distanceM, angleDeg: 0 };
    const result = computeSolution({
      profile: { ...profile, muzzleVelocity },
      environment,
      reading,
    });
    return result.kind === "solved" ? result.solution : null;
  };
  const computeExactClicks = (muzzleVelocity: number): number =>
    (solveWithVelocity(muzzleVelocity)?.dropAngle ?? Infinity) / computeClickAngle(profile);
  const isRangeTooShort = (muzzleVelocity: number): boolean => {
    const clickChange =
      computeExactClicks(muzzleVelocity + DERIVATIVE_STEP_MS) -
      computeExactClicks(muzzleVelocity - DERIVATIVE_STEP_MS);
    return (2 * DERIVATIVE_STEP_MS) / Math.abs(clickChange) > MAX_VELOCITY_PER_CLICK_MS;
  };

  const predicted = solveWithVelocity(profile.muzzleVelocity);
  if (!predicted) return { kind: "unreachable" };
  if (predicted.isTransonic) return { kind: "transonic" };
  if (isRangeTooShort(profile.muzzleVelocity)) return { kind: "rangeTooShort" };

  const { min, max } = LIMITS.muzzleVelocity;
  const lowerBound = Math.max(profile.muzzleVelocity * (1 - MAX_VELOCITY_CHANGE_RATIO), min);
  const upperBound = Math.min(profile.muzzleVelocity * (1 + MAX_VELOCITY_CHANGE_RATIO), max);
  const needsMoreClicks = (velocity: number): boolean =>
    computeExactClicks(velocity) > observedClicks;
  const upperBoundNeedsMore = needsMoreClicks(upperBound);
  if (needsMoreClicks(lowerBound) === upperBoundNeedsMore) return { kind: "changeTooLarge" };

  const exactVelocity = bisectInterval(
    (velocity) => needsMoreClicks(velocity) === upperBoundNeedsMore,
    lowerBound,
    upperBound,
    VELOCITY_TOLERANCE_MS,
  );
  const muzzleVelocity = Number(exactVelocity.toFixed(1));
  const trued = solveWithVelocity(muzzleVelocity);
  if (!trued) return { kind: "unreachable" };
  if (trued.isTransonic) return { kind: "transonic" };
  if (isRangeTooShort(muzzleVelocity)) return { kind: "rangeTooShort" };
  return { kind: "trued", muzzleVelocity, predictedClicks: predicted.elevAbsClicks };
};
