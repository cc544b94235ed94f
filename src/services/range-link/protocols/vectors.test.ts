import vectors from "../../../../test/fixtures/protocol-vectors.json";
import { getProtocol, identifyAdvertisement } from ".";

const toHex = (bytes) => Buffer.from(bytes).toString("hex");

const decodeVector = ({ protocol, notificationsHex }) => {
  const decoder = getProtocol(protocol).createDecoder();
  return notificationsHex.flatMap((hex) => decoder.decodeNotification(Buffer.from(hex, "hex")));
};

const getExpectedOutcome = ({ kind, distanceM, angleDeg }) => {
  if (kind === "heartbeat" || kind === "ignored") return undefined;
  if (kind !== "reading") return expect.objectContaining({ kind });
  return { kind, distanceM: expect.closeTo(distanceM, 3), angleDeg: expect.closeTo(angleDeg, 3) };
};

test.each(vectors)("$protocol outcome: $note", (vector) => {
  const outcome = decodeVector(vector).findLast(({ kind }) => kind !== "write");
  expect(outcome).toEqual(getExpectedOutcome(vector.expected));
});

test.each(vectors.filter((vector) => vector.expectedWritesHex))(
  "$protocol writes: $note",
  (vector) => {
    const writes = vector.deviceName
      ? [getProtocol(vector.protocol).createHandshake(vector.deviceName)]
      : decodeVector(vector).flatMap((event) => (event.kind === "write" ? [event.bytes] : []));
    expect(writes.map(toHex)).toEqual(vector.expectedWritesHex);
  },
);

test("the uineye handshake is the hello frame", () => {
  expect(toHex(getProtocol("uineye").createHandshake(""))).toBe("aea70400060abcb7");
});

const createManufacturerData = (hex) => ({ manufacturerData: Buffer.from(hex, "hex") });

test.each([
  [{ localName: "ATN-LD99" }, "atn-ld99", "lrf"],
  [{ name: "K2200BDX-015157" }, "sig-bdx", "lrf"],
  [createManufacturerData("9b040288ffffffff0f0000"), "sig-bdx", "lrf"],
  [{ localName: "K3000BDX-000001" }, "sig-bdx", "bino"],
  [{ localName: "K3000BE", ...createManufacturerData("9b04") }, "sig-bdx", "bino"],
  [{ name: "FastM 12" }, "vectronix-terrapin-x", "lrf"],
  [createManufacturerData("8c0401a0ffffffff00"), "vectronix-terrapin-x", "lrf"],
  [{ serviceUuids: ["81480000-B0B7-4074-8A24-AE554E5CDBC4"] }, "vectronix-terrapin-x", "lrf"],
  [{ localName: "Rangefinder 7" }, "uineye", "lrf"],
  [{ name: "MLT-BT05", ...createManufacturerData("484d88a0") }, "uineye", "lrf"],
])("advertisement %# is recognized", (advertisement, protocolId, kind) => {
  expect(identifyAdvertisement(advertisement)).toEqual({ protocolId, kind });
});

test.each([
  {},
  { name: "ATN-LD99X" },
  { name: "MLT-BT05" },
  createManufacturerData("484d88a0"),
  createManufacturerData("9b"),
  { serviceUuids: ["0000ffe0-0000-1000-8000-00805f9b34fb"] },
  { serviceUuids: ["49535343-fe7d-4ae5-8fa9-9fafd205e455"] },
])("generic advertisement %# is not listed", (advertisement) => {
  expect(identifyAdvertisement(advertisement)).toBeNull();
});
