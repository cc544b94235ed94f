import { useStoreValue } from "../store";
import { type Palette, PALETTES } from "../theme";

/** For SVG and third-party props, which class names do not reach. */
export const usePalette = (): Palette =>
  useStoreValue(({ state }) => PALETTES[state.appState.get().themeName]);
