import { z } from "zod";

import { UNIT_SYSTEMS } from "../units";
import {
  CLICK_VALUE_LIMITS,
  isWithinLimit,
  type Limit,
  LIMITS,
  MAX_CALIBER_LENGTH,
  MAX_NAME_LENGTH,
} from "./limits";

export const DRAG_MODELS = ["G1", "G7"] as const;
export const TURRET_UNITS = ["MOA", "MIL"] as const;
export const TWIST_DIRECTIONS = ["left", "right"] as const;
export const ADJUST_MODES = ["absolute", "relative"] as const;
export const THEME_NAMES = ["standard", "daylight", "night"] as const;
const PROTOCOL_IDS = ["atn-ld99", "sig-bdx", "vectronix-terrapin-x", "uineye"] as const;

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export const countCharacters = (text: string): number => [...text].length;

const createTextSchema = (maxLength: number) =>
  z.string().refine((text) => countCharacters(text) <= maxLength);
const createNumberSchema = ({ min, max }: Limit) => z.number().min(min).max(max);
const createOptionalNumberSchema = (limit: Limit) =>
  createNumberSchema(limit).nullable().default(null);

const timestampSchema = z.iso.datetime();
const optionalTimestampSchema = timestampSchema.nullable().default(null);

export const profileSchema = z
  .object({
    id: z.string().min(1),
    name: createTextSchema(MAX_NAME_LENGTH).min(1),
    caliberLabel: createTextSchema(MAX_CALIBER_LENGTH).default(""),
    dragModel: z.enum(DRAG_MODELS),
    bc: createNumberSchema(LIMITS.bc),
    bulletWeight: createNumberSchema(LIMITS.bulletWeight),
    muzzleVelocity: createNumberSchema(LIMITS.muzzleVelocity),
    sightHeight: createNumberSchema(LIMITS.sightHeight),
    zeroRange: createNumberSchema(LIMITS.zeroRange),
    turretUnit: z.enum(TURRET_UNITS),
    clickValue: z.number(),
    twist: createOptionalNumberSchema(LIMITS.twist),
    twistDirection: z.enum(TWIST_DIRECTIONS).default("right"),
    bulletDiameterMm: createOptionalNumberSchema(LIMITS.bulletDiameterMm),
    bulletLengthMm: createOptionalNumberSchema(LIMITS.bulletLengthMm),
    zeroOffsetMm: createOptionalNumberSchema(LIMITS.zeroOffsetMm),
    zeroTempC: createOptionalNumberSchema(LIMITS.tempC),
    zeroPressureHpa: createOptionalNumberSchema(LIMITS.pressureHpa),
    minimumEnergyJ: createOptionalNumberSchema(LIMITS.minimumEnergyJ),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(({ clickValue, turretUnit }) =>
    isWithinLimit(clickValue, CLICK_VALUE_LIMITS[turretUnit]),
  );

export const appStateSchema = z.object({
  activeProfileId: z.string().nullable(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  adjustMode: z.enum(ADJUST_MODES),
  lastDeviceId: z.string().nullable(),
  autoConnect: z.boolean(),
  themeName: z.enum(THEME_NAMES).default("standard"),
});

const conditionsSchema = z.object({
  tempC: createNumberSchema(LIMITS.tempC),
  pressureHpa: createNumberSchema(LIMITS.pressureHpa),
  humidityPct: createNumberSchema(LIMITS.humidityPct),
  altitudeM: createNumberSchema(LIMITS.altitudeM),
  windSpeedMs: createNumberSchema(LIMITS.windSpeedMs),
  windDirClock: z.number().min(1).max(12),
});

export const weatherRecordSchema = conditionsSchema.extend({ fetchedAt: timestampSchema });

export const environmentSchema = conditionsSchema.extend({
  source: z.enum(["manual", "weather"]),
  fetchedAt: optionalTimestampSchema,
  updatedAt: optionalTimestampSchema,
  windUpdatedAt: optionalTimestampSchema,
});

export const dialedPositionSchema = z.object({
  profileId: z.string(),
  elevClicks: z.int(),
  windClicks: z.int(),
  updatedAt: timestampSchema,
});

/** Has no solver limits: a reading outside them is valid data, shown without clicks. */
export const rangeReadingSchema = z.object({
  distanceM: z.number(),
  angleDeg: z.number(),
  source: z.enum(["lrf", "binoScan", "manual"]),
  receivedAt: timestampSchema,
});

export const knownDeviceSchema = z.object({
  id: z.string().min(1),
  /** The advertised name. Empty if the device advertises none. */
  name: z.string(),
  kind: z.enum(["lrf", "bino"]),
  protocolId: z.enum(PROTOCOL_IDS),
  lastConnectedAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileDraft = Omit<Profile, "id" | "createdAt" | "updatedAt">;
export type AppState = z.infer<typeof appStateSchema>;
export type Conditions = z.infer<typeof conditionsSchema>;
export type WeatherRecord = z.infer<typeof weatherRecordSchema>;
export type Environment = z.infer<typeof environmentSchema>;
export type DialedPosition = z.infer<typeof dialedPositionSchema>;
export type RangeReading = z.infer<typeof rangeReadingSchema>;
export type KnownDevice = z.infer<typeof knownDeviceSchema>;

export type DragModel = Profile["dragModel"];
export type TurretUnit = Profile["turretUnit"];
export type AdjustMode = AppState["adjustMode"];
export type DeviceKind = KnownDevice["kind"];
export type ProtocolId = KnownDevice["protocolId"];
export type TurretPosition = Pick<DialedPosition, "elevClicks" | "windClicks">;
export type Target = Pick<RangeReading, "distanceM" | "angleDeg">;

export const DEFAULT_APP_STATE: AppState = {
  activeProfileId: null,
  unitSystem: "metric",
  adjustMode: "absolute",
  lastDeviceId: null,
  autoConnect: true,
  themeName: "standard",
};

export const DEFAULT_ENVIRONMENT: Environment = {
  tempC: 15,
  pressureHpa: 1013.25,
  humidityPct: 0,
  altitudeM: 0,
  windSpeedMs: 0,
  windDirClock: 12,
  source: "manual",
  fetchedAt: null,
  updatedAt: null,
  windUpdatedAt: null,
};

export const ZERO_POSITION: TurretPosition = { elevClicks: 0, windClicks: 0 };

export const isAtZero = ({ elevClicks, windClicks }: TurretPosition): boolean =>
  elevClicks === 0 && windClicks === 0;
