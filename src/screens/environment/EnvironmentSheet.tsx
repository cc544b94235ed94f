import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { Keyboard, Pressable, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDialog } from "../../components/dialog";
import { DISCARD_DIALOG, useBackButton, usePalette } from "../../hooks";
import { SCRIM_OPACITY } from "../../theme";
import { EnvironmentForm } from "./EnvironmentForm";

/** Fits the whole form, without the bottom safe area, at the default text size. */
const PREFERRED_HEIGHT = 724;

/** Opens when it mounts. Calls `onClose` after its closing animation. */
export const EnvironmentSheet = ({ onClose }: { onClose: () => void }): ReactNode => {
  const sheetRef = useRef<BottomSheetModal>(null);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const showDialog = useDialog();
  const [hasUnsavedEdits, setHasUnsavedEdits] = useState(false);
  const hasUnsavedEditsRef = useRef(false);

  useEffect(() => sheetRef.current?.present(), []);

  const dismissSheet = useCallback(() => {
    Keyboard.dismiss();
    sheetRef.current?.dismiss();
  }, []);

  const handleDirtyChange = useCallback((isDirty: boolean) => {
    hasUnsavedEditsRef.current = isDirty;
    setHasUnsavedEdits(isDirty);
  }, []);

  // Reads the ref, because a new identity would remount the backdrop.
  const requestClose = useCallback(async () => {
    if (!hasUnsavedEditsRef.current || (await showDialog(DISCARD_DIALOG))) dismissSheet();
  }, [showDialog, dismissSheet]);
  useBackButton(requestClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        style={[props.style, { backgroundColor: palette.scrim }]}
        opacity={SCRIM_OPACITY}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        // The built-in press behaviors cannot ask before closing.
        pressBehavior="none"
        accessible={false}
      >
        <Pressable aria-hidden className="flex-1" onPress={requestClose} />
      </BottomSheetBackdrop>
    ),
    [palette, requestClose],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      snapPoints={[Math.min(PREFERRED_HEIGHT + insets.bottom, windowHeight - insets.top)]}
      topInset={insets.top}
      enableDynamicSizing={false}
      enablePanDownToClose={!hasUnsavedEdits}
      keyboardBlurBehavior="restore"
      // By default the sheet is one accessibility element, which hides its fields on iOS.
      accessible={false}
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: palette.background, borderRadius: 0 }}
      handleStyle={{ borderTopWidth: 2, borderColor: palette.foreground, paddingBottom: 0 }}
      handleIndicatorStyle={{ backgroundColor: palette.muted, borderRadius: 0, width: 48 }}
      onDismiss={onClose}
    >
      <EnvironmentForm
        onDirtyChange={handleDirtyChange}
        onRequestClose={requestClose}
        onSaved={dismissSheet}
      />
    </BottomSheetModal>
  );
};
