import type { ReactNode } from "react";

import { useStoreValue } from "../../store";
import { NoProfileView } from "./NoProfileView";
import { SolveView } from "./SolveView";

export const SolveScreen = (): ReactNode => {
  const profile = useStoreValue(({ selectors }) => selectors.getActiveProfile());
  return profile ? <SolveView profile={profile} /> : <NoProfileView />;
};
