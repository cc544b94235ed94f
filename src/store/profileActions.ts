import { batch } from "@legendapp/state";
import { randomUUID } from "expo-crypto";

import { createCopyName, MAX_PROFILE_COUNT, type Profile, type ProfileDraft } from "../validation";
import { type ActionContext, createTimestamp, updateAppState, upsertById } from "./actionContext";
import type { DialActions } from "./dialActions";

export type SaveProfileResult = "saved" | "limitReached" | "writeFailed";

export type ProfileActions = {
  /** Creates or replaces the profile. The state changes only if the write succeeds. */
  saveProfile(profileId: string, draft: ProfileDraft): SaveProfileResult;
  duplicateProfile(profile: Profile): SaveProfileResult;
  /** Returns false if the stored record cannot be removed. */
  deleteProfile(profileId: string): boolean;
  activateProfile(profileId: string | null): void;
};

export const createProfileActions = (
  context: ActionContext,
  { removeDialedPosition }: DialActions,
): ProfileActions => {
  const { state, selectors, recordStorage } = context;

  const activateProfile = (activeProfileId: string | null): void =>
    updateAppState(context, { activeProfileId });

  const saveProfile = (id: string, draft: ProfileDraft): SaveProfileResult => {
    const profiles = state.profiles.get();
    const existing = selectors.getProfile(id);
    if (!existing && profiles.length >= MAX_PROFILE_COUNT) return "limitReached";

    const updatedAt = createTimestamp();
    const profile = { ...draft, id, createdAt: existing?.createdAt ?? updatedAt, updatedAt };
    if (!recordStorage.write("profile", profile, id)) return "writeFailed";

    batch(() => {
      state.profiles.set(upsertById(profiles, profile));
      if (profiles.length === 0) activateProfile(id);
    });
    return "saved";
  };

  const deleteProfile = (profileId: string): boolean => {
    if (!recordStorage.remove("profile", profileId)) return false;
    const profiles = state.profiles.get();
    const index = profiles.findIndex(({ id }) => id === profileId);
    const remaining = profiles.filter(({ id }) => id !== profileId);
    batch(() => {
      state.profiles.set(remaining);
      // If this removal fails, the next load moves the orphaned record to a backup key.
      removeDialedPosition(profileId);
      if (state.appState.get().activeProfileId === profileId) {
        activateProfile((remaining[index] ?? remaining[0])?.id ?? null);
      }
    });
    return true;
  };

  const duplicateProfile = (profile: Profile): SaveProfileResult => {
    const existingNames = state.profiles.get().map(({ name }) => name);
    const name = createCopyName(profile.name, existingNames);
    return saveProfile(randomUUID(), { ...profile, name });
  };

  return { saveProfile, duplicateProfile, deleteProfile, activateProfile };
};
