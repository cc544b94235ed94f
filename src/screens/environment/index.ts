export { EnvironmentSheet } from "./EnvironmentSheet";
