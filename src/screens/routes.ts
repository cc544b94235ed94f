import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabRoutes = {
  Solve: undefined;
  Profiles: undefined;
  Devices: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** Without `profileId`, creates a profile. */
  ProfileEdit: { profileId?: string };
  Truing: { profileId: string };
  RangeCard: undefined;
  LinkLog: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** In a tab, the actions that the tab navigator cannot handle bubble up to the stack. */
export const useAppNavigation = (): NativeStackNavigationProp<StackRoutes & TabRoutes> =>
  useNavigation<NativeStackNavigationProp<StackRoutes & TabRoutes>>();
