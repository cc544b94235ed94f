import * as fc from "fast-check";

import { createNumberArbitrary } from "../../test/fixtures/solverInputs";
import { convertToDisplay, convertToStored, formatNumber, UNIT_SYSTEMS } from "../units";
import {
  CLICK_VALUE_LIMITS,
  createNumberField,
  formatInitialText,
  formatLimit,
  LIMITS,
  parseFieldText,
} from ".";

const FIELD_CASES = Object.entries({ ...LIMITS, ...CLICK_VALUE_LIMITS }).flatMap(([name, limit]) =>
  UNIT_SYSTEMS.map((unitSystem) => ({ name, limit, unitSystem })),
);

describe.each(FIELD_CASES)("$name in $unitSystem", ({ limit, unitSystem }) => {
  const field = createNumberField(limit, unitSystem);
  const [minText, , maxText] = formatLimit(field).split(" ");

  test("both printed limits are accepted", () => {
    expect(parseFieldText(minText, field)).not.toBeNull();
    expect(parseFieldText(maxText, field)).not.toBeNull();
  });

  test("one display step beyond each printed limit is rejected", () => {
    const { decimals } = field.unit;
    const offsetText = (text, stepCount) =>
      formatNumber(Number(text.replace("−", "-")) + stepCount * 10 ** -decimals, decimals);
    expect(parseFieldText(offsetText(minText, -1), field)).toBeNull();
    expect(parseFieldText(offsetText(maxText, 1), field)).toBeNull();
  });

  test("unedited text keeps the stored value exactly", () => {
    const property = fc.property(createNumberArbitrary(limit), (storedValue) => {
      const openedField = createNumberField(limit, unitSystem, storedValue);
      expect(parseFieldText(formatInitialText(openedField), openedField)).toBe(storedValue);
    });
    fc.assert(property, { seed: 1 });
  });

  test("conversion to display units and back preserves the value", () => {
    const property = fc.property(createNumberArbitrary(limit), (storedValue) => {
      const displayValue = convertToDisplay(storedValue, field.unit);
      expect(convertToStored(displayValue, field.unit)).toBeCloseTo(storedValue, 6);
    });
    fc.assert(property, { seed: 1 });
  });
});

test("empty text is not 0", () => {
  expect(parseFieldText("", createNumberField(LIMITS.humidityPct, "metric", 0))).toBeNull();
});
