import { CHECK_PROFILE } from "../../test/fixtures/records";
import * as zero from "../ballistics/zero";
import { createDefaultRecords } from "../services/storage";
import { createSelectors } from "./selectors";
import { createState } from "./state";

const createSolvedState = () => {
  const records = createDefaultRecords();
  const state = createState({
    ...records,
    appState: { ...records.appState, activeProfileId: CHECK_PROFILE.id },
    profiles: [CHECK_PROFILE],
    lastReading: { distanceM: 500, angleDeg: 0 },
  });
  const selectors = createSelectors(state);
  selectors.getSolutionResult();
  return { state, selectors, computeZeroAngle: jest.spyOn(zero, "computeZeroAngle") };
};

afterEach(() => jest.restoreAllMocks());

test("a new reading does not recompute the zero", () => {
  const { state, selectors, computeZeroAngle } = createSolvedState();
  state.lastReading.set({ distanceM: 465, angleDeg: 0 });
  expect(selectors.getSolutionResult().solution.elevAbsClicks).toBe(46);
  expect(computeZeroAngle).not.toHaveBeenCalled();
});

test.each([
  ["windSpeedMs", 0],
  ["tempC", 1],
])("a change of %s recomputes the zero %i times", (fieldName, expectedCount) => {
  const { state, selectors, computeZeroAngle } = createSolvedState();
  state.environment.set({ ...state.environment.get(), [fieldName]: 5 });
  selectors.getSolutionResult();
  expect(computeZeroAngle).toHaveBeenCalledTimes(expectedCount);
});
