import type { ReactNode } from "react";

import { useDisplayUnits } from "../../hooks";
import type { Environment } from "../../validation";
import { HintText } from "../hint-text";
import { WarningText } from "../warning";
import { formatConditions } from "./formatConditions";
import { useStaleConditionsAge } from "./useStaleConditionsAge";

/** The conditions that a calculation uses, with a warning if they are unset or stale. */
export const ConditionsNote = ({ environment }: { environment: Environment }): ReactNode => {
  const units = useDisplayUnits();
  const staleAge = useStaleConditionsAge(environment);
  return (
    <>
      <HintText>{formatConditions(environment, units)}</HintText>
      {environment.updatedAt === null && (
        <WarningText>Standard air. Set the conditions on Solve.</WarningText>
      )}
      {staleAge !== null && <WarningText>{`Conditions set ${staleAge}.`}</WarningText>}
    </>
  );
};
