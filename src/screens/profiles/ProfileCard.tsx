import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../../components/app-text";
import { HintText } from "../../components/hint-text";
import { Icon } from "../../components/icon";
import { IconButton } from "../../components/icon-button";
import { Tag } from "../../components/tag";
import { useDisplayUnits } from "../../hooks";
import { formatWithSymbol } from "../../units";
import type { Profile } from "../../validation";

const NO_BREAK_SPACE = "\u00A0";

type Props = {
  profile: Profile;
  isActive: boolean;
  onActivate: () => void;
  onOpenMenu: () => void;
};

export const ProfileCard = ({ profile, isActive, onActivate, onOpenMenu }: Props): ReactNode => {
  const units = useDisplayUnits();
  const summary = [profile.caliberLabel, profile.turretUnit].filter(Boolean).join(" · ");
  const details = [
    formatWithSymbol(profile.bulletWeight, units.weight),
    formatWithSymbol(profile.muzzleVelocity, units.velocity, 0),
    `zero ${formatWithSymbol(profile.zeroRange, units.distance, 0)}`,
  ]
    .map((detail) => detail.replace(/ /g, NO_BREAK_SPACE))
    .join(" · ");

  return (
    <View
      className={`flex-row border-2 bg-surface ${isActive ? "border-foreground" : "border-border"}`}
    >
      <Pressable
        role="radio"
        aria-label={profile.name}
        aria-checked={isActive}
        accessibilityHint={`${summary}. ${details}`}
        onPress={onActivate}
        onLongPress={onOpenMenu}
        className="flex-1 flex-row items-center gap-1 py-3 pl-1 active:opacity-60"
      >
        <Icon name="bullet" size={40} tone={isActive ? "foreground" : "muted"} />
        <View className="flex-1">
          <AppText size="large">{profile.name}</AppText>
          <View className="min-h-6 flex-row items-center gap-2">
            <AppText size="small" className="shrink">
              {summary}
            </AppText>
            {isActive && <Tag label="ACTIVE" />}
          </View>
          <HintText>{details}</HintText>
        </View>
      </Pressable>
      <IconButton icon="more" label={`Menu for ${profile.name}`} onPress={onOpenMenu} />
    </View>
  );
};
