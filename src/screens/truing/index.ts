export { TruingScreen } from "./TruingScreen";
