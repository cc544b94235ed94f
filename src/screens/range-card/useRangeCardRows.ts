import { startTransition, useEffect, useState } from "react";

import { useDisplayUnits } from "../../hooks";
import type { SolverContext } from "../../store";
import type { DisplayUnit } from "../../units";
import { computeNextRow, type RangeCardRow, type StepSize } from "./rangeCardRows";

/** The first batch is solved and rendered in the same task, so it is kept small. */
const FIRST_BATCH_ROW_COUNT = 4;
const MAX_BATCH_DURATION_MS = 24;

type Card = {
  context: SolverContext;
  stepSize: StepSize;
  unit: DisplayUnit;
  rows: readonly RangeCardRow[];
  isComplete: boolean;
};

const appendBatch = (card: Card, maxRowCount = Infinity): Card => {
  const rows = [...card.rows];
  const deadlineMs = performance.now() + MAX_BATCH_DURATION_MS;
  do {
    const row = computeNextRow(card.context, rows, card.stepSize, card.unit);
    if (!row) return { ...card, rows, isComplete: true };
    rows.push(row);
  } while (rows.length < maxRowCount && performance.now() < deadlineMs);
  return { ...card, rows };
};

/** Solves the card in batches, each in its own task, so that it never blocks a tap. */
export const useRangeCardRows = (
  context: SolverContext,
  stepSize: StepSize,
): Pick<Card, "rows" | "isComplete"> => {
  const { distance: unit } = useDisplayUnits();
  const createCard = (): Card =>
    appendBatch({ context, stepSize, unit, rows: [], isComplete: false }, FIRST_BATCH_ROW_COUNT);
  const [card, setCard] = useState(createCard);
  if (card.context !== context || card.stepSize !== stepSize || card.unit !== unit) {
    setCard(createCard());
  }

  useEffect(() => {
    if (card.isComplete) return;
    const timer = setTimeout(() => {
      const extendedCard = appendBatch(card);
      // A transition renders in interruptible slices.
      startTransition(() => setCard((current) => (current === card ? extendedCard : current)));
    });
    return () => clearTimeout(timer);
  }, [card]);

  return card;
};
