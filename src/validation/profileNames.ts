import { MAX_NAME_LENGTH } from "./limits";

export const normalizeText = (text: string): string => text.normalize("NFC").trim();

const getComparisonKey = (name: string): string =>
  normalizeText(name).replace(/\s+/g, " ").toLowerCase();

export const isDuplicateName = (name: string, existingNames: readonly string[]): boolean =>
  existingNames.map(getComparisonKey).includes(getComparisonKey(name));

/** Returns "<name> copy", "<name> copy 2", and so on, truncated to MAX_NAME_LENGTH. */
export const createCopyName = (name: string, existingNames: readonly string[]): string => {
  // Terminates after at most existingNames.length + 1 iterations: every suffix is distinct.
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? " copy" : ` copy ${copyNumber}`;
    const prefix = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join("");
    const copyName = prefix.trimEnd() + suffix;
    if (!isDuplicateName(copyName, existingNames)) return copyName;
  }
};
