import type { DialDirection } from "../../units";

/** An upward arrow, centred in a square from −0.5 to 0.5. */
const ARROW_POINTS = [
  [0, -0.46],
  [0.46, 0],
  [0.19, 0],
  [0.19, 0.46],
  [-0.19, 0.46],
  [-0.19, 0],
  [-0.46, 0],
] as const;

const ROTATIONS: Record<DialDirection, (x: number, y: number) => [number, number]> = {
  UP: (x, y) => [x, y],
  DOWN: (x, y) => [x, -y],
  LEFT: (x, y) => [y, x],
  RIGHT: (x, y) => [-y, x],
};

/** The SVG path of a solid arrow in a square of `size` whose top left corner is at (`left`, 0). */
export const createArrowPath = (direction: DialDirection, size: number, left = 0): string => {
  const points = ARROW_POINTS.map(([x, y]) => ROTATIONS[direction](x, y)).map(
    ([x, y]) => `${(left + (x + 0.5) * size).toFixed(1)} ${((y + 0.5) * size).toFixed(1)}`,
  );
  return `M${points.join("L")}z`;
};
