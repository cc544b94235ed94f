import { Buffer } from "buffer";

import { METERS_PER_FOOT, METERS_PER_YARD } from "../../../units";
import { expandUuid, hasCompanyId, hasMatchingName } from "./advertisement";
import {
  createMalformedEvent,
  createMeasurementEvent,
  createStreamDecoder,
  sumBytes,
} from "./decoding";
import type { Decoder, DecoderEvent, RangefinderProtocol } from "./types";

const COMPANY_IDS = [0x5579, 0x4d48, 0xa759];

const HEADER = [0xae, 0xa7];
const TRAILER = [0xbc, 0xb7];
const ADDRESS = 0x00;
/** The length field counts itself, the address, the command, the data and the checksum. */
const MIN_LENGTH_FIELD = 4;
const MEASUREMENT_LENGTH_FIELD = 23;
const COUNTS_PER_UNIT = 10;

export const COMMANDS = {
  noTarget: 0x05,
  hello: 0x06,
  heartbeat: 0x08,
  measurement: 0x85,
  heartbeatAck: 0x88,
} as const;

const METERS_PER_UNIT_CODE: Record<number, number> = {
  1: 1,
  2: METERS_PER_YARD,
  3: METERS_PER_FOOT,
};

export const encodeFrame = (command: number, data: readonly number[] = []): Uint8Array => {
  const content = [MIN_LENGTH_FIELD + data.length, ADDRESS, command, ...data];
  return Uint8Array.from([...HEADER, ...content, sumBytes(content), ...TRAILER]);
};

const decodeMeasurement = (frame: Buffer): DecoderEvent => {
  if (frame.readUInt8(2) !== MEASUREMENT_LENGTH_FIELD) {
    return createMalformedEvent(`measurement length ${frame.length}, expected 27`);
  }
  const unitCode = frame.readUInt8(23);
  const metersPerUnit = METERS_PER_UNIT_CODE[unitCode];
  if (metersPerUnit === undefined) return createMalformedEvent(`unknown unit code ${unitCode}`);
  return createMeasurementEvent(
    (frame.readInt16BE(7) / COUNTS_PER_UNIT) * metersPerUnit,
    frame.readInt16BE(5) / COUNTS_PER_UNIT,
  );
};

const decodeFrame = (frame: Buffer): DecoderEvent[] => {
  switch (frame.readUInt8(4)) {
    case COMMANDS.measurement:
      return [decodeMeasurement(frame)];
    case COMMANDS.noTarget:
      return [{ kind: "noTarget" }];
    case COMMANDS.heartbeat:
      return [{ kind: "write", bytes: encodeFrame(COMMANDS.heartbeatAck) }];
    default:
      return [];
  }
};

type FrameMatch =
  | { kind: "incomplete" }
  | { kind: "invalid"; reason: string }
  | { kind: "complete"; frameLength: number };

/** Frames have no escapes, so the length field delimits them and the trailer does not. */
const matchFrame = (bytes: readonly number[]): FrameMatch => {
  if (bytes.slice(0, HEADER.length).some((byte, index) => byte !== HEADER[index])) {
    return { kind: "invalid", reason: "bytes outside a frame" };
  }
  const lengthField = bytes[HEADER.length];
  if (lengthField === undefined) return { kind: "incomplete" };
  if (lengthField < MIN_LENGTH_FIELD || lengthField > MEASUREMENT_LENGTH_FIELD) {
    return { kind: "invalid", reason: `unsupported length field ${lengthField}` };
  }
  const trailerOffset = HEADER.length + lengthField;
  const frameLength = trailerOffset + TRAILER.length;
  if (bytes.length < frameLength) return { kind: "incomplete" };
  if (TRAILER.some((byte, index) => byte !== bytes[trailerOffset + index])) {
    return { kind: "invalid", reason: "missing trailer" };
  }
  if (sumBytes(bytes.slice(HEADER.length, trailerOffset - 1)) !== bytes[trailerOffset - 1]) {
    return { kind: "invalid", reason: "checksum mismatch" };
  }
  return { kind: "complete", frameLength };
};

const createDecoder = (): Decoder => {
  const pendingBytes: number[] = [];
  /** True from an invalid byte until the next valid frame, so that noise is reported once. */
  let isResynchronizing = false;

  return createStreamDecoder((byte) => {
    pendingBytes.push(byte);
    const events: DecoderEvent[] = [];
    let match = matchFrame(pendingBytes);
    while (match.kind !== "incomplete") {
      if (match.kind === "complete") {
        events.push(...decodeFrame(Buffer.from(pendingBytes.splice(0, match.frameLength))));
      } else {
        const hasHeader = HEADER.every((headerByte, index) => headerByte === pendingBytes[index]);
        if (hasHeader || !isResynchronizing) events.push(createMalformedEvent(match.reason));
        pendingBytes.shift();
      }
      isResynchronizing = match.kind === "invalid";
      match = matchFrame(pendingBytes);
    }
    return events;
  });
};

export const UINEYE_PROTOCOL: RangefinderProtocol = {
  id: "uineye",
  serviceUuid: expandUuid("ffe0"),
  notifyCharacteristicUuid: expandUuid("ffe1"),
  writeCharacteristicUuid: expandUuid("ffe1"),
  matchAdvertisement: (advertisement) => {
    // "BT05" names a generic serial module, so it matches only together with a company id.
    const isKnownModule =
      hasMatchingName(advertisement, /BT05$/) &&
      COMPANY_IDS.some((companyId) => hasCompanyId(advertisement, companyId));
    return isKnownModule || hasMatchingName(advertisement, /^(Uineye|Rangefinder)/) ? "lrf" : null;
  },
  getModelName: () => "Uineye",
  createHandshake: () => encodeFrame(COMMANDS.hello),
  createDecoder,
};
