import { encodeSentence, SIG_BDX_PROTOCOL } from "./sigBdx";

test.each([":AB,2,0,0,0,,0,0,0,0,0,5.0,", ":AB,2,0,0,0,669.3,0,0,0,0,0,,", ":AB,2,0,0,0,669.3,"])(
  "a measurement with a missing field is malformed: %s",
  (body) => {
    const events = SIG_BDX_PROTOCOL.createDecoder().decodeNotification(encodeSentence(body));
    expect(events).toEqual([expect.objectContaining({ kind: "malformed" })]);
  },
);

test("the KILO binoculars have a readable model name", () => {
  expect(SIG_BDX_PROTOCOL.getModelName("K3000BDX-000001")).toBe("KILO3000BDX");
});
