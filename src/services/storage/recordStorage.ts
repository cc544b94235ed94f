import { z } from "zod";

import {
  appStateSchema,
  dialedPositionSchema,
  environmentSchema,
  knownDeviceSchema,
  profileSchema,
  rangeReadingSchema,
} from "../../validation";
import type { KeyValueStore } from "./keyValueStore";

const SCHEMA_VERSION = 1;

const SCHEMAS = {
  schemaVersion: z.int().positive(),
  appState: appStateSchema,
  environment: environmentSchema,
  lastReading: rangeReadingSchema,
  profile: profileSchema,
  dialedPosition: dialedPositionSchema,
  knownDevice: knownDeviceSchema,
};

export type RecordKind = keyof typeof SCHEMAS;
export type StoredRecord<Kind extends RecordKind> = z.infer<(typeof SCHEMAS)[Kind]>;

/** A record of a collection has an `id` and is stored under the key `<kind>/<id>`. */
export type RecordStorage = {
  listIds(kind: RecordKind): string[];
  /** Returns null if the record is absent or unreadable. An unreadable one is moved to a backup. */
  read<Kind extends RecordKind>(kind: Kind, id?: string): StoredRecord<Kind> | null;
  /** Returns false if the write fails. */
  write<Kind extends RecordKind>(kind: Kind, record: StoredRecord<Kind>, id?: string): boolean;
  remove(kind: RecordKind, id: string): boolean;
  moveToBackup(kind: RecordKind, id?: string): void;
  clear(): boolean;
  /** While true, every write is refused. */
  hasNewerSchema(): boolean;
  getUnreadableKinds(): RecordKind[];
};

const getKey = (kind: RecordKind, id?: string): string =>
  id === undefined ? kind : `${kind}/${id}`;

const tryOperation = (operation: () => void): boolean => {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
};

export const createRecordStorage = (keyValueStore: KeyValueStore): RecordStorage => {
  const unreadableKinds = new Set<RecordKind>();
  /** Keys of unreadable records whose backup failed. They are not overwritten until it succeeds. */
  const keysAwaitingBackup = new Set<string>();

  const completeBackup = (key: string): void => {
    if (!keysAwaitingBackup.has(key)) return;
    const rawText = keyValueStore.getString(key);
    if (rawText !== undefined) keyValueStore.set(`backup/${Date.now()}/${key}`, rawText);
    keyValueStore.remove(key);
    keysAwaitingBackup.delete(key);
  };

  const moveToBackup: RecordStorage["moveToBackup"] = (kind, id) => {
    keysAwaitingBackup.add(getKey(kind, id));
    tryOperation(() => completeBackup(getKey(kind, id)));
  };

  const readRecord = <Kind extends RecordKind>(
    kind: Kind,
    id?: string,
  ): StoredRecord<Kind> | null => {
    try {
      const rawText = keyValueStore.getString(getKey(kind, id));
      if (rawText === undefined) return null;
      // TypeScript does not narrow SCHEMAS[kind] to the schema of Kind.
      return SCHEMAS[kind].parse(JSON.parse(rawText)) as StoredRecord<Kind>;
    } catch {
      unreadableKinds.add(kind);
      moveToBackup(kind, id);
      return null;
    }
  };

  let storedVersion = readRecord("schemaVersion");
  const hasNewerSchema = (): boolean => storedVersion !== null && storedVersion > SCHEMA_VERSION;

  const writeText = (key: string, text: string): void => {
    completeBackup(key);
    keyValueStore.set(key, text);
  };

  return {
    listIds: (kind) => {
      const prefix = getKey(kind, "");
      let keys: string[] = [];
      if (!tryOperation(() => (keys = keyValueStore.getAllKeys()))) unreadableKinds.add(kind);
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    read: readRecord,
    write: (kind, record, id) =>
      !hasNewerSchema() &&
      tryOperation(() => {
        if (storedVersion === null) writeText("schemaVersion", JSON.stringify(SCHEMA_VERSION));
        storedVersion = SCHEMA_VERSION;
        writeText(getKey(kind, id), JSON.stringify(record));
      }),
    remove: (kind, id) =>
      !hasNewerSchema() && tryOperation(() => keyValueStore.remove(getKey(kind, id))),
    moveToBackup,
    clear: () =>
      tryOperation(() => {
        keyValueStore.clearAll();
        keysAwaitingBackup.clear();
        storedVersion = null;
      }),
    hasNewerSchema,
    getUnreadableKinds: () => [...unreadableKinds],
  };
};
