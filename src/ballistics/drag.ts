import type { DragModel } from "../validation";
import { DRAG_TABLES } from "./dragTables";

export const SAMPLES_PER_MACH = 200;

/** Exceeds the fastest valid shot: 1540 m/s of air speed at −40 °C is Mach 5.03. */
const MAX_MACH = 6;

/** Tangent at each point of a monotone cubic interpolant (PCHIP, Fritsch and Butland). */
const computeTangents = (xValues: readonly number[], yValues: readonly number[]): number[] => {
  const widths = xValues.slice(1).map((x, index) => x - xValues[index]!);
  const slopes = widths.map((width, index) => (yValues[index + 1]! - yValues[index]!) / width);
  return xValues.map((_, index) => {
    const leftSlope = slopes[index - 1];
    const rightSlope = slopes[index];
    if (leftSlope === undefined || rightSlope === undefined) return leftSlope ?? rightSlope ?? 0;
    if (leftSlope * rightSlope <= 0) return 0;
    const leftWeight = 2 * widths[index]! + widths[index - 1]!;
    const rightWeight = widths[index]! + 2 * widths[index - 1]!;
    return (leftWeight + rightWeight) / (leftWeight / leftSlope + rightWeight / rightSlope);
  });
};

/** Resamples a table at even Mach intervals, so that the integrator indexes it without a search. */
const resampleDragTable = (dragModel: DragModel): number[] => {
  const { mach, dragCoefficient } = DRAG_TABLES[dragModel];
  const tangents = computeTangents(mach, dragCoefficient);
  const samples: number[] = [];
  let segment = 0;
  for (let index = 0; index <= MAX_MACH * SAMPLES_PER_MACH; index++) {
    const sampleMach = index / SAMPLES_PER_MACH;
    while (segment < mach.length - 2 && sampleMach > mach[segment + 1]!) segment++;
    const width = mach[segment + 1]! - mach[segment]!;
    const t = Math.min((sampleMach - mach[segment]!) / width, 1);
    // Cubic Hermite basis.
    samples.push(
      (1 + 2 * t) * (1 - t) ** 2 * dragCoefficient[segment]! +
        t * (1 - t) ** 2 * width * tangents[segment]! +
        t ** 2 * (3 - 2 * t) * dragCoefficient[segment + 1]! +
        t ** 2 * (t - 1) * width * tangents[segment + 1]!,
    );
  }
  return samples;
};

/** The drag coefficient at Mach `index / SAMPLES_PER_MACH`. */
export const DRAG_SAMPLES: Record<DragModel, readonly number[]> = {
  G1: resampleDragTable("G1"),
  G7: resampleDragTable("G7"),
};
