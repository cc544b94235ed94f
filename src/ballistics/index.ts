export { computeSeaLevelPressure, computeStationPressure } from "./atmosphere";
export { computeClickAngle } from "./clicks";
export { isBelowMinimumEnergy } from "./energy";
export { sampleTrajectory } from "./sampleTrajectory";
export { computeSolution } from "./solution";
export { computeStabilityFactor } from "./spin";
export type { TrajectoryPoint } from "./trajectory";
export {
  computeTruedVelocity,
  MAX_VELOCITY_CHANGE_RATIO,
  MAX_VELOCITY_PER_CLICK_MS,
  type TruingRefusal,
  type TruingResult,
} from "./truing";
export type { Solution, SolutionResult } from "./types";
export { computeZeroAngle } from "./zero";
