export { MessagePanel } from "./MessagePanel";
