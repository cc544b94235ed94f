export { DeleteAllDataButton } from "./DeleteAllDataButton";
