import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { type ReactNode, useEffect, useMemo } from "react";
import { View } from "react-native";

import { usePalette } from "../hooks";
import { PALETTES } from "../theme";

/** Passes the palette to class names, the status bar and the native root view. */
export const ThemeRoot = ({ children }: { children: ReactNode }): ReactNode => {
  const palette = usePalette();
  const isLight = palette === PALETTES.daylight;
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]),
        ),
      ),
    [palette],
  );

  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);

  return (
    <View className="flex-1 bg-background" style={colorVariables}>
      <StatusBar style={isLight ? "dark" : "light"} />
      {children}
    </View>
  );
};
