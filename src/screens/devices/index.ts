export { DevicesScreen } from "./DevicesScreen";
