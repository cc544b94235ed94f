import * as fc from "fast-check";

import vectors from "../../../../test/fixtures/protocol-vectors.json";
import { getProtocol, RANGEFINDER_PROTOCOLS } from ".";

const OPTIONS = { seed: 20270110, numRuns: 300 };

const READING_STREAMS = vectors
  .filter(({ expected }) => expected.kind === "reading")
  .map((vector) => ({ ...vector, stream: Buffer.from(vector.notificationsHex.join(""), "hex") }));

const decodeChunks = (protocolId, chunks) => {
  const decoder = getProtocol(protocolId).createDecoder();
  return chunks.flatMap((chunk) => decoder.decodeNotification(chunk));
};

const getReadings = (events) => events.filter(({ kind }) => kind === "reading");

/** Random bytes, with the delimiters and headers of every protocol drawn often. */
const noiseArbitrary = fc
  .array(
    fc.oneof(
      fc.nat(255),
      fc.constantFrom(0x7e, 0x7d, 0x3a, 0x0d, 0x2c, 0xae, 0xa7, 0x17, 0x10, 0x01),
    ),
    { maxLength: 400, size: "max" },
  )
  .map((bytes) => Uint8Array.from(bytes));

test.each(RANGEFINDER_PROTOCOLS)(
  "$id yields no reading from noise and does not throw",
  ({ id }) => {
    const property = fc.property(fc.array(noiseArbitrary), (chunks) => {
      expect(getReadings(decodeChunks(id, chunks))).toEqual([]);
    });
    fc.assert(property, OPTIONS);
  },
);

describe.each(READING_STREAMS)("$protocol: $note", ({ protocol, stream }) => {
  const expectedEvents = decodeChunks(protocol, [stream]);
  const [expectedReading] = getReadings(expectedEvents);

  test("the stream decodes after noise", () => {
    const property = fc.property(noiseArbitrary, (noise) => {
      expect(getReadings(decodeChunks(protocol, [noise, stream]))).toEqual([expectedReading]);
    });
    fc.assert(property, OPTIONS);
  });

  test("the stream decodes after a truncated copy of itself", () => {
    for (let length = 1; length < stream.length; length++) {
      const events = decodeChunks(protocol, [stream.subarray(0, length), stream]);
      expect(getReadings(events).at(-1)).toEqual(expectedReading);
    }
  });
});

test.each(READING_STREAMS.filter(({ protocol }) => protocol !== "atn-ld99"))(
  "$protocol decodes the same however it is split: $note",
  ({ protocol, stream }) => {
    const property = fc.property(fc.array(fc.nat(stream.length)), (cuts) => {
      const offsets = [0, ...cuts.sort((first, second) => first - second)];
      const chunks = offsets.map((offset, index) => stream.subarray(offset, offsets[index + 1]));
      expect(decodeChunks(protocol, chunks)).toEqual(decodeChunks(protocol, [stream]));
    });
    fc.assert(property, OPTIONS);
  },
);

// ATN accepts two checksums for a frame in yards, so a change of 1 in such a frame is undetectable.
const isAtnYardsFrame = (protocol, bytes) => protocol === "atn-ld99" && (bytes[2] & 1) === 1;

test.each(READING_STREAMS.filter(({ protocol, stream }) => !isAtnYardsFrame(protocol, stream)))(
  "$protocol yields no other reading when any one byte is corrupted: $note",
  ({ protocol, stream }) => {
    const originalReading = JSON.stringify(getReadings(decodeChunks(protocol, [stream]))[0]);
    const otherReadings = [];
    for (let offset = 0; offset < stream.length; offset++) {
      for (let mask = 1; mask < 256; mask++) {
        const corrupted = stream.map((byte, index) => (index === offset ? byte ^ mask : byte));
        if (isAtnYardsFrame(protocol, corrupted)) continue;
        const readings = getReadings(decodeChunks(protocol, [corrupted]));
        otherReadings.push(
          ...readings.filter((reading) => JSON.stringify(reading) !== originalReading),
        );
      }
    }
    expect(otherReadings).toEqual([]);
  },
);

test.each(["sig-bdx", "vectronix-terrapin-x"])(
  "%s discards a frame that never ends",
  (protocolId) => {
    const events = decodeChunks(protocolId, [new Uint8Array(1000).fill(0x41)]);
    expect(events).toContainEqual(expect.objectContaining({ kind: "malformed" }));
  },
);
