export type { KeyValueStore } from "./keyValueStore";
export { createDefaultRecords, loadRecords, type Records } from "./loadRecords";
export { createRecordStorage, type RecordKind, type RecordStorage } from "./recordStorage";
