import type { ReactNode } from "react";
import { View } from "react-native";

import { isBelowMinimumEnergy, type Solution } from "../../../ballistics";
import { AppText } from "../../../components/app-text";
import { WarningText } from "../../../components/warning";
import { useDisplayUnits, useStoreValueAfterPaint } from "../../../hooks";
import type { Store } from "../../../store";
import { formatWithSymbol } from "../../../units";
import { getSolution, NO_VALUE } from "../solutionDisplay";

const selectSolution = ({ selectors }: Store): Solution | null =>
  getSolution(selectors.getSolutionResult());

type StatisticProps = { label: string; value: string; className: string; isWarning?: boolean };

const Statistic = ({ label, value, className, isWarning }: StatisticProps): ReactNode => (
  <View accessible role="summary" aria-label={`${label}: ${value}`} className={className}>
    <AppText allowFontScaling={false} size="small" tone={isWarning ? "warning" : "muted"}>
      {label}
    </AppText>
    <AppText allowFontScaling={false} size="small" tone={isWarning ? "warning" : "foreground"}>
      {value}
    </AppText>
  </View>
);

export const FlightStats = ({ minimumEnergyJ }: { minimumEnergyJ: number | null }): ReactNode => {
  const solution = useStoreValueAfterPaint(selectSolution);
  const units = useDisplayUnits();
  const isEnergyLow = solution !== null && isBelowMinimumEnergy(solution, minimumEnergyJ);

  return (
    <View className="h-12 flex-row items-center">
      {solution?.isTransonic ? (
        <View className="flex-1 flex-row">
          <View className="min-h-8 shrink justify-center border-2 border-warning px-1">
            <WarningText isCompact>Transonic – reduced accuracy</WarningText>
          </View>
        </View>
      ) : (
        <>
          <Statistic
            label="FLIGHT"
            value={solution ? `${solution.timeOfFlightS.toFixed(2)} s` : NO_VALUE}
            className="w-[92px] items-start"
          />
          <Statistic
            label="SPEED"
            value={
              solution ? formatWithSymbol(solution.velocityAtTargetMs, units.velocity, 0) : NO_VALUE
            }
            className="flex-1 items-center"
          />
        </>
      )}
      <Statistic
        label={isEnergyLow ? "! LOW ENERGY" : "ENERGY"}
        value={solution ? formatWithSymbol(solution.energyAtTargetJ, units.energy) : NO_VALUE}
        className="w-[92px] items-end"
        isWarning={isEnergyLow}
      />
    </View>
  );
};
