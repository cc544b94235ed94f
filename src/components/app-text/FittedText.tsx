import { memo, type ReactNode } from "react";

import { NUMERIC_GLYPH_WIDTH_EM, TEXT_GLYPH_WIDTH_EM } from "../../theme";
import { AppText, type TextFamily, type TextTone } from "./AppText";

const GLYPH_WIDTH_EM = { text: TEXT_GLYPH_WIDTH_EM, numeric: NUMERIC_GLYPH_WIDTH_EM };

type Props = {
  children: string;
  maxWidth: number;
  maxFontSize: number;
  family?: TextFamily;
  tone?: TextTone;
};

/** One line that shrinks to fit `maxWidth`, so that a number is never truncated. */
export const FittedText = memo(function FittedText({
  children,
  maxWidth,
  maxFontSize,
  family = "text",
  tone,
}: Props): ReactNode {
  const fittingSize = Math.floor(maxWidth / (children.length * GLYPH_WIDTH_EM[family]));
  return (
    <AppText
      family={family}
      tone={tone}
      allowFontScaling={false}
      style={{ fontSize: Math.min(maxFontSize, fittingSize), lineHeight: maxFontSize }}
    >
      {children}
    </AppText>
  );
});
