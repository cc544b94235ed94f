import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "../../components/app-text";
import { createArrowPath } from "../../components/icon";
import { WarningText } from "../../components/warning";
import type { Palette } from "../../theme";
import { type DisplayUnits, getDialDirection, type TurretAxis } from "../../units";
import { type CardGrid, COLUMN_GLYPH_COUNTS } from "./cardGrid";
import type { RangeCardRow } from "./rangeCardRows";
import { alignCells, formatCells } from "./rangeCardText";

const ARROW_SIZE = 13;
const ARROW_GAP = 4;
const ARROW_LAYER_STYLE = { position: "absolute", left: 0 } as const;

const [RANGE_GLYPH_COUNT, ELEVATION_GLYPH_COUNT, WINDAGE_GLYPH_COUNT] = COLUMN_GLYPH_COUNTS;
const COLUMN_END_INDEXES: Record<TurretAxis, number> = {
  elevation: RANGE_GLYPH_COUNT + ELEVATION_GLYPH_COUNT,
  windage: RANGE_GLYPH_COUNT + ELEVATION_GLYPH_COUNT + WINDAGE_GLYPH_COUNT,
};

const formatClickCount = (clicks: number): string => String(Math.abs(clicks));

/** The arrow to the left of a right-aligned click count. */
const createCellArrowPath = (axis: TurretAxis, clicks: number, glyphWidth: number): string => {
  const direction = getDialDirection(axis, clicks);
  const numberLeft = (COLUMN_END_INDEXES[axis] - formatClickCount(clicks).length) * glyphWidth;
  return direction
    ? createArrowPath(direction, ARROW_SIZE, numberLeft - ARROW_GAP - ARROW_SIZE)
    : "";
};

type Props = {
  row: RangeCardRow;
  units: DisplayUnits;
  grid: CardGrid;
  palette: Palette;
  isNearestTarget: boolean;
  isStriped: boolean;
  onSelect: (distanceM: number) => void;
};

export const RangeCardRowView = memo(function RangeCardRowView(props: Props): ReactNode {
  const { row, units, grid, palette, isNearestTarget, isStriped, onSelect } = props;
  const { elevAbsClicks, windAbsClicks } = row.solution;
  const [range, elevation, windage, speed, energy] = formatCells(row, units);
  const cells = [
    range,
    formatClickCount(elevAbsClicks),
    formatClickCount(windAbsClicks),
    speed,
    energy,
  ];
  const arrowsPath =
    createCellArrowPath("elevation", elevAbsClicks, grid.glyphWidth) +
    createCellArrowPath("windage", windAbsClicks, grid.glyphWidth);
  const tone = isNearestTarget ? "onBlock" : "foreground";
  const stripeClass = isStriped ? "bg-surface" : "bg-background";

  return (
    <>
      {row.notes.map((note) => (
        <View key={note} className="border-t-2 border-warning px-1 py-1">
          <WarningText>{note}</WarningText>
        </View>
      ))}
      <Pressable
        role="button"
        aria-label={`${range} ${units.distance.symbol}: elevation ${elevation}, windage ${windage}`}
        aria-selected={isNearestTarget}
        accessibilityHint={`${speed} ${units.velocity.symbol}, ${energy} ${units.energy.symbol}`}
        onPress={() => onSelect(row.distanceM)}
        className={`h-12 justify-center border-2 active:opacity-60 ${isNearestTarget ? "border-foreground bg-block" : `border-transparent ${stripeClass}`}`}
      >
        <AppText allowFontScaling={false} tone={tone} style={grid.textStyle}>
          {alignCells(cells, COLUMN_GLYPH_COUNTS)}
        </AppText>
        {arrowsPath !== "" && (
          <Svg
            width={COLUMN_END_INDEXES.windage * grid.glyphWidth}
            height={ARROW_SIZE}
            style={ARROW_LAYER_STYLE}
          >
            <Path d={arrowsPath} fill={palette[tone]} />
          </Svg>
        )}
      </Pressable>
    </>
  );
});
