import type { ReactNode } from "react";
import { View } from "react-native";

import { FittedText } from "../../../components/app-text";
import { SegmentedControl } from "../../../components/segmented-control";
import { useElapsedMs } from "../../../hooks";
import { useStore, useStoreValue } from "../../../store";
import { formatAge } from "../../../units";
import { ADJUST_MODES, isAtZero, ZERO_POSITION } from "../../../validation";
import { WIND_COLUMN_WIDTH } from "../useSolveLayout";
import { formatPosition } from "./formatPosition";

const POSITION_STALE_AFTER_MS = 12 * 3_600_000;

type Props = { profileId: string };

const DialedSummary = ({ profileId }: Props): ReactNode => {
  const position = useStoreValue(({ selectors }) => selectors.getDialedPosition(profileId));
  const markedAt = position && !isAtZero(position) ? position.updatedAt : null;
  const ageMs = useElapsedMs(markedAt);
  const isStale = ageMs >= POSITION_STALE_AFTER_MS;
  const ageText = markedAt ? ` ${isStale ? "!" : "·"} ${formatAge(ageMs)}` : "";
  const positionText = formatPosition(position ?? ZERO_POSITION);

  return (
    <View
      accessible
      role="summary"
      aria-label={`Dialed: ${positionText}`}
      accessibilityHint={markedAt ? `Marked ${formatAge(ageMs)}` : undefined}
      className="items-end justify-center gap-0.5"
      style={{ width: WIND_COLUMN_WIDTH }}
    >
      <FittedText
        tone={isStale ? "warning" : "muted"}
        maxFontSize={18}
        maxWidth={WIND_COLUMN_WIDTH}
      >
        {`DIALED${ageText}`}
      </FittedText>
      <FittedText maxFontSize={22} maxWidth={WIND_COLUMN_WIDTH}>
        {positionText}
      </FittedText>
    </View>
  );
};

export const AdjustModeRow = ({ profileId }: Props): ReactNode => {
  const { state } = useStore();
  const mode = useStoreValue(() => state.liveAdjustMode.get());
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <SegmentedControl
          label="Adjustment mode"
          options={ADJUST_MODES}
          value={mode}
          onChange={(selectedMode) => state.liveAdjustMode.set(selectedMode)}
        />
      </View>
      <DialedSummary profileId={profileId} />
    </View>
  );
};
