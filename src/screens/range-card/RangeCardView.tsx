import { type ReactNode, useCallback, useState } from "react";
import { FlatList } from "react-native";

import { ActionButton } from "../../components/action-button";
import { Icon } from "../../components/icon";
import { MessagePanel } from "../../components/message-panel";
import { StackScreenLayout } from "../../components/screen-layout";
import { useDisplayUnits, usePalette, useShareText } from "../../hooks";
import { type SolverContext, useStore, useStoreValue } from "../../store";
import { convertToDisplay } from "../../units";
import { useAppNavigation } from "../routes";
import { OUT_OF_SOLVER_RANGE_MESSAGE } from "../solverMessages";
import { useCardGrid } from "./cardGrid";
import { RangeCardHeader } from "./RangeCardHeader";
import type { StepSize } from "./rangeCardRows";
import { RangeCardRowView } from "./RangeCardRowView";
import { formatRangeCard } from "./rangeCardText";
import { useRangeCardRows } from "./useRangeCardRows";

export const RangeCardView = ({ context }: { context: SolverContext }): ReactNode => {
  const navigation = useAppNavigation();
  const { actions } = useStore();
  const units = useDisplayUnits();
  const grid = useCardGrid();
  const palette = usePalette();
  const shareText = useShareText();
  const [stepSize, setStepSize] = useState<StepSize>(100);
  const { rows, isComplete } = useRangeCardRows(context, stepSize);

  const nearestRowIndex = useStoreValue(({ selectors }) => {
    const target = selectors.getTarget();
    if (!target) return null;
    return Math.max(
      Math.round(convertToDisplay(target.distanceM, units.distance) / stepSize) - 1,
      0,
    );
  });

  const selectDistance = useCallback(
    (distanceM: number) => {
      actions.setManualTarget({ distanceM, angleDeg: 0 });
      navigation.popTo("Tabs", { screen: "Solve" });
    },
    [actions, navigation],
  );

  const footer = (
    <ActionButton
      label="Share card"
      variant="primary"
      isDisabled={!isComplete || rows.length === 0}
      onPress={() => shareText(formatRangeCard(context, rows, units))}
    />
  );

  return (
    <StackScreenLayout title="Range card" footer={footer}>
      <RangeCardHeader context={context} stepSize={stepSize} onStepSizeChange={setStepSize} />
      <FlatList
        key={stepSize}
        data={rows}
        keyExtractor={({ distanceM }) => String(distanceM)}
        renderItem={({ item, index }) => (
          <RangeCardRowView
            row={item}
            units={units}
            grid={grid}
            palette={palette}
            isNearestTarget={index === nearestRowIndex}
            isStriped={index % 2 === 1}
            onSelect={selectDistance}
          />
        )}
        initialNumToRender={12}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        contentContainerClassName="grow px-4"
        ListEmptyComponent={
          <MessagePanel
            illustration={<Icon name="alert" size={72} tone="warning" />}
            title={OUT_OF_SOLVER_RANGE_MESSAGE}
            message="In these conditions the bullet does not reach its zero or the first step. Check the profile."
          />
        }
      />
    </StackScreenLayout>
  );
};
