import { Share } from "react-native";

import { useDialog } from "../components/dialog";

/** Returns a function that opens the system share sheet and reports its failure. */
export const useShareText = (): ((message: string) => Promise<void>) => {
  const showDialog = useDialog();
  return async (message) => {
    try {
      await Share.share({ message });
    } catch {
      await showDialog({
        title: "Could not share",
        message: "The phone's share sheet did not open. Try again.",
      });
    }
  };
};
