import type { ReactNode } from "react";
import { View } from "react-native";

import {
  MAX_VELOCITY_CHANGE_RATIO,
  MAX_VELOCITY_PER_CLICK_MS,
  type TruingRefusal,
  type TruingResult,
} from "../../ballistics";
import { AppText, FittedText } from "../../components/app-text";
import { HintText } from "../../components/hint-text";
import { Section } from "../../components/section";
import { WarningBox } from "../../components/warning";
import { useDisplayUnits } from "../../hooks";
import { type DisplayUnit, formatClicks, formatValue, formatWithSymbol } from "../../units";
import { OUT_OF_SOLVER_RANGE_MESSAGE, UNREACHABLE_MESSAGE } from "../solverMessages";

const describeRefusal = (
  refusal: TruingRefusal,
  unit: DisplayUnit,
): { title: string; message: string } => {
  switch (refusal) {
    case "rangeTooShort":
      return {
        title: "The range is too short",
        message: `Here one click would change the result by more than ${formatWithSymbol(MAX_VELOCITY_PER_CLICK_MS, unit)}. Shoot farther out.`,
      };
    case "transonic":
      return {
        title: "The shot is transonic",
        message: "The bullet has fallen below the speed of sound by then. Shoot closer in.",
      };
    case "changeTooLarge":
      return {
        title: "The change is too large",
        message: `No valid velocity within ${MAX_VELOCITY_CHANGE_RATIO * 100} % explains that, so something else is wrong. Check the range, click value, BC, drag model and zero.`,
      };
    case "unreachable":
      return { title: OUT_OF_SOLVER_RANGE_MESSAGE, message: UNREACHABLE_MESSAGE };
  }
};

type TileProps = { label: string; velocity: number; isHighlighted?: boolean };

const VelocityTile = ({ label, velocity, isHighlighted }: TileProps): ReactNode => {
  const { velocity: unit } = useDisplayUnits();
  const tone = isHighlighted ? "onBlock" : "foreground";
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${formatWithSymbol(velocity, unit, 0)}`}
      className={`flex-1 items-center gap-1 border-2 py-2 ${isHighlighted ? "border-foreground bg-block" : "border-border bg-surface"}`}
    >
      <AppText tone={tone} className="uppercase">
        {label}
      </AppText>
      <FittedText family="numeric" tone={tone} maxFontSize={52} maxWidth={130}>
        {formatValue(velocity, unit, 0)}
      </FittedText>
      <AppText tone={tone}>{unit.symbol}</AppText>
    </View>
  );
};

type Props = { result: TruingResult; currentVelocity: number };

export const TruingOutcome = ({ result, currentVelocity }: Props): ReactNode => {
  const units = useDisplayUnits();
  if (result.kind !== "trued")
    return <WarningBox {...describeRefusal(result.kind, units.velocity)} />;
  return (
    <Section title="Muzzle velocity">
      <View className="flex-row gap-3">
        <VelocityTile label="Old" velocity={currentVelocity} />
        <VelocityTile label="New" velocity={result.muzzleVelocity} isHighlighted />
      </View>
      <HintText>
        {`The old velocity gives ${formatClicks("elevation", result.predictedClicks)} at this range. Nothing changes until you save.`}
      </HintText>
    </Section>
  );
};
