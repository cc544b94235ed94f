export { RangeCardScreen } from "./RangeCardScreen";
