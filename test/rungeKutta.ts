import { SAMPLES_PER_MACH } from "../src/ballistics/drag";

const computeDerivative = (shot, [x, y, , vx, vy, vz]) => {
  const height = x * shot.sinIncline + y * shot.cosIncline;
  const temperatureRatio = 1 - (0.0065 * height) / shot.muzzleTempK;
  const airVelocity = [vx - shot.windXMs, vy - shot.windYMs, vz - shot.windZMs];
  const airSpeed = Math.hypot(...airVelocity);
  const mach = airSpeed / (shot.muzzleSpeedOfSoundMs * Math.sqrt(temperatureRatio));
  const index = Math.floor(mach * SAMPLES_PER_MACH);
  const fraction = mach * SAMPLES_PER_MACH - index;
  const dragCoefficient =
    shot.dragSamples[index] * (1 - fraction) + shot.dragSamples[index + 1] * fraction;
  const drag = shot.dragFactor * temperatureRatio ** 4.255876 * airSpeed * dragCoefficient;
  const gravity = [-9.80665 * shot.sinIncline, -9.80665 * shot.cosIncline, 0];
  return [vx, vy, vz, ...airVelocity.map((component, axis) => gravity[axis] - drag * component)];
};

/** A second integrator for the same model: classic Runge–Kutta, with air updated continuously. */
export const integrateWithRungeKutta = (shot, boreAngle, distanceM) => {
  const { muzzleVelocityMs: speed, sightHeightM } = shot;
  let state = [0, -sightHeightM, 0, speed * Math.cos(boreAngle), speed * Math.sin(boreAngle), 0];
  const advanceState = (derivative, duration) =>
    state.map((value, index) => value + derivative[index] * duration);

  while (Math.abs(state[0] - distanceM) > 1e-6) {
    const step = Math.min(0.005, (distanceM - state[0]) / state[3]);
    const k1 = computeDerivative(shot, state);
    const k2 = computeDerivative(shot, advanceState(k1, step / 2));
    const k3 = computeDerivative(shot, advanceState(k2, step / 2));
    const k4 = computeDerivative(shot, advanceState(k3, step));
    const mean = k1.map((value, index) => (value + 2 * k2[index] + 2 * k3[index] + k4[index]) / 6);
    state = advanceState(mean, step);
  }
  return { heightM: state[1], driftM: state[2] };
};
