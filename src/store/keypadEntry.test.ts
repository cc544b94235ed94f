import { applyKeypadKey, createKeypadEntry, parseKeypadEntry } from "./keypadEntry";

const KEYS_BY_CHARACTER = { "±": "sign", "<": "delete", C: "clear" };

const typeKeys = (entry, text) =>
  parseKeypadEntry(
    [...text].reduce((next, key) => applyKeypadKey(next, KEYS_BY_CHARACTER[key] ?? key), entry),
  );

test.each([
  ["45", 45],
  ["<", 61],
  ["1.500", 1500],
  ["450..5", 450.5],
  ["007", 7],
])("typing %j over a range of 612 gives %d", (text, expected) => {
  expect(typeKeys(createKeypadEntry("range", 612, 0, "metric"), text).distanceM).toBe(expected);
});

test.each([
  [0, "±20", -20],
  [0, "20±", -20],
  [0, "2±0", -20],
  [20, "±", -20],
  [20, "±15", -15],
  [-20, "15", 15],
  [-20, "<", -2],
  [-20, "C", 0],
  [0, "±.5", -0.5],
])("with an angle of %d, typing %j gives %d", (angleDeg, text, expected) => {
  expect(typeKeys(createKeypadEntry("angle", 612, angleDeg, "metric"), text).angleDeg).toBe(
    expected,
  );
});

test("the sign key moves from the range to the angle", () => {
  expect(typeKeys(createKeypadEntry("range", null, 0, "metric"), "400±20")).toEqual({
    distanceM: 400,
    angleDeg: -20,
  });
});

test("a cleared range gives no target", () => {
  expect(typeKeys(createKeypadEntry("range", 612, 0, "metric"), "C")).toBeNull();
});

test("an unedited range in yards keeps its exact distance", () => {
  expect(typeKeys(createKeypadEntry("angle", 500, 0, "imperial"), "5").distanceM).toBe(500);
});
