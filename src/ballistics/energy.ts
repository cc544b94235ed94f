import type { Solution } from "./types";

export const isBelowMinimumEnergy = (solution: Solution, minimumEnergyJ: number | null): boolean =>
  minimumEnergyJ !== null && solution.energyAtTargetJ < minimumEnergyJ;
