export { PinnedFooter } from "./PinnedFooter";
export { ScreenLayout } from "./ScreenLayout";
export { StackScreenLayout } from "./StackScreenLayout";
