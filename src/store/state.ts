import { observable, type ObservablePrimitive } from "@legendapp/state";

import {
  INITIAL_LINK_STATE,
  INITIAL_SCAN_STATE,
  type LinkState,
  type ScanState,
} from "../services/range-link";
import type { RecordKind, Records } from "../services/storage";
import type { AdjustMode, RangeReading } from "../validation";
import type { KeypadEntry } from "./keypadEntry";

type StateValues = Records & {
  /** The mode on Solve. `appState.adjustMode` is its default. */
  liveAdjustMode: AdjustMode;
  /** `lastReading` was loaded from storage and not received in this run. */
  isReadingRestored: boolean;
  /** The device's latest measurement failed, which hides `lastReading`. */
  hasNoTarget: boolean;
  /** Null while the keypad is closed. */
  keypadEntry: KeypadEntry | null;
  lastDeviceReading: RangeReading | null;
  link: LinkState;
  scan: ScanState;
  /** A change is in effect but is not stored. */
  hasWriteFailure: boolean;
  hasNewerSchema: boolean;
  /** The kinds of record that could not be read at launch, until the user is told. */
  unreadableKinds: RecordKind[];
};

/** Values are replaced and never mutated, so that memoization can compare them by identity. */
export type State = {
  [Key in keyof StateValues]: Pick<ObservablePrimitive<StateValues[Key]>, "get" | "onChange"> & {
    set(value: StateValues[Key]): void;
  };
};

const createStateValues = (records: Records): StateValues => ({
  ...records,
  liveAdjustMode: records.appState.adjustMode,
  isReadingRestored: records.lastReading !== null,
  hasNoTarget: false,
  keypadEntry: null,
  lastDeviceReading: null,
  link: INITIAL_LINK_STATE,
  scan: INITIAL_SCAN_STATE,
  hasWriteFailure: false,
  hasNewerSchema: false,
  unreadableKinds: [],
});

export const createState = (records: Records): State => observable(createStateValues(records));

export const resetState = (state: State, records: Records): void => {
  const values = createStateValues(records);
  const resetValue = <Key extends keyof StateValues>(key: Key): void => state[key].set(values[key]);
  (Object.keys(values) as (keyof StateValues)[]).forEach(resetValue);
};
