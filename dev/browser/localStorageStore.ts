import type { KeyValueStore } from "../../src/services/storage";

const KEY_PREFIX = "turretline:";

const getAllKeys = (): string[] =>
  Object.keys(localStorage)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));

export const localStorageStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  set: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  remove: (key) => localStorage.removeItem(KEY_PREFIX + key),
  getAllKeys,
  clearAll: () => getAllKeys().forEach((key) => localStorage.removeItem(KEY_PREFIX + key)),
};
