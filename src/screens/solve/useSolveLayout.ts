import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PAGE_PADDING } from "../../theme";

const GAP = 8;
export const WIND_COLUMN_WIDTH = 148;
export const CHART_HEIGHT = 128;

const RANGE_WIDTH_RATIO = 0.6;
const ELEVATION_WIDTH_RATIO = 0.55;

/** The height of everything on Solve except the readouts, including the tab bar. */
const OTHER_CONTENT_HEIGHT = 552;
const MIN_READOUT_HEIGHT = 136;
const MAX_READOUT_HEIGHT = 300;

type SolveLayout = {
  rangeWidth: number;
  angleWidth: number;
  elevationWidth: number;
  windageWidth: number;
  chartWidth: number;
  readoutHeight: number;
  /** The lower controls do not fit, so they scroll. */
  isShortScreen: boolean;
};

/** Sizes depend only on the window, so that nothing moves when a value changes. */
export const useSolveLayout = (): SolveLayout => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnsWidth = width - 2 * PAGE_PADDING - GAP;
  const availableHeight = height - insets.top - insets.bottom - OTHER_CONTENT_HEIGHT;
  const rangeWidth = Math.round(columnsWidth * RANGE_WIDTH_RATIO);
  const elevationWidth = Math.round(columnsWidth * ELEVATION_WIDTH_RATIO);
  return {
    rangeWidth,
    angleWidth: columnsWidth - rangeWidth,
    elevationWidth,
    windageWidth: columnsWidth - elevationWidth,
    chartWidth: columnsWidth - WIND_COLUMN_WIDTH,
    readoutHeight: Math.min(Math.max(availableHeight, MIN_READOUT_HEIGHT), MAX_READOUT_HEIGHT),
    isShortScreen: availableHeight < MIN_READOUT_HEIGHT,
  };
};
