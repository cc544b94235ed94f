// d3 is published as ES modules only, and the bottom sheet needs the worklets Babel plugin.
const TRANSFORMED_PACKAGES = "d3-.*|internmap|@gorhom/bottom-sheet";

const createPlatformProject = (platform) => {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "<rootDir>/src/**/*.native.test.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    fakeTimers: { enableGlobally: true },
    // Metro bundles this source too. The worklets plugin cannot process the CommonJS build.
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES}|`),
    ),
  };
};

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
