export { LinkLogScreen } from "./LinkLogScreen";
