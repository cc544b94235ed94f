export { Tag, type TagVariant } from "./Tag";
