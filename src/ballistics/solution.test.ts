import { SPIN_FIELDS } from "../../test/fixtures/records";
import { createCheckInput } from "../../test/fixtures/solverInputs";
import { computeSolution, computeStationPressure, computeZeroAngle, sampleTrajectory } from ".";
import { convertToClicks } from "./clicks";

const solveShot = (distanceM, options) =>
  computeSolution(createCheckInput(distanceM, options)).solution;

test.each([
  [500, 0, 52],
  [500, 30, 43],
  [500, -30, 43],
  [100, 45, -3],
  [50, 0, 0],
])("%i m at %i° needs %i clicks of elevation", (distanceM, angleDeg, expectedClicks) => {
  expect(solveShot(distanceM, { angleDeg }).elevAbsClicks).toBe(expectedClicks);
});

test.each([
  [3, 20],
  [9, -20],
  [12, 0],
  [6, 0],
])("5 m/s from %i o'clock needs %i clicks of windage at 500 m", (windDirClock, expectedClicks) => {
  const environment = { windSpeedMs: 5, windDirClock };
  expect(solveShot(500, { environment }).windAbsClicks).toBe(expectedClicks);
});

test("altitude does not enter the solution", () => {
  expect(solveShot(800, { environment: { altitudeM: 3000 } })).toEqual(solveShot(800));
});

test("relative clicks are absolute clicks minus the dialed position", () => {
  const dialedPosition = { elevClicks: 40, windClicks: 3 };
  const { solution } = computeSolution({ ...createCheckInput(500), dialedPosition });
  expect(solution).toMatchObject({ elevAbsClicks: 52, elevRelClicks: 12, windRelClicks: -3 });
});

test.each([
  [9.9, 0, "distanceOutOfRange"],
  [2000.1, 0, "distanceOutOfRange"],
  [NaN, 0, "distanceOutOfRange"],
  [500, 60.1, "angleOutOfRange"],
  [500, -60.1, "angleOutOfRange"],
  [500, NaN, "angleOutOfRange"],
  [10, -60, "solved"],
  [2000, 60, "solved"],
])("%d m at %d° is %s", (distanceM, angleDeg, expectedKind) => {
  expect(computeSolution(createCheckInput(distanceM, { angleDeg })).kind).toBe(expectedKind);
});

test("a target beyond the bullet's range is unreachable", () => {
  const input = createCheckInput(600, { profile: { bc: 0.05, muzzleVelocity: 150 } });
  expect(computeSolution(input)).toEqual({ kind: "unreachable" });
});

test("a zero beyond the bullet's range has no angle", () => {
  const profile = { bc: 0.05, muzzleVelocity: 150, zeroRange: 600 };
  expect(computeZeroAngle(createCheckInput(100, { profile }))).toBeNull();
});

test.each([
  [823, 600, false],
  [823, 1200, true],
  [320, 200, false],
])("at %i m/s and %i m, isTransonic is %s", (muzzleVelocity, distanceM, expected) => {
  expect(solveShot(distanceM, { profile: { muzzleVelocity } }).isTransonic).toBe(expected);
});

test("an impact 40 mm high at the zero range needs 0.4 MIL down", () => {
  expect(solveShot(100, { profile: { zeroOffsetMm: 40 } }).dropAngle * 1000).toBeCloseTo(-0.4, 2);
});

test("left-hand twist mirrors spin drift", () => {
  const rightTwist = solveShot(900, { profile: SPIN_FIELDS });
  const leftTwist = solveShot(900, { profile: { ...SPIN_FIELDS, twistDirection: "left" } });
  expect(rightTwist.windAbsClicks).toBeLessThan(0);
  expect(leftTwist.windAbsClicks).toBe(-rightTwist.windAbsClicks);
});

test.each(Object.keys(SPIN_FIELDS))("there is no spin drift without %s", (fieldName) => {
  expect(solveShot(900, { profile: { ...SPIN_FIELDS, [fieldName]: null } })).toEqual(
    solveShot(900),
  );
});

test.each([
  [0.00125, 3],
  [-0.00125, -3],
  [-0.0001, 0],
])("%d rad rounds half away from zero to %i clicks of 0.5 MIL", (angleRad, expectedClicks) => {
  expect(convertToClicks(angleRad, { turretUnit: "MIL", clickValue: 0.5 })).toBe(expectedClicks);
});

test("the standard pressure at 2500 m is 747 hPa", () => {
  expect(computeStationPressure(2500)).toBeCloseTo(747, 0);
});

test("the sampled trajectory runs from the muzzle to the line of sight at the zero range", () => {
  const input = createCheckInput(100);
  const points = sampleTrajectory({ ...input, zeroAngle: computeZeroAngle(input) });
  expect(points[0]).toEqual({ distanceM: 0, heightM: -0.038 });
  expect(points.at(-1)).toEqual({ distanceM: 100, heightM: expect.closeTo(0, 3) });
});
