export { WarningBox } from "./WarningBox";
export { WarningText } from "./WarningText";

export const WRITE_FAILURE_MESSAGE =
  "Could not save. Free some storage on this phone and try again.";
