import { useStoreValue } from "../store";
import { DISPLAY_UNITS, type DisplayUnits, type UnitSystem } from "../units";

export const useUnitSystem = (): UnitSystem =>
  useStoreValue(({ state }) => state.appState.get().unitSystem);

export const useDisplayUnits = (): DisplayUnits => DISPLAY_UNITS[useUnitSystem()];
