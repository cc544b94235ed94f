import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useStore, useStoreValue } from "../../store";
import type { Profile } from "../../validation";
import { EnvironmentSheet } from "../environment";
import { AdjustModeRow } from "./controls/AdjustModeRow";
import { DialButtons } from "./controls/DialButtons";
import { EnvironmentSummary } from "./controls/EnvironmentSummary";
import { WindControls } from "./controls/WindControls";
import { DropChartTile } from "./drop-chart/DropChartTile";
import { Keypad } from "./keypad/Keypad";
import { LinkLostNotice } from "./LinkLostNotice";
import { FlightStats } from "./readouts/FlightStats";
import { SolutionPanel } from "./readouts/SolutionPanel";
import { TargetTiles } from "./readouts/TargetTiles";
import { SolveHeader } from "./SolveHeader";
import { useKeepAwakeWhileConnected } from "./useKeepAwakeWhileConnected";
import { useReadingFeedback } from "./useReadingFeedback";
import { useSolveLayout } from "./useSolveLayout";

/** Subscribes to no reading: each child selects its own values, so a reading re-renders only those. */
export const SolveView = ({ profile }: { profile: Profile }): ReactNode => {
  const { actions } = useStore();
  const insets = useSafeAreaInsets();
  const { isShortScreen, chartWidth } = useSolveLayout();
  const isKeypadOpen = useStoreValue(({ selectors }) => selectors.isKeypadOpen());
  const [isEnvironmentOpen, setIsEnvironmentOpen] = useState(false);

  useReadingFeedback();
  useKeepAwakeWhileConnected();
  // The tab bar is hidden while the keypad is open, so the keypad closes when Solve loses focus.
  useFocusEffect(useCallback(() => actions.closeKeypad, [actions]));

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-1" collapsable={false} aria-hidden={isEnvironmentOpen}>
        <View className="px-4">
          {!(isKeypadOpen && isShortScreen) && <SolveHeader profileName={profile.name} />}
          <TargetTiles />
          <SolutionPanel profile={profile} />
          <FlightStats minimumEnergyJ={profile.minimumEnergyJ} />
        </View>
        {isKeypadOpen && <Keypad />}
        {/* Stays mounted behind the keypad, so that Done does not wait for it to mount. */}
        <View className="flex-1" style={{ display: isKeypadOpen ? "none" : "flex" }}>
          <ScrollView persistentScrollbar bounces={false} contentContainerClassName="gap-2 px-4">
            <LinkLostNotice />
            <AdjustModeRow profileId={profile.id} />
            <View className="flex-row gap-2">
              <View className="gap-2" style={{ width: chartWidth }}>
                <DropChartTile />
                <EnvironmentSummary onPress={() => setIsEnvironmentOpen(true)} />
              </View>
              <WindControls />
            </View>
          </ScrollView>
          <DialButtons profileId={profile.id} />
        </View>
      </View>
      {isEnvironmentOpen && <EnvironmentSheet onClose={() => setIsEnvironmentOpen(false)} />}
    </View>
  );
};
