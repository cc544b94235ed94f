import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../../components/app-text";
import { ConditionsNote } from "../../components/conditions";
import { HintText } from "../../components/hint-text";
import { SegmentedControl } from "../../components/segmented-control";
import { useDisplayUnits } from "../../hooks";
import type { SolverContext } from "../../store";
import { COLUMN_GLYPH_COUNTS, useCardGrid } from "./cardGrid";
import { STEP_SIZES, type StepSize } from "./rangeCardRows";
import { formatCardTitle, getColumnHeaders } from "./rangeCardText";

type Props = {
  context: SolverContext;
  stepSize: StepSize;
  onStepSizeChange: (stepSize: StepSize) => void;
};

export const RangeCardHeader = memo(function RangeCardHeader(props: Props): ReactNode {
  const { context, stepSize, onStepSizeChange } = props;
  const units = useDisplayUnits();
  const { glyphWidth } = useCardGrid();
  return (
    <View className="gap-2 px-4">
      <View>
        <HintText>{formatCardTitle(context.profile)}</HintText>
        <ConditionsNote environment={context.environment} />
      </View>
      <SegmentedControl
        label="Step"
        options={STEP_SIZES}
        value={stepSize}
        onChange={onStepSizeChange}
        formatOption={(size) => `${size} ${units.distance.symbol}`}
      />
      <View className="flex-row border-b-2 border-border pb-1 pl-0.5">
        {getColumnHeaders(units).map(({ title, unit }, column) => (
          <AppText
            key={title}
            allowFontScaling={false}
            size="small"
            tone="muted"
            className="text-right"
            style={{ width: (COLUMN_GLYPH_COUNTS[column] ?? 0) * glyphWidth }}
          >
            {`${title}\n${unit}`}
          </AppText>
        ))}
      </View>
    </View>
  );
});
