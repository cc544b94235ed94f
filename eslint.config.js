const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

// A directory may import only from its own row and from the rows below it.
const LAYERS = [
  ["app"],
  ["screens"],
  ["components", "hooks"],
  ["store"],
  ["services"],
  ["ballistics"],
  ["validation"],
  ["units"],
];

const toSourcePath = (directory) => `./src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(toSourcePath),
  })),
  { target: "./src/theme", from: LAYERS.flat().map(toSourcePath) },
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./e2e", "./bench"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "coverage/", "test-results/"]),
  expoConfig,
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    // The benchmark peers are installed by `npm run bench`, outside the app's dependencies.
    files: ["bench/**"],
    rules: {
      "import/no-unresolved": ["error", { ignore: ["^js-ballistics-", "^esbuild$"] }],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["index.ts", "{src,dev}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: false }],
      "@typescript-eslint/no-unsafe-argument": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-unsafe-return": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
      "import/no-default-export": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "src/components/app-text/AppText.tsx"],
    rules: {
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Text", "Alert", "TouchableOpacity"],
          message: "Use AppText, useDialog or Pressable.",
        },
      ],
    },
  },
  {
    files: ["src/{ballistics,units,validation,services/range-link/protocols}/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
]);
