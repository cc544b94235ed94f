import { formatAge, formatAngle, formatClicks } from ".";

test.each([
  [12.1, "+12.1°"],
  [-5, "−5°"],
  [0.04, "0°"],
  [-0.04, "0°"],
])("the angle %d is %s", (angleDeg, expected) => expect(formatAngle(angleDeg)).toBe(expected));

test.each([
  ["elevation", 45, "UP 45"],
  ["elevation", -3, "DOWN 3"],
  ["windage", 8, "RIGHT 8"],
  ["windage", -2, "LEFT 2"],
  ["windage", 0, "0"],
])("%s of %i clicks is %s", (axis, clicks, expected) => {
  expect(formatClicks(axis, clicks)).toBe(expected);
});

test.each([
  [59_000, "just now"],
  [239_000, "3 min ago"],
  [13 * 3_600_000, "13 h ago"],
  [72 * 3_600_000, "3 d ago"],
])("an age of %i ms is %s", (ageMs, expected) => expect(formatAge(ageMs)).toBe(expected));
