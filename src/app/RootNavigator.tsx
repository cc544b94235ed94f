import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useMemo } from "react";

import { usePalette } from "../hooks";
import { DevicesScreen } from "../screens/devices";
import { LinkLogScreen } from "../screens/link-log";
import { ProfileEditScreen } from "../screens/profile-edit";
import { ProfilesScreen } from "../screens/profiles";
import { RangeCardScreen } from "../screens/range-card";
import type { StackRoutes, TabRoutes } from "../screens/routes";
import { SettingsScreen } from "../screens/settings";
import { SolveScreen } from "../screens/solve";
import { TruingScreen } from "../screens/truing";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const SCREEN_OPTIONS = { headerShown: false };

const TabNavigator = (): ReactNode => (
  <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
    <Tabs.Screen name="Solve" component={SolveScreen} />
    <Tabs.Screen name="Profiles" component={ProfilesScreen} />
    <Tabs.Screen name="Devices" component={DevicesScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export const RootNavigator = (): ReactNode => {
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background, card: background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
          <Stack.Screen name="Truing" component={TruingScreen} />
          <Stack.Screen name="RangeCard" component={RangeCardScreen} />
          <Stack.Screen name="LinkLog" component={LinkLogScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
};
