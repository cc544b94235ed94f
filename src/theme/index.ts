import palettes from "./palettes.json";

/**
 * `block` and `onBlock` are the fill and content colours of large areas. The night palette leaves
 * those areas dark, so that only their outline is lit.
 */
export type Palette = typeof palettes.standard;
export type ColorToken = keyof Palette;

export const PALETTES = palettes;

export const FONT_FAMILIES = { text: "VT323_400Regular", numeric: "Oxanium_600SemiBold" } as const;

/** Advance width of one VT323 glyph, as a fraction of the font size. */
export const TEXT_GLYPH_WIDTH_EM = 0.4;

/** Advance width of one Oxanium digit, as a fraction of the font size. */
export const NUMERIC_GLYPH_WIDTH_EM = 0.6;

export const PAGE_PADDING = 16;
export const SCRIM_OPACITY = 0.75;
