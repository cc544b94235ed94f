import type { Target } from "../validation";
import { createShot } from "./shot";
import { integrateTrajectory, type TrajectoryPoint } from "./trajectory";
import type { SolverEnvironment, TrajectoryProfile } from "./types";

const MAX_POINT_COUNT = 40;

type SampleInput = {
  profile: TrajectoryProfile;
  environment: SolverEnvironment;
  reading: Target;
  zeroAngle: number;
};

/**
 * Samples the trajectory with the turrets at zero, from the muzzle to `reading.distanceM`. The
 * last point is exactly at that distance. Returns no points if the bullet does not arrive.
 */
export const sampleTrajectory = (input: SampleInput): TrajectoryPoint[] => {
  const { distanceM, angleDeg } = input.reading;
  const shot = createShot(input.profile, input.environment, angleDeg);
  const points: TrajectoryPoint[] = [];
  const impact = integrateTrajectory(shot, input.zeroAngle, distanceM, points);
  if (!impact) return [];

  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return [
    ...points.filter((_, index) => index % stride === 0),
    { distanceM, heightM: impact.heightM },
  ];
};
