import type { ComponentType, PropsWithChildren } from "react";
import { View } from "react-native";

import { DevPanel } from "./DevPanel";
import type { CommandGroups } from "./panelCommands";

export const createPanelWrapper = (
  commandGroups: CommandGroups,
): ComponentType<PropsWithChildren> =>
  function PanelWrapper({ children }) {
    return (
      <View style={{ flex: 1 }}>
        {children}
        <DevPanel commandGroups={commandGroups} />
      </View>
    );
  };
