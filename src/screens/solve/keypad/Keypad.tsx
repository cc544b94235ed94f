import { type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../../../components/icon-button";
import { useBackButton } from "../../../hooks";
import { useStore, useStoreValue } from "../../../store";
import { KeypadFieldBox } from "./KeypadFieldBox";
import { KeypadKeys } from "./KeypadKeys";

export const Keypad = (): ReactNode => {
  const { actions } = useStore();
  const insets = useSafeAreaInsets();
  const entry = useStoreValue(({ state }) => state.keypadEntry.get());
  const [wasRejected, setWasRejected] = useState(false);
  const submitEntry = useCallback(() => setWasRejected(!actions.submitKeypad()), [actions]);
  useBackButton(actions.closeKeypad);
  if (!entry) return null;

  return (
    <View
      className="flex-1 gap-1.5 border-t-2 border-foreground px-4 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View className="flex-row gap-1.5">
        <KeypadFieldBox
          entry={entry}
          field="range"
          isMissing={wasRejected && entry.rangeText === ""}
        />
        <KeypadFieldBox entry={entry} field="angle" />
        <IconButton icon="close" label="Cancel entry" onPress={actions.closeKeypad} />
      </View>
      <KeypadKeys onDone={submitEntry} />
    </View>
  );
};
