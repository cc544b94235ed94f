import { type ReactNode, useCallback, useState } from "react";
import { ScrollView, View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { AppText } from "../../components/app-text";
import { ConditionsNote } from "../../components/conditions";
import { HintText } from "../../components/hint-text";
import { Icon } from "../../components/icon";
import { MessagePanel } from "../../components/message-panel";
import { StackScreenLayout } from "../../components/screen-layout";
import { SegmentedControl } from "../../components/segmented-control";
import { useDisplayUnits, useShareText } from "../../hooks";
import { type SolverContext, useStore, useStoreValue } from "../../store";
import { convertToDisplay } from "../../units";
import { useAppNavigation } from "../routes";
import { STEP_SIZES, type StepSize } from "./rangeCardRows";
import { RangeCardRowView } from "./RangeCardRowView";
import { formatCardTitle, formatRangeCard, getColumnHeaders } from "./rangeCardText";
import { useRangeCardRows } from "./useRangeCardRows";

export const RangeCardView = ({ context }: { context: SolverContext }): ReactNode => {
  const navigation = useAppNavigation();
  const { actions } = useStore();
  const units = useDisplayUnits();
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
      <View className="gap-2 px-4">
        <View>
          <HintText>{formatCardTitle(context.profile)}</HintText>
          <ConditionsNote environment={context.environment} />
        </View>
        <SegmentedControl
          label="Step"
          options={STEP_SIZES}
          value={stepSize}
          onChange={setStepSize}
          formatOption={(size) => `${size} ${units.distance.symbol}`}
        />
        <View className="flex-row border-b-2 border-border pb-1 pl-0.5 pr-2">
          {getColumnHeaders(units).map(({ title, unit }) => (
            <AppText
              key={title}
              isCompact
              numberOfLines={2}
              size="small"
              tone="muted"
              className="flex-1 text-right"
            >
              {`${title}\n${unit}`}
            </AppText>
          ))}
        </View>
      </View>
      <ScrollView contentContainerClassName="grow px-4">
        {rows.map((row, index) => (
          <RangeCardRowView
            key={index}
            row={row}
            units={units}
            isNearestTarget={index === nearestRowIndex}
            isStriped={index % 2 === 1}
            onSelect={selectDistance}
          />
        ))}
        {isComplete && rows.length === 0 && (
          <MessagePanel
            illustration={<Icon name="alert" size={72} tone="warning" />}
            title="Out of solver range"
            message="In these conditions the bullet does not reach its zero or the first step. Check the profile."
          />
        )}
      </ScrollView>
    </StackScreenLayout>
  );
};
