import { formatClicks } from "../../../units";
import { isAtZero, type TurretPosition } from "../../../validation";

/** "UP 39 · RIGHT 10". An axis at zero is omitted. */
export const formatPosition = (position: TurretPosition): string =>
  isAtZero(position)
    ? "At zero"
    : [formatClicks("elevation", position.elevClicks), formatClicks("windage", position.windClicks)]
        .filter((text) => text !== "0")
        .join(" · ");
