import memoizeOne from "memoize-one";

import { computeSolution, computeZeroAngle, type SolutionResult } from "../ballistics";
import type { DialedPosition, Environment, Profile, RangeReading, Target } from "../validation";
import { parseKeypadEntry } from "./keypadEntry";
import type { State } from "./state";

/** Everything that a solution depends on, apart from the target and the dialed position. */
export type SolverContext = {
  profile: Profile;
  environment: Environment;
  zeroAngle: number | null;
};

/** Each selector reads observables, so `useSelector` tracks it. */
export type Selectors = {
  getProfile(profileId: string | null): Profile | null;
  getActiveProfile(): Profile | null;
  getDialedPosition(profileId: string): DialedPosition | null;
  /** The last reading, unless a no-target packet hides it. */
  getCurrentReading(): RangeReading | null;
  isKeypadOpen(): boolean;
  /** The target on Solve: the keypad's while it is open, otherwise the current reading. */
  getTarget(): Target | null;
  getSolverContext(): SolverContext | null;
  getSolutionResult(): SolutionResult | null;
};

export const createSelectors = (state: State): Selectors => {
  // Keyed on the air only, so that neither a reading nor a wind change recomputes the zero.
  const computeZeroOnce = memoizeOne(
    (profile: Profile, tempC: number, pressureHpa: number, humidityPct: number) =>
      computeZeroAngle({ profile, environment: { tempC, pressureHpa, humidityPct } }),
  );
  const createContextOnce = memoizeOne(
    (profile: Profile, environment: Environment): SolverContext => {
      const { tempC, pressureHpa, humidityPct } = environment;
      const zeroAngle = computeZeroOnce(profile, tempC, pressureHpa, humidityPct);
      return { profile, environment, zeroAngle };
    },
  );
  const computeSolutionOnce = memoizeOne(
    (context: SolverContext, reading: Target, dialedPosition: DialedPosition | null) =>
      computeSolution({ ...context, reading, dialedPosition }),
  );
  const parseEntryOnce = memoizeOne(parseKeypadEntry);

  const getProfile: Selectors["getProfile"] = (profileId) =>
    state.profiles.get().find(({ id }) => id === profileId) ?? null;

  const getActiveProfile = (): Profile | null => getProfile(state.appState.get().activeProfileId);

  const getDialedPosition = (profileId: string): DialedPosition | null =>
    state.dialedPositions.get().find((position) => position.profileId === profileId) ?? null;

  const getCurrentReading = (): RangeReading | null =>
    state.hasNoTarget.get() ? null : state.lastReading.get();

  const isKeypadOpen = (): boolean => state.keypadEntry.get() !== null;

  const getTarget = (): Target | null => {
    const keypadEntry = state.keypadEntry.get();
    return keypadEntry ? parseEntryOnce(keypadEntry) : getCurrentReading();
  };

  const getSolverContext = (): SolverContext | null => {
    const profile = getActiveProfile();
    return profile && createContextOnce(profile, state.environment.get());
  };

  const getSolutionResult = (): SolutionResult | null => {
    const context = getSolverContext();
    const target = getTarget();
    if (!context || !target) return null;
    return computeSolutionOnce(context, target, getDialedPosition(context.profile.id));
  };

  return {
    getProfile,
    getActiveProfile,
    getDialedPosition,
    getCurrentReading,
    isKeypadOpen,
    getTarget,
    getSolverContext,
    getSolutionResult,
  };
};
