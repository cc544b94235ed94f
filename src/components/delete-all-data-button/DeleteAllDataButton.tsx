import type { ReactNode } from "react";

import { useStore } from "../../store";
import { ActionButton } from "../action-button";
import { useDialog } from "../dialog";

export const DeleteAllDataButton = (): ReactNode => {
  const { actions } = useStore();
  const showDialog = useDialog();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: "Delete all data?",
      message:
        "Every profile, dialed position, device and setting is removed from this phone. This cannot be undone.",
      actions: [{ label: "Delete everything", value: true, variant: "destructive" }],
    });
    if (isConfirmed && !actions.deleteAllData()) {
      await showDialog({
        title: "Could not delete",
        message: "Your data is still here. Try again.",
      });
    }
  };

  return <ActionButton label="Delete all data" variant="destructive" onPress={confirmDeletion} />;
};
