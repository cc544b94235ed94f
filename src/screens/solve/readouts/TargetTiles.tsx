import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText, FittedText } from "../../../components/app-text";
import { useDisplayUnits } from "../../../hooks";
import { useStore, useStoreValue } from "../../../store";
import { type DisplayUnit, formatAngle, formatValue } from "../../../units";
import { isWithinLimit, LIMITS } from "../../../validation";
import { NO_VALUE } from "../solutionDisplay";
import { useSolveLayout } from "../useSolveLayout";
import { InclineIndicator } from "./InclineIndicator";
import { ReadingSource } from "./ReadingSource";

const TILE_CLASSES =
  "h-[76px] justify-between border-2 border-border bg-surface px-2 py-1 active:opacity-60";
const VALUE_TEXT_PROPS = { family: "numeric", maxFontSize: 42 } as const;
/** Borders, padding and the unit symbol. */
const RANGE_RESERVED_WIDTH = 48;
/** Borders, padding and the word RANGE. */
const SOURCE_RESERVED_WIDTH = 66;
const ANGLE_RESERVED_WIDTH = 12;

/** Outside the limits the fraction is shown, so that 2000.4 m is not refused as "2000". */
const formatRange = (distanceM: number, unit: DisplayUnit): string =>
  formatValue(distanceM, unit, isWithinLimit(distanceM, LIMITS.distanceM) ? 0 : 1);

type TileProps = { width: number };

const RangeTile = ({ width }: TileProps): ReactNode => {
  const { actions, selectors } = useStore();
  const { distance: unit } = useDisplayUnits();
  const distanceM = useStoreValue(() => selectors.getTarget()?.distanceM ?? null);
  const text = distanceM === null ? NO_VALUE : formatRange(distanceM, unit);
  return (
    <Pressable
      role="button"
      aria-label={`Range: ${distanceM === null ? "none" : `${text} ${unit.symbol}`}`}
      onPress={() => actions.selectKeypadField("range")}
      className={TILE_CLASSES}
    >
      <AppText allowFontScaling={false} size="small" tone="muted">
        RANGE
      </AppText>
      <View className="flex-row items-end gap-2">
        <FittedText {...VALUE_TEXT_PROPS} maxWidth={width - RANGE_RESERVED_WIDTH}>
          {text}
        </FittedText>
        <AppText allowFontScaling={false} size="large" tone="muted">
          {unit.symbol}
        </AppText>
      </View>
    </Pressable>
  );
};

const AngleTile = ({ width }: TileProps): ReactNode => {
  const { actions, selectors } = useStore();
  const angleDeg = useStoreValue(() => selectors.getTarget()?.angleDeg ?? null);
  const text = angleDeg === null ? NO_VALUE : formatAngle(angleDeg);
  return (
    <Pressable
      role="button"
      aria-label={`Angle: ${angleDeg === null ? "none" : text}`}
      onPress={() => actions.selectKeypadField("angle")}
      className={TILE_CLASSES}
    >
      <AppText allowFontScaling={false} size="small" tone="muted">
        ANGLE
      </AppText>
      <FittedText {...VALUE_TEXT_PROPS} maxWidth={width - ANGLE_RESERVED_WIDTH}>
        {text}
      </FittedText>
    </Pressable>
  );
};

/** The corner elements are siblings of the buttons, so that a screen reader reaches the source. */
export const TargetTiles = (): ReactNode => {
  const { rangeWidth, angleWidth } = useSolveLayout();
  return (
    <View className="flex-row gap-2 pb-2">
      <View style={{ width: rangeWidth }}>
        <RangeTile width={rangeWidth} />
        <View className="pointer-events-none absolute right-2.5 top-[7px]">
          <ReadingSource maxWidth={rangeWidth - SOURCE_RESERVED_WIDTH} />
        </View>
      </View>
      <View style={{ width: angleWidth }}>
        <AngleTile width={angleWidth} />
        <View className="pointer-events-none absolute right-2.5 top-1.5">
          <InclineIndicator />
        </View>
      </View>
    </View>
  );
};
