import { Buffer } from "buffer";
import crc16kermit from "crc/crc16kermit";

import { hasCompanyId, hasMatchingName, hasServiceUuid } from "./advertisement";
import { createMalformedEvent, createMeasurementEvent, createStreamDecoder } from "./decoding";
import type { Decoder, DecoderEvent, RangefinderProtocol } from "./types";

const COMPANY_ID = 0x048c;
const SERVICE_UUID = "81480000-b0b7-4074-8a24-ae554e5cdbc4";

const DELIMITER = 0x7e;
const ESCAPE = 0x7d;
const ESCAPE_MASK = 0x20;
const HEADER_LENGTH = 4;
const CRC_LENGTH = 2;
const MAX_BODY_LENGTH = 64;

export const FRAME_TYPES = { command: 0, data: 3, nack: 5 } as const;
export const COMMANDS = {
  newMeasurement: 0x1000,
  getRange: 0x1002,
  getInclination: 0x1003,
} as const;

/** CRC-16/X-25 is CRC-16/KERMIT with an initial value and a final XOR of 0xFFFF. */
const computeCrc = (bytes: readonly number[]): number =>
  crc16kermit(Buffer.from(bytes), 0xffff) ^ 0xffff;

const encodeUint16 = (value: number): number[] => [value & 0xff, value >> 8];

export const encodeFrame = (frameType: number, payload: readonly number[]): Uint8Array => {
  const content = [...encodeUint16(frameType), ...encodeUint16(payload.length), ...payload];
  const escapedBody = [...content, ...encodeUint16(computeCrc(content))].flatMap((byte) =>
    byte === DELIMITER || byte === ESCAPE ? [ESCAPE, byte ^ ESCAPE_MASK] : [byte],
  );
  return Uint8Array.from([DELIMITER, ...escapedBody, DELIMITER]);
};

export const encodeCommand = (command: number): Uint8Array =>
  encodeFrame(FRAME_TYPES.command, encodeUint16(command));

type Exchange =
  { step: "idle" } | { step: "awaitingRange" } | { step: "awaitingInclination"; distanceM: number };

/** Runs the exchange for each measurement: request the range, then request the inclination. */
const createExchangeHandler = (): ((frameType: number, payload: Buffer) => DecoderEvent[]) => {
  let exchange: Exchange = { step: "idle" };
  let hasAbandonedRequest = false;

  const handleData = (value: number): DecoderEvent[] => {
    const current = exchange;
    exchange = { step: "idle" };
    switch (current.step) {
      case "awaitingRange":
        // The no-target value, 0x80000000, is negative as an int32.
        if (value <= 0) return [{ kind: "noTarget" }];
        exchange = { step: "awaitingInclination", distanceM: value / 100 };
        return [{ kind: "write", bytes: encodeCommand(COMMANDS.getInclination) }];
      case "awaitingInclination":
        return [createMeasurementEvent(current.distanceM, value / 1000)];
      case "idle": {
        // Data frames do not name their command. A surplus one after a restart shows that the
        // abandoned request was answered late and shifted the replies, so the reading is withdrawn.
        const malformedEvent = createMalformedEvent("data frame without a request");
        return hasAbandonedRequest ? [malformedEvent, { kind: "noTarget" }] : [malformedEvent];
      }
    }
  };

  return (frameType, payload) => {
    if (frameType === FRAME_TYPES.data) {
      return payload.length === 4
        ? handleData(payload.readInt32LE(0))
        : [createMalformedEvent(`data length ${payload.length}, expected 4`)];
    }
    if (frameType === FRAME_TYPES.nack) exchange = { step: "idle" };

    const isCommand = frameType === FRAME_TYPES.command && payload.length >= 2;
    if (!isCommand || payload.readUInt16LE(0) !== COMMANDS.newMeasurement) return [];
    hasAbandonedRequest = exchange.step !== "idle";
    exchange = { step: "awaitingRange" };
    return [{ kind: "write", bytes: encodeCommand(COMMANDS.getRange) }];
  };
};

const createDecoder = (): Decoder => {
  const handleFrame = createExchangeHandler();
  let body: number[] = [];
  let isEscaped = false;

  const decodeBody = (bytes: readonly number[]): DecoderEvent[] => {
    const frame = Buffer.from(bytes);
    const crcOffset = bytes.length - CRC_LENGTH;
    if (crcOffset < HEADER_LENGTH || frame.readUInt16LE(2) !== crcOffset - HEADER_LENGTH) {
      return [createMalformedEvent("length field does not match the frame")];
    }
    if (frame.readUInt16LE(crcOffset) !== computeCrc(bytes.slice(0, crcOffset))) {
      return [createMalformedEvent("CRC mismatch")];
    }
    return handleFrame(frame.readUInt16LE(0), Buffer.from(bytes.slice(HEADER_LENGTH, crcOffset)));
  };

  return createStreamDecoder((byte) => {
    if (byte === DELIMITER) {
      const completedBody = body;
      body = [];
      isEscaped = false;
      return completedBody.length === 0 ? [] : decodeBody(completedBody);
    }
    if (byte === ESCAPE && !isEscaped) {
      isEscaped = true;
      return [];
    }
    body.push(isEscaped ? byte ^ ESCAPE_MASK : byte);
    isEscaped = false;
    if (body.length <= MAX_BODY_LENGTH) return [];
    body = [];
    return [createMalformedEvent(`frame exceeds ${MAX_BODY_LENGTH} bytes`)];
  });
};

export const VECTRONIX_TERRAPIN_X_PROTOCOL: RangefinderProtocol = {
  id: "vectronix-terrapin-x",
  serviceUuid: SERVICE_UUID,
  notifyCharacteristicUuid: "81480100-b0b7-4074-8a24-ae554e5cdbc4",
  writeCharacteristicUuid: "81480200-b0b7-4074-8a24-ae554e5cdbc4",
  matchAdvertisement: (advertisement) =>
    hasCompanyId(advertisement, COMPANY_ID) ||
    hasServiceUuid(advertisement, SERVICE_UUID) ||
    hasMatchingName(advertisement, /^(Terrapin|FastM)/)
      ? "lrf"
      : null,
  getModelName: () => "Terrapin X",
  createDecoder,
};
