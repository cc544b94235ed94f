import { memo, type ReactNode } from "react";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";

import { useDisplayUnits, usePalette } from "../../../hooks";
import type { SolverContext } from "../../../store";
import { FONT_FAMILIES } from "../../../theme";
import type { Target } from "../../../validation";
import { computeChartGeometry, LABEL_FONT_SIZE } from "./chartGeometry";

type Props = { context: SolverContext; target: Target; width: number; height: number };

export const DropChart = memo(function DropChart(props: Props): ReactNode {
  const { context, target, width, height } = props;
  const palette = usePalette();
  const geometry = computeChartGeometry(context, target, useDisplayUnits(), { width, height });
  if (!geometry) return null;

  const { plot, distanceTicks, dropTicks, sightLineY, curvePath, extensionPath, marker } = geometry;
  const gridPath = [
    ...distanceTicks.map(({ position }) => `M${position} ${plot.top}V${plot.bottom}`),
    ...dropTicks.map(({ position }) => `M${plot.left} ${position}H${plot.right}`),
  ].join("");

  return (
    <Svg width={width} height={height} aria-hidden>
      <G fill="none">
        <Path d={gridPath} stroke={palette.border} strokeDasharray="1 3" />
        <Path
          d={`${curvePath}V${sightLineY}H${plot.left}z`}
          fill={palette.foreground}
          fillOpacity={0.15}
        />
        <Path
          d={`M${plot.left} ${sightLineY}H${plot.right}${extensionPath}`}
          stroke={palette.muted}
          strokeDasharray="4 3"
        />
        <Path d={`M${marker.x} ${sightLineY}V${marker.y}`} stroke={palette.foreground} />
        <Path d={curvePath} stroke={palette.foreground} strokeWidth={2} />
      </G>
      <G transform={`translate(${marker.x} ${marker.y})`}>
        <Circle r={6} fill={palette.surface} stroke={palette.foreground} strokeWidth={2} />
        <Circle r={2} fill={palette.foreground} />
      </G>
      <G fontFamily={FONT_FAMILIES.text} fontSize={LABEL_FONT_SIZE} fill={palette.muted}>
        {distanceTicks.map(({ label, position }) => (
          <SvgText key={label} x={position} y={height - 4} textAnchor="middle">
            {label}
          </SvgText>
        ))}
        {dropTicks.map(({ label, position }) => (
          <SvgText key={label} x={plot.left - 4} y={position + 4} textAnchor="end">
            {label}
          </SvgText>
        ))}
        <SvgText
          x={geometry.dropLabel.x}
          textAnchor={geometry.dropLabel.textAnchor}
          y={plot.bottom - 3}
          fontSize={18}
          fill={palette.foreground}
        >
          {geometry.dropLabel.text}
        </SvgText>
      </G>
    </Svg>
  );
});
