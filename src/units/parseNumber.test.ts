import * as fc from "fast-check";

import { formatNumber } from "./format";
import { parseNumber, toggleSign } from "./parseNumber";

test.each([
  ["0,475", 1.2, 0.475],
  [".475", 1.2, 0.475],
  [",475", 1.2, 0.475],
  ["  38 ", 150, 38],
  ["38.", 150, 38],
  ["+15", 60, 15],
  ["-15", 60, -15],
  ["−15", 60, -15],
  ["− 15", 60, -15],
  ["-0", 60, 0],
  ["1,500", 5.9, 1.5],
  ["2,700", 4921, 2700],
  ["2.700", 4921, 2700],
  ["2 700", 4921, 2700],
  ["2\u202F700", 4921, 2700],
  ["823,5", 1500, 823.5],
  ["1,013.25", 1100, 1013.25],
  ["1.013,25", 1100, 1013.25],
  ["1013.250", 1100, 1013.25],
  ["0.500", 5500, 0.5],
])("%j with a maximum of %d is %d", (text, fieldMaximum, expected) => {
  expect(parseNumber(text, fieldMaximum)).toBe(expected);
});

test.each([
  "",
  " ",
  "-",
  ".",
  "abc",
  "1e3",
  "0x10",
  "Infinity",
  "1.2.3",
  "1.013.25",
  "27 00",
  "--5",
  "1/4",
])("%j is not a number", (text) => expect(parseNumber(text, 5000)).toBeNull());

test("any text gives null or a finite number", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,-−+ e\n") });
  const property = fc.property(textArbitrary, (text) => {
    const value = parseNumber(text, 5000);
    return value === null || (Number.isFinite(value) && !Object.is(value, -0));
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test("a formatted number parses to itself", () => {
  const property = fc.property(fc.integer({ min: -500_000, max: 500_000 }), (hundredths) => {
    expect(parseNumber(formatNumber(hundredths / 100, 2), 5000)).toBe(hundredths / 100);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ["15", "−15"],
  ["−15", "15"],
  ["-15", "15"],
  ["+15", "−15"],
  ["", "−"],
])("toggling the sign of %j gives %j", (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
