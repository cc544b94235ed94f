const SIGN = /^([+\-−–]?) ?(.*)$/;
const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** The decimal mark, if any, differs from the group separator: "2,700", "1.013,25", "2 700.5". */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Fields with a smaller maximum read "1,500" as 1.5. */
const SMALLEST_GROUPED_NUMBER = 1000;

const parseMagnitude = (text: string, fieldMaximum: number): number | null => {
  const groupedMatch = fieldMaximum >= SMALLEST_GROUPED_NUMBER ? GROUPED_NUMBER.exec(text) : null;
  if (groupedMatch) {
    const [, integerPart = "", , fractionPart = ""] = groupedMatch;
    return Number(`${integerPart.replace(/\D/g, "")}.${fractionPart}`);
  }
  return UNGROUPED_NUMBER.test(text) ? Number(text.replace(",", ".")) : null;
};

/**
 * Parses typed text. Returns null for empty or non-numeric text.
 * `fieldMaximum` is the field's upper limit in display units.
 */
export const parseNumber = (text: string, fieldMaximum: number): number | null => {
  const [, sign, unsignedText = ""] = SIGN.exec(text.trim().replace(/\s+/g, " ")) ?? [];
  const magnitude = parseMagnitude(unsignedText, fieldMaximum);
  if (magnitude === null || !Number.isFinite(magnitude)) return null;
  return sign === "" || sign === "+" || magnitude === 0 ? magnitude : -magnitude;
};

/** Inverts the sign of partially typed text, which may be empty. */
export const toggleSign = (text: string): string => {
  const [, sign, unsignedText = ""] = SIGN.exec(text.trim()) ?? [];
  return sign === "" || sign === "+" ? `−${unsignedText}` : unsignedText;
};
