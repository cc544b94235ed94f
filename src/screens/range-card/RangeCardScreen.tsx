import type { ReactNode } from "react";

import { useStoreValue } from "../../store";
import { RangeCardView } from "./RangeCardView";

export const RangeCardScreen = (): ReactNode => {
  const context = useStoreValue(({ selectors }) => selectors.getSolverContext());
  return context && <RangeCardView context={context} />;
};
