import { createCheckInput } from "../../test/fixtures/solverInputs";
import { computeSolution, computeTruedVelocity } from ".";

const trueVelocity = (distanceM, observedClicks, profile) =>
  computeTruedVelocity({ ...createCheckInput(distanceM, { profile }), distanceM, observedClicks });

test.each([62, 71, 76, 85])("the trued velocity reproduces %i clicks at 600 m", (clicks) => {
  const { muzzleVelocity } = trueVelocity(600, clicks);
  const { solution } = computeSolution(createCheckInput(600, { profile: { muzzleVelocity } }));
  expect(solution.elevAbsClicks).toBe(clicks);
});

test.each([
  [100, 0, "rangeTooShort"],
  [250, 15, "rangeTooShort"],
  [1200, 260, "transonic"],
  [600, 110, "changeTooLarge"],
  [600, 40, "changeTooLarge"],
])("%i m with %i clicks is refused as %s", (distanceM, clicks, expectedKind) => {
  expect(trueVelocity(distanceM, clicks)).toEqual({ kind: expectedKind });
});

test("a shot that is transonic only at the trued velocity is refused", () => {
  const { solution } = computeSolution(createCheckInput(960));
  expect(solution.isTransonic).toBe(false);
  expect(trueVelocity(960, solution.elevAbsClicks + 25)).toEqual({ kind: "transonic" });
});

test("a result above the muzzle velocity limit is refused", () => {
  const profile = { muzzleVelocity: 1500 };
  const { solution } = computeSolution(createCheckInput(1200, { profile }));
  expect(trueVelocity(1200, solution.elevAbsClicks - 3, profile)).toEqual({
    kind: "changeTooLarge",
  });
});
