import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText, FittedText } from "../../../components/app-text";
import { useDisplayUnits } from "../../../hooks";
import { useStore, useStoreValue } from "../../../store";
import { formatAngle, formatValue } from "../../../units";
import { isWithinLimit, LIMITS } from "../../../validation";
import { useSolveLayout } from "../useSolveLayout";
import { InclineIndicator } from "./InclineIndicator";
import { ReadingSource } from "./ReadingSource";

const TILE_CLASSES =
  "h-[76px] justify-between border-2 border-border bg-surface px-2 py-1 active:opacity-60";
const VALUE_FONT_SIZE = 42;
const NO_VALUE = "–";
/** Borders, padding and the element beside the value. */
const RESERVED_WIDTH = 48;
/** Borders, padding and the word RANGE. */
const RANGE_LABEL_WIDTH = 66;

export const TargetTiles = (): ReactNode => {
  const { actions } = useStore();
  const target = useStoreValue(({ selectors }) => selectors.getTarget());
  const { distance: unit } = useDisplayUnits();
  const { rangeWidth, angleWidth } = useSolveLayout();

  // Outside the limits the fraction is shown, so that 2000.4 m is not refused as "2000".
  const decimals = target && isWithinLimit(target.distanceM, LIMITS.distanceM) ? 0 : 1;
  const rangeText = target ? formatValue(target.distanceM, unit, decimals) : NO_VALUE;
  const angleText = target ? formatAngle(target.angleDeg) : NO_VALUE;

  return (
    <View className="flex-row gap-2 pb-2">
      <View style={{ width: rangeWidth }}>
        <Pressable
          role="button"
          aria-label={`Range: ${target ? `${rangeText} ${unit.symbol}` : "none"}`}
          onPress={() => actions.selectKeypadField("range")}
          className={TILE_CLASSES}
        >
          <AppText isCompact size="small" tone="muted">
            RANGE
          </AppText>
          <View className="flex-row items-end gap-2">
            <FittedText
              family="numeric"
              maxFontSize={VALUE_FONT_SIZE}
              maxWidth={rangeWidth - RESERVED_WIDTH}
            >
              {rangeText}
            </FittedText>
            <AppText isCompact size="large" tone="muted">
              {unit.symbol}
            </AppText>
          </View>
        </Pressable>
        {/* A sibling of the button, so that a screen reader reaches it. */}
        <View className="pointer-events-none absolute right-2.5 top-[7px]">
          <ReadingSource maxWidth={rangeWidth - RANGE_LABEL_WIDTH} />
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={`Angle: ${target ? angleText : "none"}`}
        onPress={() => actions.selectKeypadField("angle")}
        className={`flex-1 ${TILE_CLASSES}`}
      >
        <View className="flex-row items-center justify-between">
          <AppText isCompact size="small" tone="muted">
            ANGLE
          </AppText>
          {target && <InclineIndicator angleDeg={target.angleDeg} />}
        </View>
        <FittedText family="numeric" maxFontSize={VALUE_FONT_SIZE} maxWidth={angleWidth - 12}>
          {angleText}
        </FittedText>
      </Pressable>
    </View>
  );
};
