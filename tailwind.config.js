const palettes = require("./src/theme/palettes.json");

const colors = Object.fromEntries(
  Object.keys(palettes.standard).map((token) => [token, `var(--color-${token})`]),
);

module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontFamily: { text: ["VT323_400Regular"], numeric: ["Oxanium_600SemiBold"] },
  },
};
