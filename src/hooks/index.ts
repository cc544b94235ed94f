export { useBackButton } from "./useBackButton";
export { DISCARD_DIALOG, useDiscardPrompt } from "./useDiscardPrompt";
export { useElapsedMs } from "./useElapsedMs";
export { usePalette } from "./usePalette";
export { useShareText } from "./useShareText";
export { useStoreValueAfterPaint } from "./useStoreValueAfterPaint";
export { useDisplayUnits, useUnitSystem } from "./useUnits";
