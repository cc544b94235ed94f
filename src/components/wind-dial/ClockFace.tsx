import type { ReactNode } from "react";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";

import { usePalette } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";

const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const DEGREES_PER_HOUR = 30;

type Props = { size: number; hour: number };

/** The arrow starts at `hour`, where the wind comes from, and points the way it blows. */
export const ClockFace = ({ size, hour }: Props): ReactNode => {
  const palette = usePalette();
  const radius = size / 2;
  const markerRadius = size / 12;
  const labelRadius = radius - markerRadius - 3;
  const arrowRadius = labelRadius - markerRadius - 2;
  const fontSize = Math.max(16, Math.round(size / 9));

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
        <SvgText
          key={labelHour}
          x={labelRadius * Math.sin((labelHour * Math.PI) / 6)}
          y={-labelRadius * Math.cos((labelHour * Math.PI) / 6) + fontSize * 0.28}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.text}
          fontSize={fontSize}
          fill={labelHour === hour ? palette.background : palette.muted}
        >
          {labelHour}
        </SvgText>
      ))}
    </Svg>
  );
};
