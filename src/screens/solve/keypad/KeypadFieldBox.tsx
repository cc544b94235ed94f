import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../../../components/app-text";
import { type KeypadEntry, type KeypadField, useStore } from "../../../store";

type Props = { entry: KeypadEntry; field: KeypadField; isMissing?: boolean };

export const KeypadFieldBox = ({ entry, field, isMissing = false }: Props): ReactNode => {
  const { actions } = useStore();
  const { name, text, symbol } =
    field === "range"
      ? { name: "Range", text: entry.rangeText, symbol: entry.rangeField.unit.symbol }
      : { name: "Angle", text: entry.angleText, symbol: "°" };
  const isActive = entry.activeField === field;
  const isSelected = isActive && entry.selection !== "none" && text !== "";
  const validBorderClass = isActive ? "border-foreground" : "border-border";

  return (
    <Pressable
      role="button"
      aria-label={`${name} entry`}
      aria-selected={isActive}
      aria-valuetext={`${text} ${symbol}`}
      onPress={() => actions.selectKeypadField(field)}
      className={`h-12 grow flex-row items-center gap-0.5 border-2 bg-surface px-1.5 active:opacity-60 ${field === "range" ? "basis-36" : "basis-28"} ${isMissing ? "border-warning" : validBorderClass}`}
    >
      <AppText
        allowFontScaling={false}
        size="small"
        tone={isMissing ? "warning" : "muted"}
        className="grow"
      >
        {isMissing ? "! Type a range" : name.toUpperCase()}
      </AppText>
      <View className={isSelected ? "bg-foreground" : "bg-transparent"}>
        <AppText
          allowFontScaling={false}
          size="heading"
          tone={isSelected ? "background" : "foreground"}
        >
          {isActive && !isSelected ? `${text}_` : text}
        </AppText>
      </View>
      <AppText allowFontScaling={false} size="small" tone="muted">
        {symbol}
      </AppText>
    </Pressable>
  );
};
