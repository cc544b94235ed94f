import type { ReactNode } from "react";

import { computeStabilityFactor } from "../../ballistics";
import { HintText } from "../../components/hint-text";
import { WarningText } from "../../components/warning";
import { useStoreValue } from "../../store";
import type { ProfileFields } from "../../validation";
import { useFieldValue } from "./useFieldValue";

const MIN_STABLE_FACTOR = 1;
const MIN_RECOMMENDED_FACTOR = 1.4;

export const StabilityNote = ({ fields }: { fields: ProfileFields }): ReactNode => {
  const environment = useStoreValue(({ state }) => state.environment.get());
  const twist = useFieldValue(fields, "twist");
  const bulletDiameterMm = useFieldValue(fields, "bulletDiameterMm");
  const bulletLengthMm = useFieldValue(fields, "bulletLengthMm");
  const bulletWeight = useFieldValue(fields, "bulletWeight");
  const muzzleVelocity = useFieldValue(fields, "muzzleVelocity");

  const stabilityFactor =
    bulletWeight === null || muzzleVelocity === null
      ? null
      : computeStabilityFactor(
          { twist, bulletDiameterMm, bulletLengthMm, bulletWeight, muzzleVelocity },
          environment,
        );

  if (stabilityFactor === null) {
    const missingNames = Object.entries({
      twist,
      "bullet diameter": bulletDiameterMm,
      "bullet length": bulletLengthMm,
      "bullet weight": bulletWeight,
      "muzzle velocity": muzzleVelocity,
    }).flatMap(([name, value]) => (value === null ? [name] : []));
    return <HintText>{`Spin drift is off. It needs: ${missingNames.join(", ")}.`}</HintText>;
  }

  const factorText = `Stability factor ${stabilityFactor.toFixed(2)}`;
  if (stabilityFactor >= MIN_RECOMMENDED_FACTOR) {
    return <HintText>{`${factorText}: stable. Windage includes spin drift.`}</HintText>;
  }
  const verdict = stabilityFactor < MIN_STABLE_FACTOR ? "unstable" : "marginal";
  return <WarningText>{`${factorText}: ${verdict}. Windage includes spin drift.`}</WarningText>;
};
