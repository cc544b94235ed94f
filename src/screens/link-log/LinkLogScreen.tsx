import { memo, type ReactNode, useEffect, useState } from "react";
import { FlatList, View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { AppText } from "../../components/app-text";
import { HintText } from "../../components/hint-text";
import { Icon } from "../../components/icon";
import { MessagePanel } from "../../components/message-panel";
import { StackScreenLayout } from "../../components/screen-layout";
import { useShareText } from "../../hooks";
import { type LinkLogEntry, MAX_LOG_ENTRY_COUNT } from "../../services/range-link";
import { useStore } from "../../store";
import { formatEntryHeader, formatLinkLog } from "./linkLogText";

/** The log is polled, because a scan appends tens of entries per second. */
const REFRESH_INTERVAL_MS = 1000;

const LogRow = memo(function LogRow({ entry }: { entry: LinkLogEntry }): ReactNode {
  return (
    <View accessible className="border-t border-border py-1">
      <AppText size="small" tone={entry.kind === "malformed" ? "warning" : "muted"}>
        {formatEntryHeader(entry)}
      </AppText>
      <AppText size="small">{entry.text}</AppText>
    </View>
  );
});

export const LinkLogScreen = (): ReactNode => {
  const { rangeLink } = useStore().services;
  const shareText = useShareText();
  const [entries, setEntries] = useState(() => rangeLink.getLogEntries());
  useEffect(() => {
    const timer = setInterval(() => setEntries(rangeLink.getLogEntries()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [rangeLink]);

  const footer = (
    <ActionButton
      label="Share log"
      variant="primary"
      isDisabled={entries.length === 0}
      onPress={() => shareText(formatLinkLog(rangeLink.getLogEntries()))}
    />
  );

  return (
    <StackScreenLayout title="Link log" footer={footer}>
      <View className="px-4 pb-2">
        <HintText>
          {`The last ${MAX_LOG_ENTRY_COUNT} events, newest first, in UTC. It holds no location and no device address.`}
        </HintText>
      </View>
      <FlatList
        data={[...entries].reverse()}
        keyExtractor={({ sequenceNumber }) => String(sequenceNumber)}
        renderItem={({ item }) => <LogRow entry={item} />}
        initialNumToRender={16}
        contentContainerClassName="grow px-4"
        ListEmptyComponent={
          <MessagePanel
            illustration={<Icon name="list" size={72} />}
            title="Nothing logged yet"
            message="Connect a device and range something. If its readings are wrong or missing, share this log with us."
          />
        }
      />
    </StackScreenLayout>
  );
};
