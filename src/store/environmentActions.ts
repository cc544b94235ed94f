import type { Conditions, Environment } from "../validation";
import { type ActionContext, createTimestamp, reportWriteResult } from "./actionContext";

export type EnvironmentActions = {
  /**
   * `fetchedAt` is the time of the weather record that the air values came from, or null.
   * Returns false, and changes nothing, if the write fails.
   */
  saveConditions(conditions: Conditions, fetchedAt: string | null): boolean;
  setWind(wind: Partial<Pick<Conditions, "windSpeedMs" | "windDirClock">>): void;
};

export const createEnvironmentActions = (context: ActionContext): EnvironmentActions => {
  const { state, recordStorage } = context;
  return {
    saveConditions: (conditions, fetchedAt) => {
      const updatedAt = createTimestamp();
      const source = fetchedAt === null ? "manual" : "weather";
      const environment: Environment = {
        ...conditions,
        source,
        fetchedAt,
        updatedAt,
        windUpdatedAt: updatedAt,
      };
      const isWritten = recordStorage.write("environment", environment);
      if (isWritten) state.environment.set(environment);
      return isWritten;
    },
    setWind: (wind) => {
      const environment = { ...state.environment.get(), ...wind, windUpdatedAt: createTimestamp() };
      state.environment.set(environment);
      reportWriteResult(context, recordStorage.write("environment", environment));
    },
  };
};
