import type { ReactNode } from "react";

import { useUnitSystem } from "../../hooks";
import { useStore } from "../../store";
import { UNIT_SYSTEMS } from "../../units";
import { LabeledSegmentedControl } from "../segmented-control";

export const UnitSystemControl = (): ReactNode => {
  const { actions } = useStore();
  return (
    <LabeledSegmentedControl
      label="Unit system"
      options={UNIT_SYSTEMS}
      value={useUnitSystem()}
      onChange={(unitSystem) => actions.updatePreferences({ unitSystem })}
    />
  );
};
