import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Consumes the Android back button while the caller is mounted. The latest caller has priority. */
export const useBackButton = (onPress: () => void): void => {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
