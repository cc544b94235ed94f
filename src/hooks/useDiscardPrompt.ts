import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { type DialogRequest, useDialog } from "../components/dialog";

export const DISCARD_DIALOG: DialogRequest<true> = {
  title: "Discard changes?",
  message: "What you changed here has not been saved.",
  actions: [{ label: "Discard", value: true, variant: "destructive" }],
  cancelLabel: "Keep editing",
};

/** Asks before the screen is removed while `hasUnsavedEdits` is true. */
export const useDiscardPrompt = (hasUnsavedEdits: boolean): void => {
  const navigation = useNavigation();
  const showDialog = useDialog();
  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (await showDialog(DISCARD_DIALOG)) navigation.dispatch(data.action);
  });
};
