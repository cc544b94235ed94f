// Renders the app icons and the splash image into assets/. Run with `npm run icons`.
const path = require("node:path");

const { chromium } = require("@playwright/test");

const { getLaunchOptions } = require("../e2e/chromium");
const { background, foreground } = require("../src/theme/palettes.json").standard;

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, "..", "assets");

// Android masks an adaptive icon to a circle of 61 % of its width, hence the smaller scale.
const IMAGES = [
  { fileName: "icon.png", color: foreground, fill: background, scale: 0.78 },
  { fileName: "adaptive-icon.png", color: foreground, fill: "none", scale: 0.54 },
  { fileName: "monochrome-icon.png", color: "#FFFFFF", fill: "none", scale: 0.54 },
  { fileName: "splash-icon.png", color: foreground, fill: "none", scale: 0.66 },
];

/** A graduated turret seen from above, with the UP arrow of the elevation readout. */
const drawMark = (color) => {
  const graduations = Array.from({ length: 24 }, (_, index) => {
    const isMajor = index % 6 === 0;
    const line = `M0 -84V${isMajor ? -58 : -70}`;
    return `<path d="${line}" stroke-width="${isMajor ? 9 : 4}" transform="rotate(${index * 15})"/>`;
  });
  return `<g stroke="${color}" fill="none"><circle r="92" stroke-width="12"/>${graduations.join("")}</g>
    <path d="M0 -48L40 -4H17V42H-17V-4H-40z" fill="${color}"/>`;
};

const generateIcons = async () => {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, color, fill, scale } of IMAGES) {
    await page.setContent(`<body style="margin:0"><svg viewBox="-100 -100 200 200" display="block">
      <rect x="-100" y="-100" width="200" height="200" fill="${fill}"/>
      <g transform="scale(${scale})">${drawMark(color)}</g></svg></body>`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      omitBackground: fill === "none",
    });
  }
  await browser.close();
};

generateIcons();
