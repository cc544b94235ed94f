// Checks the release export in dist/ and prints its size. Run with `npm run check:export`.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const EXPORT_DIRECTORY = path.join(__dirname, "..", "dist");
const MAX_BYTECODE_BYTES = 5_000_000;
const NON_RELEASE_SOURCE = /^\/?(dev|test|e2e|bench)\//;
const RELEASE_SOURCE = /^\/?src\/services\/range-link\/ble-plx\/index\.ts$/;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, "utf8"));

const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, "metadata.json"));

for (const platform of ["android", "ios"]) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = fs.statSync(bundlePath);

  assert.ok(
    sources.some((source) => RELEASE_SOURCE.test(source)),
    `${platform}: no source matches ${RELEASE_SOURCE}`,
  );
  assert.deepEqual(
    sources.filter((source) => NON_RELEASE_SOURCE.test(source)),
    [],
    `${platform}: sources match ${NON_RELEASE_SOURCE}`,
  );
  assert.ok(size < MAX_BYTECODE_BYTES, `${platform}: ${size} bytes exceeds ${MAX_BYTECODE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, release sources only`,
  );
}
