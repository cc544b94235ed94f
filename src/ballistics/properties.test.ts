import * as fc from "fast-check";

import { validInputArbitrary } from "../../test/fixtures/solverInputs";
import { integrateWithRungeKutta } from "../../test/rungeKutta";
import { computeSolution, computeZeroAngle } from ".";
import { createShot } from "./shot";

const SEED = 20270110;

test("every valid input gives finite numbers with integer clicks, or is unreachable", () => {
  const property = fc.property(validInputArbitrary, (input) => {
    const { kind, solution } = computeSolution(input);
    expect(["solved", "unreachable"]).toContain(kind);
    for (const [name, value] of Object.entries(solution ?? {})) {
      if (typeof value === "boolean") continue;
      expect(name.endsWith("Clicks") ? Number.isInteger(value) : Number.isFinite(value)).toBe(true);
      expect(value).not.toBe(-0);
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 3000 });
});

test("a second integrator passes the target between the two edge tolerances of elevation", () => {
  const property = fc.property(validInputArbitrary, (input) => {
    const { solution } = computeSolution(input);
    fc.pre(solution !== undefined);
    const { distanceM, angleDeg } = input.reading;
    const shot = createShot(input.profile, input.environment, angleDeg);
    const boreAngle = computeZeroAngle(input) + solution.dropAngle;
    const tolerance = Math.max(1e-4, 0.005 * Math.abs(solution.dropAngle));
    expect(integrateWithRungeKutta(shot, boreAngle - tolerance, distanceM).heightM).toBeLessThan(0);
    expect(integrateWithRungeKutta(shot, boreAngle + tolerance, distanceM).heightM).toBeGreaterThan(
      0,
    );
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});

test("a level, calm shot at the zero range needs no elevation", () => {
  const property = fc.property(validInputArbitrary, (input) => {
    const profile = { ...input.profile, zeroOffsetMm: null, zeroTempC: null };
    const environment = { ...input.environment, windSpeedMs: 0 };
    const reading = { distanceM: profile.zeroRange, angleDeg: 0 };
    const { solution } = computeSolution({ profile, environment, reading });
    fc.pre(solution !== undefined);
    expect(solution.elevAbsClicks).toBe(0);
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
