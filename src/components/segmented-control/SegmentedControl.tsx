import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../app-text";

export type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Defaults to the option in upper case. */
  formatOption?: (option: Value) => string;
  hasError?: boolean;
};

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  formatOption = (option) => String(option).toUpperCase(),
  hasError = false,
}: SegmentedControlProps<Value>): ReactNode => {
  const borderClass = hasError ? "border-warning" : "border-foreground";
  return (
    <View role="radiogroup" aria-label={label} className="flex-row">
      {options.map((option, index) => {
        const isSelected = option === value;
        const edgeClass = index === 0 ? "border-l-2" : "border-l-0";
        const fillClass = isSelected ? "bg-foreground" : "bg-background";
        return (
          <Pressable
            key={option}
            role="radio"
            aria-label={formatOption(option)}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            className={`min-h-[52px] flex-1 items-center justify-center border-y-2 border-r-2 active:opacity-60 ${edgeClass} ${borderClass} ${fillClass}`}
          >
            <AppText isCompact tone={isSelected ? "background" : "foreground"}>
              {formatOption(option)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
};
