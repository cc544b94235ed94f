import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Icon } from "../components/icon";
import { MessagePanel } from "../components/message-panel";
import { PinnedFooter, ScreenLayout } from "../components/screen-layout";

type Props = { title: string; message: string; action: ReactNode };

/** Replaces the whole app when it cannot continue. */
export const BlockingScreen = ({ title, message, action }: Props): ReactNode => (
  <ScreenLayout title="Turretline">
    <ScrollView contentContainerClassName="grow px-4">
      <MessagePanel
        illustration={<Icon name="alert" size={112} tone="warning" />}
        title={title}
        message={message}
      />
    </ScrollView>
    <PinnedFooter>{action}</PinnedFooter>
  </ScreenLayout>
);
