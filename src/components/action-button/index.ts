export { ActionButton, type ButtonVariant } from "./ActionButton";
