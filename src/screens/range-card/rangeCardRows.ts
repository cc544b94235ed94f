import { computeSolution, isBelowMinimumEnergy, type Solution } from "../../ballistics";
import type { SolverContext } from "../../store";
import { convertToStored, type DisplayUnit } from "../../units";

export const STEP_SIZES = [25, 50, 100] as const;
export type StepSize = (typeof STEP_SIZES)[number];

export type RangeCardRow = {
  distanceM: number;
  solution: Solution;
  /** Each note appears once, on the first row that it applies to. */
  notes: string[];
};

const getWarnings = (solution: Solution, minimumEnergyJ: number | null): string[] => [
  ...(solution.isTransonic ? ["Subsonic from here"] : []),
  ...(isBelowMinimumEnergy(solution, minimumEnergyJ) ? ["Under minimum energy from here"] : []),
];

/** Returns the level-ground row after `rows`, or null beyond the bullet's reach or the solver's. */
export const computeNextRow = (
  context: SolverContext,
  rows: readonly RangeCardRow[],
  stepSize: StepSize,
  distanceUnit: DisplayUnit,
): RangeCardRow | null => {
  const distanceM = convertToStored((rows.length + 1) * stepSize, distanceUnit);
  const result = computeSolution({ ...context, reading: { distanceM, angleDeg: 0 } });
  if (result.kind !== "solved") return null;

  const notes = getWarnings(result.solution, context.profile.minimumEnergyJ).filter(
    (note) => !rows.some((row) => row.notes.includes(note)),
  );
  return { distanceM, solution: result.solution, notes };
};
