export { ProfileEditScreen } from "./ProfileEditScreen";
