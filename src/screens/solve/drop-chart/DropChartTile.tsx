import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../../../components/app-text";
import { HintText } from "../../../components/hint-text";
import { Icon } from "../../../components/icon";
import { useDisplayUnits, useStoreValueAfterPaint } from "../../../hooks";
import type { SolverContext, Store } from "../../../store";
import type { Target } from "../../../validation";
import { useAppNavigation } from "../../routes";
import { CHART_HEIGHT, useSolveLayout } from "../useSolveLayout";
import { DropChart } from "./DropChart";

const BORDERS_WIDTH = 4;
const TITLE_HEIGHT = 22;

const selectSolvedShot = ({
  selectors,
}: Store): { context: SolverContext; target: Target } | null => {
  const context = selectors.getSolverContext();
  const target = selectors.getTarget();
  return context && target && selectors.getSolutionResult()?.kind === "solved"
    ? { context, target }
    : null;
};

const TileContent = (): ReactNode => {
  const { chartWidth } = useSolveLayout();
  const shot = useStoreValueAfterPaint(selectSolvedShot);
  return shot ? (
    <DropChart
      {...shot}
      width={chartWidth - BORDERS_WIDTH}
      height={CHART_HEIGHT - TITLE_HEIGHT - BORDERS_WIDTH}
    />
  ) : (
    <View className="flex-1 justify-center px-2">
      <HintText isCentered>Tap for the clicks at every range.</HintText>
    </View>
  );
};

export const DropChartTile = (): ReactNode => {
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  return (
    <Pressable
      role="button"
      aria-label="Drop chart. Open range card"
      onPress={() => navigation.navigate("RangeCard")}
      className="overflow-hidden border-2 border-border bg-surface active:opacity-60"
      style={{ height: CHART_HEIGHT }}
    >
      <View className="flex-row items-center pl-1.5 pr-0.5" style={{ height: TITLE_HEIGHT }}>
        <AppText allowFontScaling={false} size="small" tone="muted" className="flex-1">
          {`DROP, ${units.drop.symbol}`}
        </AppText>
        <AppText allowFontScaling={false} size="small">
          RANGE CARD
        </AppText>
        <Icon name="chevronRight" size={14} />
      </View>
      <TileContent />
    </Pressable>
  );
};
