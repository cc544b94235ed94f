import { Buffer } from "buffer";

import type { ScanResult } from "../../src/services/range-link";
import { sumBytes } from "../../src/services/range-link/protocols/decoding";
import { encodeSentence } from "../../src/services/range-link/protocols/sigBdx";
import * as uineye from "../../src/services/range-link/protocols/uineye";
import * as terrapin from "../../src/services/range-link/protocols/vectronixTerrapinX";
import { METERS_PER_YARD } from "../../src/units";
import type { Target } from "../../src/validation";

export type FakeDevice = {
  advertisement: ScanResult;
  /** The bytes that the device sends for one shot. A null `target` is a failed measurement. */
  encodeShot(target: Target | null): Uint8Array;
  /** The bytes that answer a write, if any. */
  encodeReply?(request: Uint8Array, lastTarget: Target | null): Uint8Array | null;
};

const encodeInt16BE = (value: number): number[] => [
  (Math.round(value) >> 8) & 0xff,
  Math.round(value) & 0xff,
];

const encodeTerrapinData = (value: number): Uint8Array => {
  const payload = Buffer.alloc(4);
  payload.writeInt32LE(Math.round(value), 0);
  return terrapin.encodeFrame(terrapin.FRAME_TYPES.data, Array.from(payload));
};

const isTerrapinCommand = (request: Uint8Array, command: number): boolean =>
  Buffer.from(request).equals(Buffer.from(terrapin.encodeCommand(command)));

export const FAKE_DEVICES = {
  atn: {
    advertisement: { id: "02:00:00:00:00:01", localName: "ATN-LD99", rssi: -67 },
    encodeShot: (target) => {
      const content = target
        ? [0x20, ...encodeInt16BE(target.distanceM * 2), ...encodeInt16BE(target.angleDeg * 10)]
        : [0xa0, 0xff, 0x58, 0x01, 0x55];
      return Uint8Array.from([0x10, 0x01, ...content, sumBytes(content) ^ 0xff]);
    },
  },
  binoculars: {
    advertisement: { id: "02:00:00:00:00:02", localName: "K3000BDX-000001", rssi: -52 },
    encodeShot: (target) => {
      const rangeYd = ((target?.distanceM ?? 0) / METERS_PER_YARD).toFixed(1);
      const angleDeg = (target?.angleDeg ?? 0).toFixed(1);
      return encodeSentence(`:AB,2,0.00,0.00,0.00,${rangeYd},0,0,0,0,0,${angleDeg},`);
    },
  },
  terrapin: {
    advertisement: { id: "02:00:00:00:00:03", localName: "Terrapin 0001", rssi: -88 },
    encodeShot: () => terrapin.encodeCommand(terrapin.COMMANDS.newMeasurement),
    encodeReply: (request, target) => {
      if (isTerrapinCommand(request, terrapin.COMMANDS.getRange)) {
        return encodeTerrapinData(target ? target.distanceM * 100 : -0x80000000);
      }
      return target && isTerrapinCommand(request, terrapin.COMMANDS.getInclination)
        ? encodeTerrapinData(target.angleDeg * 1000)
        : null;
    },
  },
  uineye: {
    advertisement: { id: "02:00:00:00:00:04", localName: "Uineye 0001", rssi: -74 },
    encodeShot: (target) => {
      if (!target) return uineye.encodeFrame(uineye.COMMANDS.noTarget);
      const unusedFields = new Array<number>(14).fill(0);
      const meterUnitCode = 1;
      return uineye.encodeFrame(uineye.COMMANDS.measurement, [
        ...encodeInt16BE(target.angleDeg * 10),
        ...encodeInt16BE(target.distanceM * 10),
        ...unusedFields,
        meterUnitCode,
      ]);
    },
  },
} satisfies Record<string, FakeDevice>;
