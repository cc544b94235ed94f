const { defineConfig } = require("@playwright/test");

const { getLaunchOptions } = require("./e2e/chromium");

const PORT = 8090;

module.exports = defineConfig({
  fullyParallel: true,
  reporter: "list",
  timeout: 90_000,
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npx expo serve dev/dist --port ${PORT}`,
    env: { EXPO_OFFLINE: "1" },
    port: PORT,
  },
  projects: [
    { name: "flows", testMatch: "e2e/flows.spec.ts" },
    { name: "screenshots", testMatch: "e2e/screenshots.spec.ts", use: { deviceScaleFactor: 2 } },
    { name: "bench", testMatch: "bench/app.spec.ts", timeout: 300_000 },
  ],
});
