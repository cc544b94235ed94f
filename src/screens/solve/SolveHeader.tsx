import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../../components/app-text";
import { Icon } from "../../components/icon";
import { Tag, type TagVariant } from "../../components/tag";
import { getModelName, type LinkState } from "../../services/range-link";
import { useStoreValue } from "../../store";
import { useAppNavigation } from "../routes";

/** A longer profile name takes the space of the device name. */
const MAX_NAME_LENGTH_WITH_DEVICE = 12;

const getLinkTag = (link: LinkState): { label: string; variant: TagVariant } => {
  switch (link.status) {
    case "connected":
      return { label: "CONNECTED", variant: "filled" };
    case "connecting":
      return { label: "CONNECTING", variant: "outlined" };
    case "lost":
      return { label: link.isRetrying ? "! RETRYING" : "! LOST", variant: "warning" };
    case "disconnected":
      return link.failure
        ? { label: "! NO LINK", variant: "warning" }
        : { label: "NO DEVICE", variant: "outlined" };
  }
};

export const SolveHeader = ({ profileName }: { profileName: string }): ReactNode => {
  const navigation = useAppNavigation();
  const link = useStoreValue(({ state }) => state.link.get());
  const tag = getLinkTag(link);
  const isNameShort = profileName.length <= MAX_NAME_LENGTH_WITH_DEVICE;

  return (
    <View className="h-12 flex-row justify-between gap-2">
      <Pressable
        role="button"
        aria-label={`Profile: ${profileName}`}
        onPress={() => navigation.navigate("Profiles")}
        className="min-w-12 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <AppText
          isCompact
          numberOfLines={isNameShort ? 1 : 2}
          size={isNameShort ? "large" : "small"}
          className="shrink"
        >
          {profileName}
        </AppText>
        <Icon name="chevronRight" size={14} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Rangefinder: ${tag.label.replace("! ", "").toLowerCase()}`}
        onPress={() => navigation.navigate("Devices")}
        className="flex-row items-center gap-2 active:opacity-60"
      >
        {link.device && isNameShort && (
          <AppText isCompact size="small">
            {getModelName(link.device)}
          </AppText>
        )}
        <Tag {...tag} />
      </Pressable>
    </View>
  );
};
