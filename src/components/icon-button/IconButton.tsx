import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon, type IconName } from "../icon";

type Props = { icon: IconName; label: string; onPress: () => void; className?: string };

export const IconButton = ({ icon, label, onPress, className = "" }: Props): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={onPress}
    className={`min-h-12 w-12 items-center justify-center active:opacity-60 ${className}`}
  >
    <Icon name={icon} size={20} />
  </Pressable>
);
