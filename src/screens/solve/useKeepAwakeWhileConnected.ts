import { useFocusEffect } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useCallback } from "react";

import { ignoreRejection } from "../../services/ignoreRejection";
import { useStoreValue } from "../../store";

/** Keep-awake rejects on Android while no activity is in front. The screen then sleeps as usual. */
export const useKeepAwakeWhileConnected = (): void => {
  const isConnected = useStoreValue(({ state }) => state.link.get().status === "connected");
  useFocusEffect(
    useCallback(() => {
      if (!isConnected) return;
      activateKeepAwakeAsync().catch(ignoreRejection);
      return () => void deactivateKeepAwake().catch(ignoreRejection);
    }, [isConnected]),
  );
};
