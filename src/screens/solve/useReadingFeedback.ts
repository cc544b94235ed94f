import { selectionAsync } from "expo-haptics";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import type { SolutionResult } from "../../ballistics";
import { useStore } from "../../store";
import { DISPLAY_UNITS, formatClicks, formatValue, type UnitSystem } from "../../units";
import type { AdjustMode } from "../../validation";
import { getClicks, NO_TARGET_MESSAGE, REFUSAL_MESSAGES } from "./solutionDisplay";

const DISTANCE_UNIT_NAMES: Record<UnitSystem, string> = { metric: "meters", imperial: "yards" };

const describeResult = (result: SolutionResult, mode: AdjustMode): string => {
  if (result.kind !== "solved") return REFUSAL_MESSAGES[result.kind];
  const { elevClicks, windClicks } = getClicks(result.solution, mode);
  const elevation = elevClicks === 0 ? "elevation 0" : formatClicks("elevation", elevClicks);
  const windage = windClicks === 0 ? "windage 0" : formatClicks("windage", windClicks);
  return `${elevation}, ${windage}`.toLowerCase();
};

/** Gives a haptic tick and a screen-reader announcement for each single device reading. */
export const useReadingFeedback = (): void => {
  const { services, state, selectors } = useStore();

  useEffect(() => {
    // Observes the state and not the link, so that the solution already includes the reading.
    const unsubscribeFromReadings = state.lastReading.onChange(({ value: reading }) => {
      const result = selectors.getSolutionResult();
      if (reading?.source !== "lrf" || !result || selectors.isKeypadOpen()) return;
      const { unitSystem } = state.appState.get();
      const distance = formatValue(reading.distanceM, DISPLAY_UNITS[unitSystem].distance, 0);
      const clicks = describeResult(result, state.liveAdjustMode.get());
      void selectionAsync();
      AccessibilityInfo.announceForAccessibility(
        `${distance} ${DISTANCE_UNIT_NAMES[unitSystem]}, ${clicks}`,
      );
    });
    const unsubscribeFromNoTarget = services.rangeLink.onNoTarget(() =>
      AccessibilityInfo.announceForAccessibility(NO_TARGET_MESSAGE),
    );
    return () => {
      unsubscribeFromReadings();
      unsubscribeFromNoTarget();
    };
  }, [services, state, selectors]);
};
