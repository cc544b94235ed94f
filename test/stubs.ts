export const createMemoryStore = (initialEntries = {}) => {
  const entries = new Map(Object.entries(initialEntries));
  const store = {
    entries,
    isFull: false,
    getString: (key) => entries.get(key),
    set: jest.fn((key, value) => {
      if (store.isFull) throw new Error("Simulated write failure");
      entries.set(key, value);
    }),
    remove: (key) => entries.delete(key),
    getAllKeys: () => [...entries.keys()],
    clearAll: () => entries.clear(),
    readRecord: (key) => (entries.has(key) ? JSON.parse(entries.get(key)) : undefined),
    readCollection: (kind) =>
      store
        .getAllKeys()
        .filter((key) => key.startsWith(`${kind}/`))
        .map(store.readRecord),
  };
  return store;
};

export const WEATHER_RECORD = {
  tempC: -3,
  pressureHpa: 880,
  humidityPct: 70,
  altitudeM: 1200,
  windSpeedMs: 6,
  windDirClock: 9,
  fetchedAt: "2027-01-10T06:00:00.000Z",
};

export const createWeatherStub = ({ record = WEATHER_RECORD, delayMs = 0, failure } = {}) => ({
  getCurrent: jest.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failure) throw new Error(failure);
    return record;
  }),
});

export const createLocationStub = ({ isGranted = true } = {}) => ({
  requestPermission: async () => isGranted,
  getPosition: async () => ({ latitude: 47, longitude: 11 }),
});

export const createBarometerStub = (options = {}) => {
  const { isAvailable = true, isGranted = true, samplesHpa = [850.5], delayMs = 0 } = options;
  const unsubscribe = jest.fn();
  return {
    unsubscribe,
    isAvailable: async () => isAvailable,
    requestPermission: async () => isGranted,
    subscribe: (listener) => {
      setTimeout(() => samplesHpa.forEach((sample) => listener(sample)), delayMs);
      return unsubscribe;
    },
  };
};
