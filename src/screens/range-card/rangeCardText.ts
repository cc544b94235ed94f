import { formatConditions } from "../../components/conditions";
import type { SolverContext } from "../../store";
import { type DisplayUnits, formatClicks, formatValue } from "../../units";
import type { Profile } from "../../validation";
import type { RangeCardRow } from "./rangeCardRows";

const COLUMN_GAP = 2;

export const formatCardTitle = ({ name, clickValue, turretUnit }: Profile): string =>
  `${name} · ${clickValue} ${turretUnit} clicks from zero · level`;

export const getColumnHeaders = (units: DisplayUnits): { title: string; unit: string }[] => [
  { title: "RANGE", unit: units.distance.symbol },
  { title: "ELEV", unit: "clicks" },
  { title: "WIND", unit: "clicks" },
  { title: "SPEED", unit: units.velocity.symbol },
  { title: "ENERGY", unit: units.energy.symbol },
];

type Cells = [range: string, elevation: string, windage: string, speed: string, energy: string];

export const formatCells = ({ distanceM, solution }: RangeCardRow, units: DisplayUnits): Cells => [
  formatValue(distanceM, units.distance, 0),
  formatClicks("elevation", solution.elevAbsClicks),
  formatClicks("windage", solution.windAbsClicks),
  formatValue(solution.velocityAtTargetMs, units.velocity, 0),
  formatValue(solution.energyAtTargetJ, units.energy),
];

export const alignCells = (cells: readonly string[], columnWidths: readonly number[]): string =>
  cells.map((cell, column) => cell.padStart(columnWidths[column] ?? 0)).join("");

/** The card as plain text, with right-aligned columns. */
export const formatRangeCard = (
  { profile, environment }: SolverContext,
  rows: readonly RangeCardRow[],
  units: DisplayUnits,
): string => {
  const headers = getColumnHeaders(units);
  const headerLines = [headers.map(({ title }) => title), headers.map(({ unit }) => unit)];
  const allLines = [...headerLines, ...rows.map((row) => formatCells(row, units))];
  const columnWidths = headers.map(
    (_, column) =>
      Math.max(...allLines.map((cells) => cells[column]?.length ?? 0)) +
      (column > 0 ? COLUMN_GAP : 0),
  );

  return [
    "Turretline range card",
    formatCardTitle(profile),
    formatConditions(environment, units),
    "",
    ...headerLines.map((cells) => alignCells(cells, columnWidths)),
    ...rows.flatMap((row) => [
      ...row.notes.map((note) => `! ${note}`),
      alignCells(formatCells(row, units), columnWidths),
    ]),
  ].join("\n");
};
