import type { Solution, SolutionResult } from "../../ballistics";
import type { AdjustMode, TurretPosition } from "../../validation";

export const NO_TARGET_MESSAGE = "No target – range again";

export const REFUSAL_MESSAGES: Record<Exclude<SolutionResult["kind"], "solved">, string> = {
  distanceOutOfRange: "Out of solver range",
  unreachable: "Out of solver range",
  angleOutOfRange: "Angle out of range",
};

export const getSolution = (result: SolutionResult | null): Solution | null =>
  result?.kind === "solved" ? result.solution : null;

export const getClicks = (solution: Solution, mode: AdjustMode): TurretPosition =>
  mode === "absolute"
    ? { elevClicks: solution.elevAbsClicks, windClicks: solution.windAbsClicks }
    : { elevClicks: solution.elevRelClicks, windClicks: solution.windRelClicks };
