import { PALETTES } from ".";

/** Relative luminance, as WCAG 2 defines it. */
const computeLuminance = (color) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);

const TEXT_PAIRS = [
  ...["foreground", "muted", "warning"].flatMap((text) => [
    [text, "background"],
    [text, "surface"],
  ]),
  ["onBlock", "block"],
];

describe.each(Object.entries(PALETTES))("%s", (_name, palette) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of at least 4.5", (text, fill) => {
    const ratio = computeLuminance(palette[text]) / computeLuminance(palette[fill]);
    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
  });
});
