import { memo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { usePalette } from "../../hooks/usePalette";
import type { ColorToken } from "../../theme";
import { OUTLINE_ICON_PATHS, SOLID_ICON_PATHS, VIEW_BOX_SIZE } from "./iconPaths";

const ICON_PATHS = { ...OUTLINE_ICON_PATHS, ...SOLID_ICON_PATHS };
const STROKE_WIDTH = 2;

export type IconName = keyof typeof ICON_PATHS;

type Props = { name: IconName; size?: number; tone?: ColorToken };

export const Icon = memo(function Icon({ name, size = 24, tone = "foreground" }: Props): ReactNode {
  const color = usePalette()[tone];
  const isSolid = name in SOLID_ICON_PATHS;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill={isSolid ? color : "none"}
        stroke={isSolid ? "none" : color}
        strokeWidth={(STROKE_WIDTH * VIEW_BOX_SIZE) / size}
      />
    </Svg>
  );
});
