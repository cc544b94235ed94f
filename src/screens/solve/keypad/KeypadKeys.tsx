import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../../../components/app-text";
import { type KeypadKey, useStore } from "../../../store";

const CHARACTER_ROWS: KeypadKey[][] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["sign", "0", "."],
];

const NAMED_KEYS: Partial<Record<KeypadKey, { text: string; label: string }>> = {
  sign: { text: "±", label: "Change sign of angle" },
  ".": { text: ".", label: "Decimal point" },
  delete: { text: "Del", label: "Delete digit" },
  clear: { text: "Clear", label: "Clear" },
};

const KEY_CLASSES = "min-h-14 flex-1 items-center justify-center border-2 active:opacity-60";

const KeyButton = ({ keypadKey }: { keypadKey: KeypadKey }): ReactNode => {
  const { actions } = useStore();
  const { text, label } = NAMED_KEYS[keypadKey] ?? { text: keypadKey, label: keypadKey };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => actions.pressKeypadKey(keypadKey)}
      className={`${KEY_CLASSES} border-border bg-surface`}
    >
      <AppText isCompact size={text.length === 1 ? "title" : "large"}>
        {text}
      </AppText>
    </Pressable>
  );
};

export const KeypadKeys = memo(function KeypadKeys({ onDone }: { onDone: () => void }): ReactNode {
  return (
    <View className="flex-1 flex-row gap-1.5">
      <View className="flex-[3.2] gap-1.5">
        {CHARACTER_ROWS.map((row) => (
          <View key={row[0]} className="flex-1 flex-row gap-1.5">
            {row.map((keypadKey) => (
              <KeyButton key={keypadKey} keypadKey={keypadKey} />
            ))}
          </View>
        ))}
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-1 gap-1.5">
          <KeyButton keypadKey="delete" />
          <KeyButton keypadKey="clear" />
        </View>
        <View className="flex-1">
          <Pressable
            role="button"
            aria-label="Done"
            onPress={onDone}
            className={`${KEY_CLASSES} border-foreground bg-block`}
          >
            <AppText isCompact size="heading" tone="onBlock">
              Done
            </AppText>
          </Pressable>
        </View>
      </View>
    </View>
  );
});
