import Constants from "expo-constants";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { DeleteAllDataButton } from "../../components/delete-all-data-button";
import { HintText } from "../../components/hint-text";
import { ScreenLayout } from "../../components/screen-layout";
import { Section } from "../../components/section";
import { LabeledSegmentedControl } from "../../components/segmented-control";
import { SwitchRow } from "../../components/switch-row";
import { UnitSystemControl } from "../../components/unit-system-control";
import { useStore, useStoreValue } from "../../store";
import { ADJUST_MODES, THEME_NAMES } from "../../validation";

export const SettingsScreen = (): ReactNode => {
  const { updatePreferences } = useStore().actions;
  const appState = useStoreValue(({ state }) => state.appState.get());

  return (
    <ScreenLayout title="Settings">
      <ScrollView contentContainerClassName="gap-5 px-4 pb-4">
        <Section title="Solution">
          <UnitSystemControl />
          <LabeledSegmentedControl
            label="Default adjustment mode"
            options={ADJUST_MODES}
            value={appState.adjustMode}
            onChange={(adjustMode) => updatePreferences({ adjustMode })}
          />
          <HintText>
            Absolute counts from your zero. Relative counts from what is dialed now.
          </HintText>
        </Section>
        <Section title="Display">
          <LabeledSegmentedControl
            label="Theme"
            options={THEME_NAMES}
            value={appState.themeName}
            onChange={(themeName) => updatePreferences({ themeName })}
          />
        </Section>
        <Section title="Devices">
          <SwitchRow
            label="Auto-connect"
            description="Reconnect to the last device."
            isOn={appState.autoConnect}
            onChange={(autoConnect) => updatePreferences({ autoConnect })}
          />
        </Section>
        <Section title="Data">
          <DeleteAllDataButton />
          <HintText isCentered>
            {`Turretline sends nothing anywhere. Version ${Constants.expoConfig?.version}`}
          </HintText>
        </Section>
      </ScrollView>
    </ScreenLayout>
  );
};
