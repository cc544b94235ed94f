const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// d3-scale and its dependencies are published as ES modules only.
const ES_MODULE_PACKAGES = "d3-.*|internmap";

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "<rootDir>/src/**/*.native.test.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  fakeTimers: { enableGlobally: true },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
  ),
});

module.exports = {
  // A cold cache transforms modules inside the first test of a file.
  testTimeout: 120000,
  projects: [
    {
      displayName: "unit",
      testMatch: ["<rootDir>/{src,test}/**/*.test.ts"],
      testPathIgnorePatterns: ["\\.native\\.test\\.ts$"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
