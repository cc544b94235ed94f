import { createContext, type ReactNode, useCallback, useContext, useState } from "react";
import { Keyboard, View } from "react-native";

import { DialogSheet } from "./DialogSheet";
import type { DialogRequest, ShowDialog } from "./types";

type OpenDialog = { request: DialogRequest<unknown>; resolve(value: unknown): void };

const DialogContext = createContext<ShowDialog | null>(null);

/** Draws dialogs as an overlay, not as a native modal, so that they follow the theme. */
export const DialogProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const showDialog = useCallback<ShowDialog>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setDialog({ request, resolve }));
  }, []);

  const closeDialog = (value: unknown): void => {
    setDialog(null);
    dialog?.resolve(value);
  };

  return (
    <DialogContext value={showDialog}>
      <View className="flex-1" collapsable={false} aria-hidden={dialog !== null}>
        {children}
      </View>
      {dialog && <DialogSheet request={dialog.request} onClose={closeDialog} />}
    </DialogContext>
  );
};

export const useDialog = (): ShowDialog => {
  const showDialog = useContext(DialogContext);
  if (!showDialog) throw new Error("useDialog requires a DialogProvider ancestor");
  return showDialog;
};
