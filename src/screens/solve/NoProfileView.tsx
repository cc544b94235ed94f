import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { ActionButton } from "../../components/action-button";
import { MessagePanel } from "../../components/message-panel";
import { ScreenLayout } from "../../components/screen-layout";
import { UnitSystemControl } from "../../components/unit-system-control";
import { useStoreValue } from "../../store";
import { useAppNavigation } from "../routes";
import { ReticleDrawing } from "./ReticleDrawing";
import { useSolveLayout } from "./useSolveLayout";

export const NoProfileView = (): ReactNode => {
  const navigation = useAppNavigation();
  const hasProfiles = useStoreValue(({ state }) => state.profiles.get().length > 0);
  const illustration = <ReticleDrawing size={useSolveLayout().isShortScreen ? 140 : 196} />;

  return (
    <ScreenLayout title="Turretline">
      <ScrollView contentContainerClassName="grow px-4">
        {hasProfiles ? (
          <MessagePanel
            illustration={illustration}
            title="Choose a profile"
            message="No rifle is selected, so there are no clicks to show."
          >
            <ActionButton
              label="Choose profile"
              variant="primary"
              onPress={() => navigation.navigate("Profiles")}
            />
          </MessagePanel>
        ) : (
          <MessagePanel
            illustration={illustration}
            title="Create a profile to start"
            message="Enter your rifle, load and scope once. Then range a target and dial."
          >
            <UnitSystemControl />
            <ActionButton
              label="Create profile"
              variant="primary"
              onPress={() => navigation.navigate("ProfileEdit", {})}
            />
          </MessagePanel>
        )}
      </ScrollView>
    </ScreenLayout>
  );
};
