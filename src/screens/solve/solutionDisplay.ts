import type { Solution, SolutionResult } from "../../ballistics";
import type { AdjustMode, TurretPosition } from "../../validation";
import { OUT_OF_SOLVER_RANGE_MESSAGE } from "../solverMessages";

export const NO_VALUE = "–";
export const NO_TARGET_MESSAGE = "No target – range again";

export const REFUSAL_MESSAGES: Record<Exclude<SolutionResult["kind"], "solved">, string> = {
  distanceOutOfRange: OUT_OF_SOLVER_RANGE_MESSAGE,
  unreachable: OUT_OF_SOLVER_RANGE_MESSAGE,
  angleOutOfRange: "Angle out of range",
};

export const getSolution = (result: SolutionResult | null): Solution | null =>
  result?.kind === "solved" ? result.solution : null;

export const getClicks = (solution: Solution, mode: AdjustMode): TurretPosition =>
  mode === "absolute"
    ? { elevClicks: solution.elevAbsClicks, windClicks: solution.windAbsClicks }
    : { elevClicks: solution.elevRelClicks, windClicks: solution.windRelClicks };
