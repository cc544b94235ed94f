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

export const WindControls = (): ReactNode => {
  const { actions } = useStore();
  const environment = useStoreValue(({ state }) => state.environment.get());
  const { windSpeedMs, windDirClock, windUpdatedAt } = environment;
  const { windSpeed: unit } = useDisplayUnits();
  const { isShortScreen } = useSolveLayout();

  /** Steps to the adjacent whole number in display units. */
  const stepSpeed = (step: 1 | -1): void => {
    const displayedSpeed = Number(formatValue(windSpeedMs, unit));
    const steppedSpeed = (step > 0 ? Math.floor(displayedSpeed) : Math.ceil(displayedSpeed)) + step;
    const maxSpeed = Math.floor(convertToDisplay(LIMITS.windSpeedMs.max, unit));
    const speed = Math.min(Math.max(steppedSpeed, 0), maxSpeed);
    actions.setWind({ windSpeedMs: convertToStored(speed, unit) });
  };

  return (
    <View className="gap-2" style={{ width: WIND_COLUMN_WIDTH }}>
      <View className="items-center justify-center">
        <WindDial
          size={CHART_HEIGHT}
          hour={windDirClock}
          isScrollable={isShortScreen}
          onChange={(hour) => actions.setWind({ windDirClock: hour })}
        />
        {windSpeedMs > 0 && <StaleWindTag updatedAt={windUpdatedAt} />}
      </View>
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
    </View>
  );
};
