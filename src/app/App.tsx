import { Oxanium_600SemiBold } from "@expo-google-fonts/oxanium/600SemiBold";
import { VT323_400Regular } from "@expo-google-fonts/vt323/400Regular";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DialogProvider } from "../components/dialog";
import type { AppServices } from "../services";
import { StoreProvider } from "../store";
import { FONT_FAMILIES } from "../theme";
import { CrashScreen } from "./CrashScreen";
import { RootNavigator } from "./RootNavigator";
import { StorageGuard } from "./StorageGuard";
import { ThemeRoot } from "./ThemeRoot";

const FONT_SOURCES = {
  [FONT_FAMILIES.text]: VT323_400Regular,
  [FONT_FAMILIES.numeric]: Oxanium_600SemiBold,
};

export const App = ({ services }: { services: AppServices }): ReactNode => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <StoreProvider services={services}>
        <ThemeRoot>
          <SafeAreaProvider>
            {isReady && (
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <DialogProvider>
                  <StorageGuard>
                    <RootNavigator />
                  </StorageGuard>
                </DialogProvider>
              </ErrorBoundary>
            )}
          </SafeAreaProvider>
        </ThemeRoot>
      </StoreProvider>
    </GestureHandlerRootView>
  );
};
