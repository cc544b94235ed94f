import { ATN } from "../test/fixtures/devices";
import { createPastTimestamp, createProfiles, SPIN_FIELDS } from "../test/fixtures/records";

const HOUR_MS = 3_600_000;

const PROFILES = [
  {
    name: "6.5 Hunter",
    caliberLabel: "6.5 Creedmoor",
    dragModel: "G7",
    bc: 0.326,
    bulletWeight: 140,
    sightHeight: 45,
    turretUnit: "MIL",
    clickValue: 0.1,
  },
  { name: "Match 308", caliberLabel: ".308 Win", bulletWeight: 175, muzzleVelocity: 792 },
  {
    name: "Rimfire trainer",
    caliberLabel: ".22 LR",
    bc: 0.13,
    bulletWeight: 40,
    muzzleVelocity: 327,
  },
  { name: "Горная винтовка Müller-Šťastný", caliberLabel: ".300 Winchester Mag." },
  {
    name: "Grandfather's long-range 30-06",
    caliberLabel: ".30-06 Springfield",
    clickValue: 0.125,
    minimumEnergyJ: 1500,
    ...SPIN_FIELDS,
  },
].map((fields, index) => ({ ...createProfiles(5)[index], ...fields }));

const MOUNTAIN_AIR = {
  tempC: 12,
  pressureHpa: 918,
  humidityPct: 45,
  altitudeM: 820,
  windSpeedMs: 4,
  windDirClock: 2,
};

export const TYPICAL_RECORDS = { profiles: PROFILES.slice(0, 3), environment: MOUNTAIN_AIR };
export const CONNECTED_RECORDS = { ...TYPICAL_RECORDS, device: ATN };

/** Long names, five profiles, four-digit clicks, imperial units, and every warning at once. */
export const WORST_CASE_RECORDS = {
  profiles: [...PROFILES].reverse(),
  appState: { unitSystem: "imperial", adjustMode: "relative" },
  environment: {
    ...MOUNTAIN_AIR,
    tempC: -40,
    windSpeedMs: 40,
    windDirClock: 3,
    updatedAt: createPastTimestamp(7 * HOUR_MS),
    windUpdatedAt: createPastTimestamp(7 * HOUR_MS),
  },
  reading: { distanceM: 1990, angleDeg: -12.5, receivedAt: createPastTimestamp(0.9 * HOUR_MS) },
  position: { elevClicks: -1010, windClicks: 3400, updatedAt: createPastTimestamp(13 * HOUR_MS) },
};
