import { RADIANS_PER_TURRET_UNIT } from "../units/conversions";
import type { Turret } from "./types";

/** The angle of one click, in radians. */
export const computeClickAngle = ({ turretUnit, clickValue }: Turret): number =>
  clickValue * RADIANS_PER_TURRET_UNIT[turretUnit];

/** Rounds half away from zero, unlike Math.round, and never returns −0. */
export const convertToClicks = (angleRad: number, turret: Turret): number => {
  const clickCount = Math.round(Math.abs(angleRad) / computeClickAngle(turret));
  return angleRad < 0 && clickCount > 0 ? -clickCount : clickCount;
};
