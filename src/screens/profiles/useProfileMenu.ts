import { useDialog } from "../../components/dialog";
import { useStore } from "../../store";
import type { Profile } from "../../validation";
import { useAppNavigation } from "../routes";
import { SAVE_FAILURE_MESSAGES } from "../saveFailureMessages";

/** Returns the function that opens a profile's menu and runs the chosen action. */
export const useProfileMenu = (isAtLimit: boolean): ((profile: Profile) => Promise<void>) => {
  const navigation = useAppNavigation();
  const { actions } = useStore();
  const showDialog = useDialog();

  const duplicateProfile = async (profile: Profile): Promise<void> => {
    const result = actions.duplicateProfile(profile);
    if (result === "saved") return;
    await showDialog({ title: "Not duplicated", message: SAVE_FAILURE_MESSAGES[result] });
  };

  const confirmDeletion = async (profile: Profile): Promise<void> => {
    const isConfirmed = await showDialog({
      title: `Delete ${profile.name}?`,
      message: "The profile and its dialed position are removed. This cannot be undone.",
      actions: [{ label: "Delete profile", value: true, variant: "destructive" }],
    });
    if (isConfirmed && !actions.deleteProfile(profile.id)) {
      await showDialog({
        title: "Could not delete",
        message: "The profile is still here. Try again.",
      });
    }
  };

  return async (profile) => {
    const choice = await showDialog({
      title: profile.name,
      message: isAtLimit ? "To duplicate it, delete another profile first." : undefined,
      actions: [
        { label: "Edit", value: "edit" },
        { label: "True muzzle velocity", value: "truing" },
        { label: "Duplicate", value: "duplicate", isDisabled: isAtLimit },
        { label: "Delete", value: "delete", variant: "destructive" },
      ],
    });
    if (choice === "edit") navigation.navigate("ProfileEdit", { profileId: profile.id });
    if (choice === "truing") navigation.navigate("Truing", { profileId: profile.id });
    if (choice === "duplicate") await duplicateProfile(profile);
    if (choice === "delete") await confirmDeletion(profile);
  };
};
