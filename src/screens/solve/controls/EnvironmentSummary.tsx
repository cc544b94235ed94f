import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { FittedText } from "../../../components/app-text";
import { formatAir, useStaleConditionsAge } from "../../../components/conditions";
import { Icon } from "../../../components/icon";
import { WarningText } from "../../../components/warning";
import { useDisplayUnits } from "../../../hooks";
import { useStoreValue } from "../../../store";
import { formatWithSymbol } from "../../../units";
import { useSolveLayout } from "../useSolveLayout";

const UNSET_MESSAGE = "Standard air – tap to set";
/** Borders, padding and the chevron. */
const RESERVED_WIDTH = 32;

export const EnvironmentSummary = ({ onPress }: { onPress: () => void }): ReactNode => {
  const environment = useStoreValue(({ state }) => state.environment.get());
  const units = useDisplayUnits();
  const staleAge = useStaleConditionsAge(environment);
  const lineProps = { maxFontSize: 18, maxWidth: useSolveLayout().chartWidth - RESERVED_WIDTH };

  const isUnset = environment.updatedAt === null;
  const airText = formatAir(environment, units);
  const detailText = staleAge
    ? `! Set ${staleAge}`
    : `${formatWithSymbol(environment.humidityPct, units.humidity)} · ${formatWithSymbol(environment.altitudeM, units.altitude)}`;

  return (
    <Pressable
      role="button"
      aria-label={`Environment: ${isUnset ? UNSET_MESSAGE : `${airText}, ${detailText}`}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center border-2 border-border bg-surface pl-2 pr-1 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        {isUnset ? (
          <View className="max-w-[134px]">
            <WarningText isCompact>{UNSET_MESSAGE}</WarningText>
          </View>
        ) : (
          <>
            <FittedText {...lineProps}>{airText}</FittedText>
            <FittedText {...lineProps} tone={staleAge ? "warning" : "muted"}>
              {detailText}
            </FittedText>
          </>
        )}
      </View>
      <Icon name="chevronRight" size={14} />
    </Pressable>
  );
};
