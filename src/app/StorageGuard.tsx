import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "../components/action-button";
import { DeleteAllDataButton } from "../components/delete-all-data-button";
import { useDialog } from "../components/dialog";
import { WarningText } from "../components/warning";
import type { RecordKind } from "../services/storage";
import { useStore, useStoreValue } from "../store";
import { BlockingScreen } from "./BlockingScreen";

const RECORD_DESCRIPTIONS: Record<RecordKind, string> = {
  schemaVersion: "the data version",
  appState: "your settings",
  environment: "the conditions",
  lastReading: "the last range",
  profile: "a profile",
  dialedPosition: "a dialed position",
  knownDevice: "a known device",
};

const useUnreadableDataDialog = (): void => {
  const { state } = useStore();
  const showDialog = useDialog();
  useEffect(() => {
    const descriptions = state.unreadableKinds.get().map((kind) => RECORD_DESCRIPTIONS[kind]);
    if (descriptions.length === 0) return;
    state.unreadableKinds.set([]);
    void showDialog({
      title: "Some saved data was damaged",
      message: `Turretline could not read ${descriptions.join(", ")}, and has set it aside. Everything else is intact. Check your profile, conditions and turrets before you shoot.`,
    });
  }, [state, showDialog]);
};

/** Covers only the title row, so that the clicks stay visible. */
const WriteFailureBanner = (): ReactNode => {
  const { state } = useStore();
  const insets = useSafeAreaInsets();
  if (!useStoreValue(() => state.hasWriteFailure.get())) return null;
  return (
    <View
      className="absolute left-4 right-4 flex-row items-center gap-2 border-2 border-warning bg-background pl-2"
      style={{ top: insets.top }}
    >
      <WarningText isCompact>Could not save. The last change will be lost on restart.</WarningText>
      <ActionButton
        isSmall
        variant="subtle"
        label="OK"
        className="ml-auto w-14"
        onPress={() => state.hasWriteFailure.set(false)}
      />
    </View>
  );
};

/** Tells the user about unreadable records, failed writes and data from a newer version. */
export const StorageGuard = ({ children }: { children: ReactNode }): ReactNode => {
  const hasNewerSchema = useStoreValue(({ state }) => state.hasNewerSchema.get());
  useUnreadableDataDialog();

  if (hasNewerSchema) {
    return (
      <BlockingScreen
        title="Update Turretline"
        message="Your data was saved by a newer version, and this one leaves it untouched. Update the app to use it."
        action={<DeleteAllDataButton />}
      />
    );
  }
  return (
    <>
      {children}
      <WriteFailureBanner />
    </>
  );
};
