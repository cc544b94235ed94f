import {
  CHECK_PROFILE,
  createProfiles,
  createStorageEntries,
} from "../../../test/fixtures/records";
import storeV1 from "../../../test/fixtures/store-v1.json";
import { createMemoryStore } from "../../../test/stubs";
import { DEFAULT_ENVIRONMENT } from "../../validation";
import { createRecordStorage, loadRecords } from ".";

const loadStore = (keyValueStore) => {
  const recordStorage = createRecordStorage(keyValueStore);
  return { keyValueStore, recordStorage, records: loadRecords(recordStorage) };
};

const loadEntries = (entries) => loadStore(createMemoryStore(entries));

const getBackups = ({ entries }) =>
  Object.fromEntries(
    [...entries]
      .filter(([key]) => key.startsWith("backup/"))
      .map(([key, text]) => [key.replace(/^backup\/\d+\//, ""), text]),
  );

test("a full version 1 store opens whole", () => {
  const storedPairs = Object.entries(storeV1);
  const getCollection = (kind) =>
    storedPairs.filter(([key]) => key.startsWith(`${kind}/`)).map(([, record]) => record);
  const entries = Object.fromEntries(
    storedPairs.map(([key, record]) => [key, JSON.stringify(record)]),
  );

  expect(loadEntries(entries).records).toEqual({
    appState: storeV1.appState,
    environment: storeV1.environment,
    lastReading: storeV1.lastReading,
    profiles: getCollection("profile"),
    dialedPositions: getCollection("dialedPosition"),
    knownDevices: getCollection("knownDevice"),
  });
});

test.each([
  ["truncated JSON", '{"tempC":1'],
  ["an empty string", ""],
  ["null", "null"],
  ["a wrong type", JSON.stringify({ ...DEFAULT_ENVIRONMENT, tempC: "15" })],
  ["a value outside the limits", JSON.stringify({ ...DEFAULT_ENVIRONMENT, pressureHpa: 88 })],
])("%s falls back to the default and is backed up", (_name, rawText) => {
  const { records, keyValueStore } = loadEntries({ environment: rawText });
  expect(records.environment).toEqual(DEFAULT_ENVIRONMENT);
  expect(getBackups(keyValueStore)).toEqual({ environment: rawText });
});

test("one unreadable profile among five does not affect the others", () => {
  const entries = createStorageEntries({ profiles: createProfiles(5) });
  const { records } = loadEntries({ ...entries, "profile/profile-3": '{"id":"prof' });
  expect(records.profiles.map(({ name }) => name)).toEqual([
    "Rifle 1",
    "Rifle 2",
    "Rifle 4",
    "Rifle 5",
  ]);
});

test("a click value outside its unit's limits makes a profile unreadable", () => {
  const profiles = [{ ...CHECK_PROFILE, turretUnit: "MIL", clickValue: 1 }];
  expect(loadEntries(createStorageEntries({ profiles })).records.profiles).toEqual([]);
});

test("an unreadable profile's dialed position is backed up with it", () => {
  const entries = createStorageEntries({ position: { elevClicks: 40 } });
  const { keyValueStore } = loadEntries({ ...entries, "profile/profile-1": "{" });
  expect(getBackups(keyValueStore)).toEqual({
    "profile/profile-1": "{",
    "dialedPosition/profile-1": entries["dialedPosition/profile-1"],
  });
});

test("a reading outside the solver's limits is not corruption", () => {
  const { records } = loadEntries(
    createStorageEntries({ reading: { distanceM: 2.6, angleDeg: 96.3 } }),
  );
  expect(records.lastReading.angleDeg).toBe(96.3);
});

test("an unreadable record is not overwritten before its backup succeeds", () => {
  const keyValueStore = createMemoryStore({ environment: "{" });
  keyValueStore.isFull = true;
  const { recordStorage } = loadStore(keyValueStore);
  expect(keyValueStore.getString("environment")).toBe("{");

  keyValueStore.isFull = false;
  expect(recordStorage.write("environment", DEFAULT_ENVIRONMENT)).toBe(true);
  expect(getBackups(keyValueStore)).toEqual({ environment: "{" });
});

test("a store whose reads throw gives the defaults", () => {
  const throwError = () => {
    throw new Error("Simulated read failure");
  };
  const { records } = loadStore({
    ...createMemoryStore(),
    getString: throwError,
    getAllKeys: throwError,
  });
  expect(records).toMatchObject({ profiles: [], environment: DEFAULT_ENVIRONMENT });
});

test("data from a newer schema version is never changed", () => {
  const entries = { schemaVersion: "2", environment: "new format", "profile/a": "new format" };
  const { recordStorage, keyValueStore } = loadEntries(entries);
  expect(recordStorage.write("environment", DEFAULT_ENVIRONMENT)).toBe(false);
  expect(recordStorage.remove("profile", "a")).toBe(false);
  expect(Object.fromEntries(keyValueStore.entries)).toEqual(entries);
});

test("the first write stores the schema version", () => {
  const { recordStorage, keyValueStore } = loadEntries({});
  recordStorage.write("environment", DEFAULT_ENVIRONMENT);
  expect(keyValueStore.readRecord("schemaVersion")).toBe(1);
});
