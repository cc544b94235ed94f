import type { ReactNode } from "react";

import { useStoreValue } from "../../store";
import type { RouteProps } from "../routes";
import { TruingForm } from "./TruingForm";

export const TruingScreen = ({ route }: RouteProps<"Truing">): ReactNode => {
  const profile = useStoreValue(({ selectors }) => selectors.getProfile(route.params.profileId));
  return profile && <TruingForm profile={profile} />;
};
