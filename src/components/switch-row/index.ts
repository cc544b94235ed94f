export { SwitchRow } from "./SwitchRow";
