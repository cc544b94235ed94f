export { HintText } from "./HintText";
