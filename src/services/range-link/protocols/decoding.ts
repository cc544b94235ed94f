import type { Decoder, DecoderEvent } from "./types";

export const createMalformedEvent = (reason: string): DecoderEvent => ({
  kind: "malformed",
  reason,
});

/** A distance that is not positive is a failed measurement. */
export const createMeasurementEvent = (distanceM: number, angleDeg: number): DecoderEvent =>
  distanceM > 0 ? { kind: "reading", distanceM, angleDeg } : { kind: "noTarget" };

/** The low 8 bits of the sum of `bytes`. */
export const sumBytes = (bytes: readonly number[]): number =>
  bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;

/** Decodes byte by byte, so the events cannot depend on how notifications split the stream. */
export const createStreamDecoder = (decodeByte: (byte: number) => DecoderEvent[]): Decoder => ({
  decodeNotification: (bytes) => Array.from(bytes).flatMap(decodeByte),
});
