// Class names have no effect in the other tests. This file compiles them as a phone build does.
import { execFileSync } from "node:child_process";

import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { PALETTES } from "../src/theme";
import { selectOption, getButton, openTab } from "./driver";
import { renderApp } from "./renderApp";

const css = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli"), "-i", "global.css"],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test("the clicks use the numeric font, the block colours and their computed size", async () => {
  await renderApp({ reading: { distanceM: 500 } });
  expect(screen.getByLabelText(/^Elevation:/)).toHaveStyle({
    backgroundColor: PALETTES.standard.block,
  });
  expect(screen.getByText("52")).toHaveStyle({
    color: PALETTES.standard.onBlock,
    fontFamily: "Oxanium_600SemiBold",
    fontSize: 120,
  });
});

test("a small button has a 48-point target", async () => {
  await renderApp();
  expect(getButton("More wind")).toHaveStyle({ minHeight: 48, width: 48 });
});

test("a theme change reaches a mounted screen", async () => {
  await renderApp({ reading: { distanceM: 500 } });
  await openTab("Settings");
  await selectOption("NIGHT");
  await openTab("Solve");
  expect(screen.getByText("52")).toHaveStyle({ color: PALETTES.night.onBlock });
});
