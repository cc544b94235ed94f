import { startTransition, useEffect, useState } from "react";

import { useDisplayUnits } from "../../hooks";
import type { SolverContext } from "../../store";
import type { DisplayUnit } from "../../units";
import { computeNextRow, type RangeCardRow, type StepSize } from "./rangeCardRows";

/** The first batch renders synchronously. React renders the later ones in interruptible slices. */
const FIRST_BATCH_ROW_COUNT = 6;
const LATER_BATCH_ROW_COUNT = 20;
const MAX_BATCH_DURATION_MS = 16;

type Card = {
  context: SolverContext;
  stepSize: StepSize;
  unit: DisplayUnit;
  rows: readonly RangeCardRow[];
  isComplete: boolean;
};

const appendBatch = (card: Card, maxRowCount: number): Card => {
  const rows = [...card.rows];
  const deadlineMs = performance.now() + MAX_BATCH_DURATION_MS;
  do {
    const row = computeNextRow(card.context, rows, card.stepSize, card.unit);
    if (!row) return { ...card, rows, isComplete: true };
    rows.push(row);
  } while (rows.length - card.rows.length < maxRowCount && performance.now() < deadlineMs);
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
      const extendedCard = appendBatch(card, LATER_BATCH_ROW_COUNT);
      startTransition(() => setCard((current) => (current === card ? extendedCard : current)));
    });
    return () => clearTimeout(timer);
  }, [card]);

  return card;
};
