export const OUT_OF_SOLVER_RANGE_MESSAGE = "Out of solver range";
export const UNREACHABLE_MESSAGE = "This bullet does not get that far.";
