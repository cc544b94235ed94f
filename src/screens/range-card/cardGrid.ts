import { useMemo } from "react";
import { type TextStyle, useWindowDimensions } from "react-native";

import { PAGE_PADDING, TEXT_GLYPH_WIDTH_EM } from "../../theme";

/**
 * Each row is one line of monospaced text, which renders in about half the time of separate
 * cells. These are the column widths in glyphs: range, elevation, windage, speed
 * and energy.
 */
export const COLUMN_GLYPH_COUNTS = [5, 8, 8, 6, 7] as const;

const LINE_GLYPH_COUNT = COLUMN_GLYPH_COUNTS.reduce<number>((sum, count) => sum + count, 0);
/** A row's borders and its right padding. */
const RESERVED_WIDTH = 12;

export type CardGrid = { glyphWidth: number; textStyle: TextStyle };

export const useCardGrid = (): CardGrid => {
  const lineWidth = useWindowDimensions().width - 2 * PAGE_PADDING - RESERVED_WIDTH;
  return useMemo(() => {
    // A whole glyph width keeps the columns aligned where the renderer rounds glyph advances.
    const glyphWidth = Math.floor(lineWidth / LINE_GLYPH_COUNT);
    const fontSize = glyphWidth / TEXT_GLYPH_WIDTH_EM;
    return { glyphWidth, textStyle: { fontSize, lineHeight: Math.ceil(fontSize) } };
  }, [lineWidth]);
};
