import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { usePalette } from "../../hooks";

const HASH_MARKS_PATH = [-45, -30, -15, 15, 30, 45]
  .map((offset) => `M${offset} -4v8M-4 ${offset}h8`)
  .join("");

export const ReticleDrawing = ({ size }: { size: number }): ReactNode => {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200" aria-hidden>
      <G stroke={palette.foreground}>
        <Circle r={98} fill={palette.surface} strokeWidth={2} />
        <Path d="M-98 0H98M0 -98V98" strokeWidth={1} />
        <Path d="M-98 0h36M98 0h-36M0 98v-36" strokeWidth={5} />
        <Path d={HASH_MARKS_PATH} strokeWidth={2} />
        <Circle r={3} fill={palette.foreground} />
      </G>
    </Svg>
  );
};
