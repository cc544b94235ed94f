import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../../components/app-text";
import { Icon } from "../../components/icon";
import { WarningText } from "../../components/warning";
import { type DisplayUnits, getDialDirection, type TurretAxis } from "../../units";
import type { RangeCardRow } from "./rangeCardRows";
import { formatCells } from "./rangeCardText";

const CELL_CLASSES = "flex-1 text-right";

type ClickCellProps = { axis: TurretAxis; clicks: number; tone: "foreground" | "onBlock" };

const ClickCell = ({ axis, clicks, tone }: ClickCellProps): ReactNode => {
  const direction = getDialDirection(axis, clicks);
  return (
    <View className="flex-1 flex-row items-center justify-end gap-1">
      {direction && <Icon name={direction} size={13} tone={tone} />}
      <AppText isCompact size="large" tone={tone}>
        {Math.abs(clicks)}
      </AppText>
    </View>
  );
};

type Props = {
  row: RangeCardRow;
  units: DisplayUnits;
  isNearestTarget: boolean;
  isStriped: boolean;
  onSelect: (distanceM: number) => void;
};

export const RangeCardRowView = memo(function RangeCardRowView(props: Props): ReactNode {
  const { row, units, isNearestTarget, isStriped, onSelect } = props;
  const [range, elevation, windage, speed, energy] = formatCells(row, units);
  const tone = isNearestTarget ? "onBlock" : "foreground";
  const textProps = { isCompact: true, size: "large", tone, className: CELL_CLASSES } as const;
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
        className={`h-12 flex-row items-center border-2 pr-1.5 active:opacity-60 ${isNearestTarget ? "border-foreground bg-block" : `border-transparent ${stripeClass}`}`}
      >
        <AppText {...textProps}>{range}</AppText>
        <ClickCell axis="elevation" clicks={row.solution.elevAbsClicks} tone={tone} />
        <ClickCell axis="windage" clicks={row.solution.windAbsClicks} tone={tone} />
        <AppText {...textProps}>{speed}</AppText>
        <AppText {...textProps}>{energy}</AppText>
      </Pressable>
    </>
  );
});
