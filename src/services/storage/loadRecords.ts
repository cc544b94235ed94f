import {
  type AppState,
  DEFAULT_APP_STATE,
  DEFAULT_ENVIRONMENT,
  type DialedPosition,
  type Environment,
  type KnownDevice,
  type Profile,
  type RangeReading,
} from "../../validation";
import type { RecordKind, RecordStorage, StoredRecord } from "./recordStorage";

export type Records = {
  appState: AppState;
  environment: Environment;
  lastReading: RangeReading | null;
  /** In order of creation. */
  profiles: Profile[];
  dialedPositions: DialedPosition[];
  knownDevices: KnownDevice[];
};

export const createDefaultRecords = (): Records => ({
  appState: DEFAULT_APP_STATE,
  environment: DEFAULT_ENVIRONMENT,
  lastReading: null,
  profiles: [],
  dialedPositions: [],
  knownDevices: [],
});

export const loadRecords = (recordStorage: RecordStorage): Records => {
  const defaults = createDefaultRecords();
  // A newer version's records would fail validation and be moved, so they are not read.
  if (recordStorage.hasNewerSchema()) return defaults;

  const readCollection = <Kind extends RecordKind>(kind: Kind): StoredRecord<Kind>[] =>
    recordStorage
      .listIds(kind)
      .map((id) => recordStorage.read(kind, id))
      .filter((record) => record !== null);

  const profiles = readCollection("profile").sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const hasProfile = (profileId: string | null): boolean =>
    profiles.some(({ id }) => id === profileId);

  const dialedPositions: DialedPosition[] = [];
  for (const position of readCollection("dialedPosition")) {
    if (hasProfile(position.profileId)) dialedPositions.push(position);
    else recordStorage.moveToBackup("dialedPosition", position.profileId);
  }

  const appState = recordStorage.read("appState") ?? defaults.appState;
  return {
    // Another rifle is never substituted for an unreadable active profile.
    appState: hasProfile(appState.activeProfileId)
      ? appState
      : { ...appState, activeProfileId: null },
    environment: recordStorage.read("environment") ?? defaults.environment,
    lastReading: recordStorage.read("lastReading"),
    profiles,
    dialedPositions,
    knownDevices: readCollection("knownDevice"),
  };
};
