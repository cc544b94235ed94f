import type { ReactNode } from "react";
import { View } from "react-native";

import { useStoreValue } from "../../../store";
import type { Profile } from "../../../validation";
import { getClicks } from "../solutionDisplay";
import { useSolveLayout } from "../useSolveLayout";
import { ClickReadout } from "./ClickReadout";
import { NoSolutionMessage } from "./NoSolutionMessage";

export const SolutionPanel = ({ profile }: { profile: Profile }): ReactNode => {
  const result = useStoreValue(({ selectors }) => selectors.getSolutionResult());
  const mode = useStoreValue(({ state }) => state.liveAdjustMode.get());
  const { elevationWidth, windageWidth, readoutHeight } = useSolveLayout();

  if (result?.kind !== "solved") {
    return <NoSolutionMessage refusal={result?.kind ?? null} height={readoutHeight} />;
  }

  const { solution } = result;
  const { elevClicks, windClicks } = getClicks(solution, mode);
  const sharedProps = { mode, profile, height: readoutHeight };
  return (
    <View className="flex-row gap-2">
      <ClickReadout
        {...sharedProps}
        axis="elevation"
        clicks={elevClicks}
        absoluteClicks={solution.elevAbsClicks}
        width={elevationWidth}
      />
      <ClickReadout
        {...sharedProps}
        axis="windage"
        clicks={windClicks}
        absoluteClicks={solution.windAbsClicks}
        includesSpinDrift={solution.includesSpinDrift}
        width={windageWidth}
      />
    </View>
  );
};
