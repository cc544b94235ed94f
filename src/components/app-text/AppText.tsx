import { memo, type ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

const SIZE_CLASSES = {
  small: "text-[18px] leading-[20px]",
  body: "text-[20px] leading-[24px]",
  large: "text-[24px] leading-[28px]",
  heading: "text-[28px] leading-[32px]",
  title: "text-[36px] leading-[40px]",
};

const TONE_CLASSES = {
  foreground: "text-foreground",
  muted: "text-muted",
  warning: "text-warning",
  background: "text-background",
  onBlock: "text-onBlock",
};

const FAMILY_CLASSES = { text: "font-text", numeric: "font-numeric" };

export type TextTone = keyof typeof TONE_CLASSES;
export type TextFamily = keyof typeof FAMILY_CLASSES;

export const MAX_FONT_SCALE = 2;
const MAX_COMPACT_FONT_SCALE = 1.15;

/** VT323 draws "fi" as a ligature one cell wide. */
export const BASE_TEXT_STYLE: TextStyle = {
  fontVariant: ["no-common-ligatures"],
  includeFontPadding: false,
};

type Props = TextProps & {
  size?: keyof typeof SIZE_CLASSES;
  tone?: TextTone;
  family?: TextFamily;
  /** For text in an area of fixed size: one line by default, with limited system scaling. */
  isCompact?: boolean;
};

/** Memoized, so that a label does not re-render with the value beside it. */
export const AppText = memo(function AppText({
  size = "body",
  tone = "foreground",
  family = "text",
  isCompact = false,
  className = "",
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      className={`${FAMILY_CLASSES[family]} ${SIZE_CLASSES[size]} ${TONE_CLASSES[tone]} ${className}`}
      style={[BASE_TEXT_STYLE, style]}
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      numberOfLines={isCompact ? 1 : undefined}
      {...textProps}
    />
  );
});
