import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../../../components/app-text";
import { CONDITIONS_STALE_AFTER_MS } from "../../../components/conditions";
import { IconButton } from "../../../components/icon-button";
import { Tag } from "../../../components/tag";
import { WindDial } from "../../../components/wind-dial";
import { useDisplayUnits, useElapsedMs } from "../../../hooks";
import { useStore, useStoreValue } from "../../../store";
import {
  convertToDisplay,
  convertToStored,
  formatAge,
  formatValue,
  formatWithSymbol,
} from "../../../units";
import { LIMITS } from "../../../validation";
import { CHART_HEIGHT, useSolveLayout, WIND_COLUMN_WIDTH } from "../useSolveLayout";

const STEP_BUTTON_CLASSES = "border-2 border-border bg-surface";

const StaleWindTag = ({ updatedAt }: { updatedAt: string | null }): ReactNode => {
  const ageMs = useElapsedMs(updatedAt);
  if (ageMs < CONDITIONS_STALE_AFTER_MS) return null;
  return (
    <View className="pointer-events-none absolute bg-background">
      <Tag variant="warning" label={`! ${formatAge(ageMs)}`} />
    </View>
  );
};

const DirectionDial = (): ReactNode => {
  const { actions } = useStore();
  const environment = useStoreValue(({ state }) => state.environment.get());
  return (
    <View className="items-center justify-center">
      <WindDial
        size={CHART_HEIGHT}
        hour={environment.windDirClock}
        isScrollable={useSolveLayout().isShortScreen}
        onChange={(hour) => actions.setWind({ windDirClock: hour })}
      />
      {environment.windSpeedMs > 0 && <StaleWindTag updatedAt={environment.windUpdatedAt} />}
    </View>
  );
};

const SpeedStepper = (): ReactNode => {
  const { actions } = useStore();
  const windSpeedMs = useStoreValue(({ state }) => state.environment.get().windSpeedMs);
  const { windSpeed: unit } = useDisplayUnits();

  /** Steps to the adjacent whole number in display units. */
  const stepSpeed = (step: 1 | -1): void => {
    const displayedSpeed = Number(formatValue(windSpeedMs, unit));
    const steppedSpeed = (step > 0 ? Math.floor(displayedSpeed) : Math.ceil(displayedSpeed)) + step;
    const maxSpeed = Math.floor(convertToDisplay(LIMITS.windSpeedMs.max, unit));
    const speed = Math.min(Math.max(steppedSpeed, 0), maxSpeed);
    actions.setWind({ windSpeedMs: convertToStored(speed, unit) });
  };

  return (
    <View className="flex-row">
      <IconButton
        icon="minus"
        label="Less wind"
        className={STEP_BUTTON_CLASSES}
        onPress={() => stepSpeed(-1)}
      />
      <View
        accessible
        role="summary"
        aria-label={`Wind: ${formatWithSymbol(windSpeedMs, unit)}`}
        className="flex-1 items-center justify-center"
      >
        <AppText allowFontScaling={false} size="large">
          {formatValue(windSpeedMs, unit)}
        </AppText>
        <AppText allowFontScaling={false} size="small" tone="muted">
          {unit.symbol}
        </AppText>
      </View>
      <IconButton
        icon="plus"
        label="More wind"
        className={STEP_BUTTON_CLASSES}
        onPress={() => stepSpeed(1)}
      />
    </View>
  );
};

export const WindControls = (): ReactNode => (
  <View className="gap-2" style={{ width: WIND_COLUMN_WIDTH }}>
    <DirectionDial />
    <SpeedStepper />
  </View>
);
