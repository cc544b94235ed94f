import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { usePalette, useStoreValueAfterPaint } from "../../../hooks";
import type { Store } from "../../../store";

const WIDTH = 32;
const HEIGHT = 20;

/** The slope is not to scale: a small angle stays visible. */
const computeRise = (angleDeg: number): number =>
  Math.sign(angleDeg) * Math.min(3 + Math.abs(angleDeg) / 5, HEIGHT / 2 - 1);

const selectAngle = ({ selectors }: Store): number | null =>
  selectors.getTarget()?.angleDeg ?? null;

export const InclineIndicator = (): ReactNode => {
  const palette = usePalette();
  const angleDeg = useStoreValueAfterPaint(selectAngle);
  if (angleDeg === null) return null;

  const origin = `M0 ${HEIGHT / 2}`;
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path d={`${origin}h${WIDTH}`} stroke={palette.muted} strokeDasharray="3 3" />
      <Path
        d={`${origin}l${WIDTH} ${-computeRise(angleDeg)}`}
        stroke={palette.foreground}
        strokeWidth={2}
      />
    </Svg>
  );
};
