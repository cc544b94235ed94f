import { AppState as AppLifecycle } from "react-native";

import type { AppServices } from "../services";
import { createRecordStorage, loadRecords } from "../services/storage";
import { createDeviceActions, type DeviceActions } from "./deviceActions";
import { createDialActions, type DialActions } from "./dialActions";
import { createEnvironmentActions, type EnvironmentActions } from "./environmentActions";
import { createKeypadActions, type KeypadActions } from "./keypadActions";
import { createProfileActions, type ProfileActions } from "./profileActions";
import { createReadingActions, type ReadingActions } from "./readingActions";
import { createSelectors, type Selectors } from "./selectors";
import { createSettingsActions, type SettingsActions } from "./settingsActions";
import { createState, type State } from "./state";

type Actions = DeviceActions &
  DialActions &
  EnvironmentActions &
  KeypadActions &
  ProfileActions &
  ReadingActions &
  SettingsActions;

export type Store = {
  services: AppServices;
  state: State;
  selectors: Selectors;
  actions: Actions;
  /** Subscribes to the link and the app lifecycle. Returns the function that unsubscribes. */
  start(): () => void;
};

const subscribeToEvents = ({ services: { rangeLink }, state, actions }: Store): (() => void) => {
  const lifecycleSubscription = AppLifecycle.addEventListener("change", (status) =>
    status === "active" ? actions.attemptAutoConnect() : actions.flushReading(),
  );
  const unsubscribers = [
    rangeLink.onScan((scan) => state.scan.set(scan)),
    rangeLink.onNoTarget(() => state.hasNoTarget.set(true)),
    rangeLink.onReading((reading) => {
      state.lastDeviceReading.set(reading);
      actions.setReading(reading);
    }),
    rangeLink.onState((link) => {
      actions.applyLinkState(link);
      if (!link.isScanMode || link.status !== "connected") actions.flushReading();
    }),
  ];
  actions.attemptAutoConnect();

  return () => {
    rangeLink.stopScan();
    rangeLink.disconnect();
    lifecycleSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
};

export const createStore = (services: AppServices): Store => {
  const recordStorage = createRecordStorage(services.keyValueStore);
  const state = createState(loadRecords(recordStorage));
  state.hasNewerSchema.set(recordStorage.hasNewerSchema());
  state.unreadableKinds.set(recordStorage.getUnreadableKinds());

  const selectors = createSelectors(state);
  const context = { state, selectors, recordStorage, rangeLink: services.rangeLink };
  const dialActions = createDialActions(context);
  const readingActions = createReadingActions(context);

  const store: Store = {
    services,
    state,
    selectors,
    actions: {
      ...dialActions,
      ...readingActions,
      ...createDeviceActions(context),
      ...createEnvironmentActions(context),
      ...createKeypadActions(context, readingActions),
      ...createProfileActions(context, dialActions),
      ...createSettingsActions(context),
    },
    start: () => subscribeToEvents(store),
  };
  return store;
};
