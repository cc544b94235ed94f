import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { AppText } from "../../components/app-text";
import { HintText } from "../../components/hint-text";
import { Icon } from "../../components/icon";
import { MessagePanel } from "../../components/message-panel";
import { ScreenLayout } from "../../components/screen-layout";
import { useStore, useStoreValue } from "../../store";
import { MAX_PROFILE_COUNT } from "../../validation";
import { useAppNavigation } from "../routes";
import { SAVE_FAILURE_MESSAGES } from "../saveFailureMessages";
import { ProfileCard } from "./ProfileCard";
import { useProfileMenu } from "./useProfileMenu";

export const ProfilesScreen = (): ReactNode => {
  const navigation = useAppNavigation();
  const { actions } = useStore();
  const profiles = useStoreValue(({ state }) => state.profiles.get());
  const activeProfileId = useStoreValue(({ state }) => state.appState.get().activeProfileId);
  const isAtLimit = profiles.length >= MAX_PROFILE_COUNT;
  const openMenu = useProfileMenu(isAtLimit);

  return (
    <ScreenLayout
      title="Profiles"
      accessory={<AppText tone="muted">{`${profiles.length} / ${MAX_PROFILE_COUNT}`}</AppText>}
    >
      <ScrollView contentContainerClassName="grow gap-3 px-4 pb-2">
        {profiles.map((profile) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            isActive={profile.id === activeProfileId}
            onActivate={() => actions.activateProfile(profile.id)}
            onOpenMenu={() => openMenu(profile)}
          />
        ))}
        {profiles.length > 0 ? (
          <HintText isCentered>Tap to use. Hold to edit or delete.</HintText>
        ) : (
          <MessagePanel
            illustration={<Icon name="bullet" size={128} />}
            title="No profiles yet"
            message="A profile is one rifle, load and scope. The clicks are worked out from it."
          />
        )}
      </ScrollView>
      <View className="gap-1 px-4 py-2">
        {isAtLimit && <HintText isCentered>{SAVE_FAILURE_MESSAGES.limitReached}</HintText>}
        <ActionButton
          label="Add"
          variant="primary"
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate("ProfileEdit", {})}
        />
      </View>
    </ScreenLayout>
  );
};
