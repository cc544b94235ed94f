import { memo, type ReactNode } from "react";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";

import { usePalette } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";
import { RADIANS_PER_CLOCK_HOUR } from "../../units";

const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const DEGREES_PER_HOUR = 30;
const LABEL_FONT_SIZE = 16;
/** Moves the baseline down, so that the digits are centred on their point. */
const LABEL_BASELINE_OFFSET = 4.5;

type HourLabelProps = { hour: number; radius: number; color: string };

const HourLabel = memo(function HourLabel({ hour, radius, color }: HourLabelProps): ReactNode {
  return (
    <SvgText
      x={radius * Math.sin(hour * RADIANS_PER_CLOCK_HOUR)}
      y={-radius * Math.cos(hour * RADIANS_PER_CLOCK_HOUR) + LABEL_BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={FONT_FAMILIES.text}
      fontSize={LABEL_FONT_SIZE}
      fill={color}
    >
      {hour}
    </SvgText>
  );
});

type Props = { size: number; hour: number };

/** The arrow starts at `hour`, where the wind comes from, and points the way it blows. */
export const ClockFace = ({ size, hour }: Props): ReactNode => {
  const palette = usePalette();
  const radius = size / 2;
  const markerRadius = size / 12;
  const labelRadius = radius - markerRadius - 3;
  const arrowRadius = labelRadius - markerRadius - 2;

  return (
    <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`} aria-hidden>
      <Circle r={radius - 1} fill={palette.surface} stroke={palette.border} strokeWidth={2} />
      <Line
        y1={-arrowRadius}
        y2={arrowRadius}
        stroke={palette.border}
        strokeWidth={2}
        strokeDasharray="3 3"
      />
      <G transform={`rotate(${hour * DEGREES_PER_HOUR})`} fill={palette.foreground}>
        <Circle cy={-labelRadius} r={markerRadius} />
        <Path d={`M-2.5 ${-arrowRadius}h5V${arrowRadius - 14}H10L0 ${arrowRadius}l-10 -14h7.5z`} />
      </G>
      {HOURS.map((labelHour) => (
        <HourLabel
          key={labelHour}
          hour={labelHour}
          radius={labelRadius}
          color={labelHour === hour ? palette.background : palette.muted}
        />
      ))}
    </Svg>
  );
};
