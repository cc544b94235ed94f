import { Buffer } from "buffer";

import { METERS_PER_YARD } from "../../../units";
import { expandUuid, hasCompanyId, hasMatchingName } from "./advertisement";
import { createMalformedEvent, createMeasurementEvent, createStreamDecoder } from "./decoding";
import type { Decoder, DecoderEvent, RangefinderProtocol } from "./types";

const COMPANY_ID = 0x049b;
const CHECKSUM_SEED = 0x8a;
const CHECKSUM_LENGTH = 2;
const MAX_SENTENCE_LENGTH = 256;
const RANGE_FIELD_INDEX = 5;
const INCLINATION_FIELD_INDEX = 11;
const IGNORED_SENTENCE = /^:(AK|NAK|DS,)/;
const DECIMAL_FIELD = /^ *[+-]?(\d{1,6}(\.\d*)?|\.\d+) *$/;

/** `body` runs from the colon through the last comma. */
const computeChecksum = (body: string): string => {
  const checksum = Buffer.from(body, "latin1").reduce((sum, byte) => sum ^ byte, CHECKSUM_SEED);
  return Buffer.from([checksum]).toString("hex").toUpperCase();
};

export const encodeSentence = (body: string): Uint8Array =>
  Uint8Array.from(Buffer.from(`${body}${computeChecksum(body)}\r`, "latin1"));

/** All arithmetic is signed 32-bit with wraparound. */
const computeUnlockCode = (deviceName: string): number => {
  const hash = Buffer.from(deviceName).reduce(
    (state, byte) => (state + Math.imul(432, byte + state + 13 * (state % 12) + 2)) | 0,
    0,
  );
  return Math.abs(Math.imul(3, hash));
};

const decodeSentence = (sentence: string): DecoderEvent[] => {
  if (IGNORED_SENTENCE.test(sentence)) return [];
  const body = sentence.slice(0, -CHECKSUM_LENGTH);
  if (!body.endsWith(",") || sentence.slice(-CHECKSUM_LENGTH) !== computeChecksum(body)) {
    return [createMalformedEvent("checksum mismatch")];
  }
  if (!body.startsWith(":AB,")) return [];

  const fields = body.split(",");
  const rangeYd = fields[RANGE_FIELD_INDEX] ?? "";
  const inclinationDeg = fields[INCLINATION_FIELD_INDEX] ?? "";
  if (!DECIMAL_FIELD.test(rangeYd) || !DECIMAL_FIELD.test(inclinationDeg)) {
    return [createMalformedEvent("range or inclination field is not a number")];
  }
  return [createMeasurementEvent(Number(rangeYd) * METERS_PER_YARD, Number(inclinationDeg))];
};

const createDecoder = (): Decoder => {
  let pendingText = "";
  const flushPendingText = (): string => {
    const text = pendingText;
    pendingText = "";
    return text;
  };

  return createStreamDecoder((byte) => {
    const character = String.fromCharCode(byte);
    if (character === "\r") {
      const sentence = flushPendingText();
      return sentence === "" ? [] : decodeSentence(sentence);
    }
    const mustDiscard = character === ":" || pendingText.length >= MAX_SENTENCE_LENGTH;
    const discardedText = mustDiscard ? flushPendingText() : "";
    pendingText += character;
    return discardedText === "" ? [] : [createMalformedEvent("unterminated sentence")];
  });
};

export const SIG_BDX_PROTOCOL: RangefinderProtocol = {
  id: "sig-bdx",
  serviceUuid: "49535343-fe7d-4ae5-8fa9-9fafd205e455",
  notifyCharacteristicUuid: expandUuid("fff2"),
  writeCharacteristicUuid: expandUuid("fff1"),
  matchAdvertisement: (advertisement) => {
    const isMatch =
      hasCompanyId(advertisement, COMPANY_ID) || hasMatchingName(advertisement, /BDX/);
    if (!isMatch) return null;
    return hasMatchingName(advertisement, /^K3000/) ? "bino" : "lrf";
  },
  getModelName: (deviceName) => {
    const modelNumber = /^K(\d{4})B/.exec(deviceName)?.[1];
    return modelNumber ? `KILO${modelNumber}BDX` : "SIG BDX";
  },
  createHandshake: (deviceName) => encodeSentence(`:DU,${computeUnlockCode(deviceName)},`),
  createDecoder,
};
