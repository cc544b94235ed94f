import { scaleLinear } from "d3-scale";

import { sampleTrajectory, type TrajectoryPoint } from "../../../ballistics";
import type { SolverContext } from "../../../store";
import { TEXT_GLYPH_WIDTH_EM } from "../../../theme";
import { type DisplayUnits, formatNumber, formatWithSymbol } from "../../../units";
import type { Target } from "../../../validation";

export const LABEL_FONT_SIZE = 16;
const LABEL_GLYPH_WIDTH = LABEL_FONT_SIZE * TEXT_GLYPH_WIDTH_EM;

const PLOT_INSETS = { top: 8, right: 16, bottom: 20 };
/** The distance axis extends this far beyond the target before it is rounded to a tick. */
const DISTANCE_AXIS_RATIO = 1.15;
/** The curve beyond the target is cut off at this multiple of the depth before it. */
const DROP_AXIS_RATIO = 1.8;

type Tick = { label: string; position: number };

export type ChartGeometry = {
  plot: { left: number; right: number; top: number; bottom: number };
  distanceTicks: Tick[];
  dropTicks: Tick[];
  sightLineY: number;
  curvePath: string;
  extensionPath: string;
  marker: { x: number; y: number };
  dropLabel: { text: string; x: number; textAnchor: "start" | "middle" };
};

/** Returns null if the bullet does not reach the target with the turrets at zero. */
export const computeChartGeometry = (
  { profile, environment, zeroAngle }: SolverContext,
  target: Target,
  units: DisplayUnits,
  size: { width: number; height: number },
): ChartGeometry | null => {
  if (zeroAngle === null) return null;
  const sampleToDistance = (distanceM: number): TrajectoryPoint[] =>
    sampleTrajectory({ profile, environment, zeroAngle, reading: { ...target, distanceM } });
  const getDistance = (point: { distanceM: number }): number =>
    point.distanceM / units.distance.scale;
  const getHeight = (point: TrajectoryPoint): number => point.heightM / units.drop.scale;

  const curve = sampleToDistance(target.distanceM);
  const [muzzle] = curve;
  const impact = curve.at(-1);
  if (!muzzle || !impact) return null;

  const xScale = scaleLinear()
    .domain([0, getDistance(target) * DISTANCE_AXIS_RATIO])
    .nice(6);
  const lowestHeight = Math.min(...curve.map(getHeight)) * DROP_AXIS_RATIO;
  const extension = sampleToDistance(xScale.invert(1) * units.distance.scale).filter(
    (point) => point.distanceM > target.distanceM && getHeight(point) >= lowestHeight,
  );

  const heights = [0, ...curve.map(getHeight), ...extension.map(getHeight)];
  const bottom = size.height - PLOT_INSETS.bottom;
  const yScale = scaleLinear(
    [Math.min(...heights), Math.max(...heights)],
    [bottom, PLOT_INSETS.top],
  );
  const dropTicks = yScale
    .ticks(2)
    .map((value) => ({ label: formatNumber(value, 3), position: yScale(value) }));

  const left = 10 + LABEL_GLYPH_WIDTH * Math.max(...dropTicks.map(({ label }) => label.length));
  const right = size.width - PLOT_INSETS.right;
  xScale.range([left, right]);

  const isMuzzleLow = yScale(getHeight(muzzle)) > bottom / 2;
  const formatPath = (points: TrajectoryPoint[]): string =>
    `M${points.map((point) => `${xScale(getDistance(point)).toFixed(1)} ${yScale(getHeight(point)).toFixed(1)}`).join("L")}`;

  return {
    plot: { left, right, top: PLOT_INSETS.top, bottom },
    distanceTicks: xScale
      .ticks((right - left) / 56)
      .map((value) => ({ label: formatNumber(value, 0), position: xScale(value) })),
    dropTicks,
    sightLineY: yScale(0),
    curvePath: formatPath(curve),
    extensionPath: formatPath([impact, ...extension]),
    marker: {
      x: xScale(getDistance(impact)),
      y: yScale(getHeight(impact)),
    },
    dropLabel: {
      text: formatWithSymbol(impact.heightM, units.drop),
      // The label sits under the curve: in the corner if the curve only falls, or else in the centre.
      ...(isMuzzleLow
        ? { x: (left + right) / 2, textAnchor: "middle" }
        : { x: left + 8, textAnchor: "start" }),
    },
  };
};
