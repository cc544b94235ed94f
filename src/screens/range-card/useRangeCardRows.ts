import { useEffect, useState } from "react";

import { useDisplayUnits } from "../../hooks";
import type { SolverContext } from "../../store";
import type { DisplayUnit } from "../../units";
import { computeNextRow, type RangeCardRow, type StepSize } from "./rangeCardRows";

/** A batch ends at either bound: the first limits rendering, the second limits solving. */
const MAX_BATCH_ROW_COUNT = 8;
const MAX_BATCH_DURATION_MS = 8;

type Progress = { rows: readonly RangeCardRow[]; isComplete: boolean };

const appendBatch = (
  context: SolverContext,
  previousRows: readonly RangeCardRow[],
  stepSize: StepSize,
  distanceUnit: DisplayUnit,
): Progress => {
  const rows = [...previousRows];
  const deadline = performance.now() + MAX_BATCH_DURATION_MS;
  do {
    const row = computeNextRow(context, rows, stepSize, distanceUnit);
    if (!row) return { rows, isComplete: true };
    rows.push(row);
  } while (rows.length - previousRows.length < MAX_BATCH_ROW_COUNT && performance.now() < deadline);
  return { rows, isComplete: false };
};

/** Computes the first batch during render, and each later one in its own task. */
export const useRangeCardRows = (context: SolverContext, stepSize: StepSize): Progress => {
  const { distance: unit } = useDisplayUnits();
  const startCard = () => ({
    context,
    stepSize,
    unit,
    ...appendBatch(context, [], stepSize, unit),
  });
  const [card, setCard] = useState(startCard);
  if (card.context !== context || card.stepSize !== stepSize || card.unit !== unit) {
    setCard(startCard());
  }

  useEffect(() => {
    if (card.isComplete) return;
    const timer = setTimeout(() => {
      const progress = appendBatch(card.context, card.rows, card.stepSize, card.unit);
      setCard({ ...card, ...progress });
    });
    return () => clearTimeout(timer);
  }, [card]);

  return card;
};
