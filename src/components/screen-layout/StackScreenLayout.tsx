import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PinnedFooter } from "./PinnedFooter";
import { ScreenLayout } from "./ScreenLayout";

type Props = { title: string; footer: ReactNode; children: ReactNode };

/** A screen above the tabs, with a back button and a footer that stays above the keyboard. */
export const StackScreenLayout = ({ title, footer, children }: Props): ReactNode => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window, so both platforms use padding. The offset
    // lets the keyboard cover the footer's safe-area padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      className="flex-1 bg-background"
    >
      <ScreenLayout title={title} onBack={() => navigation.goBack()}>
        {children}
        <PinnedFooter>{footer}</PinnedFooter>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
};
