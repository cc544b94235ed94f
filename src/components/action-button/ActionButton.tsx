import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { AppText, type TextTone } from "../app-text";

export type ButtonVariant = "primary" | "secondary" | "subtle" | "destructive";

const VARIANTS: Record<ButtonVariant | "disabled", { className: string; tone: TextTone }> = {
  primary: { className: "border-solid border-foreground bg-block", tone: "onBlock" },
  secondary: { className: "border-solid border-foreground bg-background", tone: "foreground" },
  subtle: { className: "border-solid border-border bg-surface", tone: "foreground" },
  destructive: { className: "border-dashed border-warning bg-background", tone: "warning" },
  disabled: { className: "border-solid border-border bg-background opacity-60", tone: "muted" },
};

type Props = Pick<PressableProps, "onPress" | "onPressIn" | "onPressOut" | "className"> & {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  isSmall?: boolean;
  isDisabled?: boolean;
};

export const ActionButton = ({
  label,
  accessibilityLabel = label,
  variant = "secondary",
  isSmall = false,
  isDisabled = false,
  className = "",
  ...pressableProps
}: Props): ReactNode => {
  const appearance = VARIANTS[isDisabled ? "disabled" : variant];
  const heightClass = isSmall ? "min-h-12" : "min-h-[52px]";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={`items-center justify-center border-2 px-1 active:opacity-60 ${heightClass} ${appearance.className} ${className}`}
      {...pressableProps}
    >
      <AppText
        size={isSmall ? "body" : "large"}
        tone={appearance.tone}
        className="text-center"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </Pressable>
  );
};
