import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "../components/icon";
import { Tag } from "../components/tag";
import type { TabRoutes } from "../screens/routes";
import { useStoreValue } from "../store";

type Tab = { name: keyof TabRoutes; icon: IconName };

const TABS: Tab[] = [
  { name: "Solve", icon: "reticle" },
  { name: "Profiles", icon: "bullet" },
  { name: "Devices", icon: "bluetooth" },
  { name: "Settings", icon: "sliders" },
];

type TabButtonProps = Tab & Pick<BottomTabBarProps, "navigation"> & { isSelected: boolean };

const TabButton = memo(function TabButton({
  name,
  icon,
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon name={icon} tone={isSelected ? "foreground" : "muted"} />
      <Tag label={name.toUpperCase()} variant={isSelected ? "filled" : "plain"} />
    </Pressable>
  );
});

export const TabBar = ({ state: tabState, navigation, insets }: BottomTabBarProps): ReactNode => {
  const isKeypadOpen = useStoreValue(({ selectors }) => selectors.isKeypadOpen());
  if (isKeypadOpen) return null;

  return (
    <View
      role="tablist"
      className="flex-row border-t-2 border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          isSelected={tabState.routes[tabState.index]?.name === tab.name}
          navigation={navigation}
        />
      ))}
    </View>
  );
};
