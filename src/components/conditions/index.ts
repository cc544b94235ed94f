export { ConditionsNote } from "./ConditionsNote";
export {
  formatAir,
  formatConditions,
  formatPressure,
  getPressureDecimals,
} from "./formatConditions";
export { CONDITIONS_STALE_AFTER_MS, useStaleConditionsAge } from "./useStaleConditionsAge";
