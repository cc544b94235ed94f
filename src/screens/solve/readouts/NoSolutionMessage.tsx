import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "../../../components/action-button";
import { AppText } from "../../../components/app-text";
import { useDisplayUnits, useUnitSystem } from "../../../hooks";
import { useStore, useStoreValue } from "../../../store";
import { formatWithSymbol } from "../../../units";
import { createNumberField, formatLimit, LIMITS, MAX_ANGLE_DEG } from "../../../validation";
import { UNREACHABLE_MESSAGE } from "../../solverMessages";
import { NO_TARGET_MESSAGE, REFUSAL_MESSAGES } from "../solutionDisplay";

type Refusal = keyof typeof REFUSAL_MESSAGES;

type Content = {
  title: string;
  isWarning: boolean;
  detail?: string;
  action?: { label: string; onPress: () => void };
};

const useContent = (refusal: Refusal | null): Content => {
  const { actions } = useStore();
  const units = useDisplayUnits();
  const rangeLimit = formatLimit(createNumberField(LIMITS.distanceM, useUnitSystem()));
  const isTyping = useStoreValue(({ selectors }) => selectors.isKeypadOpen());
  const hasNoTarget = useStoreValue(({ state }) => state.hasNoTarget.get());
  const previousReading = useStoreValue(({ state }) => state.lastReading.get());

  if (refusal) {
    const details: Record<Refusal, string> = {
      distanceOutOfRange: `Clicks are given for ${rangeLimit}.`,
      angleOutOfRange: `Clicks are given up to ${MAX_ANGLE_DEG}° up or down.`,
      unreachable: UNREACHABLE_MESSAGE,
    };
    return { title: REFUSAL_MESSAGES[refusal], isWarning: true, detail: details[refusal] };
  }
  if (isTyping) return { title: "Type the range", isWarning: false, detail: rangeLimit };
  if (!hasNoTarget) {
    return {
      title: "No range yet",
      isWarning: false,
      detail: "Range a target, or type the distance.",
      action: { label: "Enter range", onPress: () => actions.selectKeypadField("range") },
    };
  }
  const noTargetContent = { title: NO_TARGET_MESSAGE, isWarning: true };
  if (!previousReading) return { ...noTargetContent, detail: "The laser got no return." };
  const label = `Back to ${formatWithSymbol(previousReading.distanceM, units.distance, 0)}`;
  return { ...noTargetContent, action: { label, onPress: actions.restorePreviousReading } };
};

type Props = { refusal: Refusal | null; height: number };

export const NoSolutionMessage = ({ refusal, height }: Props): ReactNode => {
  const { title, isWarning, detail, action } = useContent(refusal);
  const titleProps = {
    isCompact: true,
    size: "heading",
    tone: isWarning ? "warning" : "foreground",
  } as const;
  return (
    <View
      className={`items-center justify-center gap-2 border-2 px-1 ${isWarning ? "border-warning" : "border-border"}`}
      style={{ height }}
    >
      <View className="flex-row gap-2">
        {isWarning && <AppText {...titleProps}>!</AppText>}
        <AppText {...titleProps} role="heading">
          {title}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText isCompact size="small" tone="muted">
          {detail}
        </AppText>
      )}
      {action && <ActionButton isSmall {...action} className="min-w-44" />}
    </View>
  );
};
