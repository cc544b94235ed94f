import { convertReferenceInput } from "../../test/fixtures/referenceInput";
import solverCases from "../../test/fixtures/solver-cases.json";
import spinCases from "../../test/fixtures/spin-cases.json";
import { computeSolution, computeStabilityFactor } from ".";

const solveCase = (input) => computeSolution(convertReferenceInput(input)).solution;

const getToleranceMil = (group, expectedMil) =>
  group === "edge" ? Math.max(0.1, 0.005 * Math.abs(expectedMil)) : 0.02;

const expectAngle = (actualRad, expectedMil, group) =>
  expect(Math.abs(actualRad * 1000 - expectedMil)).toBeLessThanOrEqual(
    getToleranceMil(group, expectedMil),
  );

describe.each(solverCases.cases)("$id", ({ group, input, expected }) => {
  test("elevation and windage are within tolerance", () => {
    const solution = solveCase(input);
    expectAngle(solution.dropAngle, expected.elevationMil, group);
    expectAngle(solution.driftAngle, expected.windageMil, group);
  });

  test("time of flight and velocity are within 0.2 %", () => {
    const solution = solveCase(input);
    expect(Math.abs(solution.timeOfFlightS / expected.timeOfFlightS - 1)).toBeLessThan(0.002);
    expect(Math.abs(solution.velocityAtTargetMs / expected.velocityAtTargetMs - 1)).toBeLessThan(
      0.002,
    );
  });
});

describe.each(spinCases.cases)("$id", ({ group, input, expected }) => {
  test("windage includes spin drift times the cosine of the angle", () => {
    const spinDriftM = expected.spinDriftM * Math.cos((input.angleDeg * Math.PI) / 180);
    const expectedMil = expected.windageMil - (1000 * spinDriftM) / input.distanceM;
    expectAngle(solveCase(input).driftAngle, expectedMil, group);
  });

  test("the stability factor matches", () => {
    const { profile, environment } = convertReferenceInput(input);
    expect(computeStabilityFactor(profile, environment)).toBeCloseTo(expected.stabilityFactor, 3);
  });
});
