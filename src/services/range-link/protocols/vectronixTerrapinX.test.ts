import {
  COMMANDS,
  encodeCommand,
  encodeFrame,
  FRAME_TYPES,
  VECTRONIX_TERRAPIN_X_PROTOCOL,
} from "./vectronixTerrapinX";

const MEASUREMENT = encodeCommand(COMMANDS.newMeasurement);
const NACK = encodeFrame(FRAME_TYPES.nack, [0x03, 0x10]);

const encodeData = (value) =>
  encodeFrame(FRAME_TYPES.data, [...new Uint8Array(Int32Array.of(value).buffer)]);

const getLastOutcome = (frames) => {
  const decoder = VECTRONIX_TERRAPIN_X_PROTOCOL.createDecoder();
  return frames.flatMap(decoder.decodeNotification).findLast(({ kind }) => kind !== "write");
};

test("a stalled exchange is dropped when the next measurement starts", () => {
  const frames = [MEASUREMENT, encodeData(61200), MEASUREMENT, encodeData(30000), encodeData(2000)];
  expect(getLastOutcome(frames)).toEqual({ kind: "reading", distanceM: 300, angleDeg: 2 });
});

test("a nack abandons the exchange", () => {
  const frames = [MEASUREMENT, encodeData(61200), NACK, encodeData(2000)];
  expect(getLastOutcome(frames).kind).toBe("malformed");
});

test("a reading built from a late reply is withdrawn", () => {
  const lateInclination = encodeData(12500);
  const secondExchange = [MEASUREMENT, lateInclination, encodeData(30000), encodeData(2000)];
  expect(getLastOutcome([MEASUREMENT, encodeData(61200), ...secondExchange])).toEqual({
    kind: "noTarget",
  });
});
