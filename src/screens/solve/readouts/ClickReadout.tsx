import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText, FittedText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import {
  type DialDirection,
  formatClicks,
  formatNumber,
  getDialDirection,
  type TurretAxis,
} from "../../../units";
import type { AdjustMode, Profile } from "../../../validation";

const MAX_CLICKS_FONT_SIZE = 120;
/** Borders, padding, the title row and the footer row. */
const RESERVED_HEIGHT = 52;
const RESERVED_WIDTH = 16;

const AXES = {
  elevation: { name: "Elevation", fillClass: "bg-block", tone: "onBlock" },
  windage: { name: "Windage", fillClass: "bg-background", tone: "foreground" },
} as const;

type Props = {
  axis: TurretAxis;
  /** The clicks to turn in `mode`. */
  clicks: number;
  absoluteClicks: number;
  mode: AdjustMode;
  profile: Profile;
  includesSpinDrift?: boolean;
  width: number;
  height: number;
};

/** The turret's reading after the move: "4.5 MIL", or "to UP 4.5 MIL" in relative mode. */
const formatTurretReading = ({ axis, absoluteClicks, mode, profile }: Props): string => {
  const angle = `${formatNumber(Math.abs(absoluteClicks) * profile.clickValue, 3)} ${profile.turretUnit}`;
  if (mode === "absolute") return angle;
  const direction = getDialDirection(axis, absoluteClicks);
  return direction ? `to ${direction} ${angle}` : "to zero";
};

type TitleRowProps = { axis: TurretAxis; note: string };

const TitleRow = memo(function TitleRow({ axis, note }: TitleRowProps): ReactNode {
  const { name, tone } = AXES[axis];
  return (
    <View className="flex-row justify-between self-stretch px-2">
      <AppText allowFontScaling={false} size="small" tone={tone} className="uppercase">
        {name}
      </AppText>
      <AppText allowFontScaling={false} size="small" tone={tone}>
        {note}
      </AppText>
    </View>
  );
});

type DirectionRowProps = { axis: TurretAxis; direction: DialDirection | null; size: number };

const DirectionRow = memo(function DirectionRow({
  axis,
  direction,
  size,
}: DirectionRowProps): ReactNode {
  const { tone } = AXES[axis];
  return (
    <View className="flex-row items-center gap-2" style={{ height: size }}>
      {direction && <Icon name={direction} size={size * 0.8} tone={tone} />}
      <AppText allowFontScaling={false} tone={tone} style={{ fontSize: size, lineHeight: size }}>
        {direction}
      </AppText>
    </View>
  );
});

export const ClickReadout = memo(function ClickReadout(props: Props): ReactNode {
  const { axis, clicks, includesSpinDrift, width, height } = props;
  const { name, fillClass, tone } = AXES[axis];
  const direction = getDialDirection(axis, clicks);
  const turretReading = formatTurretReading(props);
  const contentWidth = width - RESERVED_WIDTH;
  const directionSize = Math.min(Math.round(height / 6), 36);
  const clicksSize = Math.min(height - RESERVED_HEIGHT - directionSize, MAX_CLICKS_FONT_SIZE);

  return (
    <View
      accessible
      role="summary"
      aria-label={`${name}: ${formatClicks(axis, clicks)} clicks`}
      accessibilityHint={includesSpinDrift ? `${turretReading}, with spin drift` : turretReading}
      className={`items-center justify-between border-2 border-foreground py-1 ${fillClass}`}
      style={{ width, height }}
    >
      <TitleRow axis={axis} note={includesSpinDrift ? "with spin" : "clicks"} />
      <DirectionRow axis={axis} direction={direction} size={directionSize} />
      <FittedText family="numeric" tone={tone} maxFontSize={clicksSize} maxWidth={contentWidth}>
        {String(Math.abs(clicks))}
      </FittedText>
      <FittedText tone={tone} maxFontSize={22} maxWidth={contentWidth}>
        {turretReading}
      </FittedText>
    </View>
  );
});
