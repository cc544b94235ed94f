export { SolveScreen } from "./SolveScreen";
