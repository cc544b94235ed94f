export { DialogProvider, useDialog } from "./DialogProvider";
export type { DialogRequest } from "./types";
