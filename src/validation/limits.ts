import type { Quantity } from "../units";

/** Inclusive bounds, in stored units. */
export type Limit = { quantity: Quantity; min: number; max: number };

export const MAX_PROFILE_COUNT = 5;
export const MAX_NAME_LENGTH = 30;
export const MAX_CALIBER_LENGTH = 20;
export const MAX_ANGLE_DEG = 60;

export const LIMITS = {
  distanceM: { quantity: "distance", min: 10, max: 2000 },
  bc: { quantity: "coefficient", min: 0.05, max: 1.2 },
  bulletWeight: { quantity: "weight", min: 5, max: 1000 },
  muzzleVelocity: { quantity: "velocity", min: 150, max: 1500 },
  sightHeight: { quantity: "height", min: 10, max: 150 },
  zeroRange: { quantity: "distance", min: 25, max: 600 },
  // 3 to 60 inches per turn.
  twist: { quantity: "twist", min: 76.2, max: 1524 },
  bulletDiameterMm: { quantity: "bulletSize", min: 4, max: 20 },
  bulletLengthMm: { quantity: "bulletSize", min: 4, max: 80 },
  zeroOffsetMm: { quantity: "height", min: -300, max: 300 },
  minimumEnergyJ: { quantity: "energy", min: 1, max: 20000 },
  tempC: { quantity: "temperature", min: -40, max: 60 },
  pressureHpa: { quantity: "pressure", min: 500, max: 1100 },
  seaLevelPressureHpa: { quantity: "pressure", min: 870, max: 1090 },
  humidityPct: { quantity: "humidity", min: 0, max: 100 },
  altitudeM: { quantity: "altitude", min: -500, max: 5500 },
  windSpeedMs: { quantity: "windSpeed", min: 0, max: 40 },
  observedClicks: { quantity: "clicks", min: -999, max: 9999 },
} as const satisfies Record<string, Limit>;

export const CLICK_VALUE_LIMITS = {
  MOA: { quantity: "MOA", min: 0.05, max: 1 },
  MIL: { quantity: "MIL", min: 0.01, max: 0.5 },
} as const satisfies Record<string, Limit>;

export const isWithinLimit = (value: number, { min, max }: Limit): boolean =>
  value >= min && value <= max;
