import { createCopyName, isDuplicateName } from "./profileNames";

test.each([" müller 308 ", "MÜLLER 308", "Müller   308", "Mu\u0308ller 308"])(
  "%j duplicates an existing name",
  (name) => expect(isDuplicateName(name, ["Müller 308"])).toBe(true),
);

test("a copy takes the first unused number", () => {
  expect(createCopyName("Tikka", ["Tikka", "tikka COPY"])).toBe("Tikka copy 2");
});

test("a copy of a 30-character name has 30 characters", () => {
  expect(createCopyName("x".repeat(30), [])).toBe(`${"x".repeat(25)} copy`);
});
