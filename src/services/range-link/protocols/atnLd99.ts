import { Buffer } from "buffer";

import { METERS_PER_YARD } from "../../../units";
import { expandUuid, hasMatchingName } from "./advertisement";
import { createMalformedEvent, createMeasurementEvent, sumBytes } from "./decoding";
import type { DecoderEvent, RangefinderProtocol } from "./types";

const FRAME_LENGTH = 8;
const HEADER = 0x1001;
const NO_TARGET_FLAG = 0x80;
const YARDS_FLAG = 0x01;
const DISTANCE_COUNTS_PER_UNIT = 2;
const ANGLE_COUNTS_PER_DEGREE = 10;

/** The only captured frame in yards omits YARDS_FLAG from its sum, so both sums are accepted. */
const hasValidChecksum = (frame: Buffer): boolean => {
  const flags = frame.readUInt8(2);
  const measurementBytes = Array.from(frame).slice(3, 7);
  return [flags, flags & ~YARDS_FLAG].some(
    (summedFlags) => (sumBytes([summedFlags, ...measurementBytes]) ^ 0xff) === frame.readUInt8(7),
  );
};

const decodeFrame = (frame: Buffer): DecoderEvent => {
  if (frame.length !== FRAME_LENGTH) {
    return createMalformedEvent(`frame length ${frame.length}, expected ${FRAME_LENGTH}`);
  }
  if (frame.readUInt16BE(0) !== HEADER) return createMalformedEvent("unknown header");
  if (!hasValidChecksum(frame)) return createMalformedEvent("checksum mismatch");

  const flags = frame.readUInt8(2);
  if (flags & NO_TARGET_FLAG) return { kind: "noTarget" };
  const metersPerUnit = flags & YARDS_FLAG ? METERS_PER_YARD : 1;
  return createMeasurementEvent(
    (frame.readInt16BE(3) / DISTANCE_COUNTS_PER_UNIT) * metersPerUnit,
    frame.readInt16BE(5) / ANGLE_COUNTS_PER_DEGREE,
  );
};

export const ATN_LD99_PROTOCOL: RangefinderProtocol = {
  id: "atn-ld99",
  serviceUuid: expandUuid("ffe0"),
  notifyCharacteristicUuid: expandUuid("ffe1"),
  matchAdvertisement: (advertisement) =>
    hasMatchingName(advertisement, /^ATN-LD99$/) ? "lrf" : null,
  getModelName: () => "ATN LRF",
  createDecoder: () => ({ decodeNotification: (bytes) => [decodeFrame(Buffer.from(bytes))] }),
};
