import { bisectInterval } from "./bisect";
import { MAX_BORE_ANGLE_RAD } from "./elevation";
import { createShot } from "./shot";
import { integrateTrajectory } from "./trajectory";
import type { Air, ZeroProfile } from "./types";

/** One twentieth of the finest valid click, 0.01 MIL. */
const ZERO_TOLERANCE_RAD = 5e-7;
const MAX_BRACKET_STEP_COUNT = 30;

/** Zero-day humidity is not recorded; it is taken as 0 %, as in standard air. */
const getZeroAir = ({ zeroTempC, zeroPressureHpa }: ZeroProfile, currentAir: Air): Air =>
  zeroTempC == null || zeroPressureHpa == null
    ? currentAir
    : { tempC: zeroTempC, pressureHpa: zeroPressureHpa, humidityPct: 0 };

/**
 * Returns the angle of the bore above the line of sight, in radians, at which a level shot in calm
 * air passes `zeroOffsetMm` above the aim point at `zeroRange`. Returns null if there is none.
 */
export const computeZeroAngle = ({
  profile,
  environment,
}: {
  profile: ZeroProfile;
  environment: Air;
}): number | null => {
  const { tempC, pressureHpa, humidityPct } = getZeroAir(profile, environment);
  const calmAir = { tempC, pressureHpa, humidityPct, windSpeedMs: 0, windDirClock: 12 };
  const shot = createShot(profile, calmAir, 0);
  const offsetM = (profile.zeroOffsetMm ?? 0) / 1000;

  /** Positive for a high impact. −Infinity if the bullet does not arrive. */
  const computeMissAngle = (boreAngle: number): number => {
    const impact = integrateTrajectory(shot, boreAngle, profile.zeroRange);
    return impact ? Math.atan((impact.heightM - offsetM) / profile.zeroRange) : -Infinity;
  };

  // One trial trajectory gives an estimate. Each bracket step then overcorrects by a factor of 2,
  // so the first step normally crosses the zero and leaves a narrow interval to bisect.
  let angle = -computeMissAngle(0);
  let previous: { angle: number; isHigh: boolean } | null = null;
  for (let stepCount = 0; stepCount < MAX_BRACKET_STEP_COUNT; stepCount++) {
    if (Math.abs(angle) > MAX_BORE_ANGLE_RAD) return null;
    const missAngle = computeMissAngle(angle);
    const isHigh = missAngle > 0;
    if (previous && previous.isHigh !== isHigh) {
      const isBeyondZero = (candidate: number): boolean =>
        computeMissAngle(candidate) > 0 === isHigh;
      return bisectInterval(isBeyondZero, previous.angle, angle, ZERO_TOLERANCE_RAD);
    }
    previous = { angle, isHigh };
    const stepSize = Math.max(2 * Math.abs(missAngle), ZERO_TOLERANCE_RAD / 10);
    angle += isHigh ? -stepSize : stepSize;
  }
  return null;
};
