export { createArrowPath } from "./arrowPath";
export { Icon, type IconName } from "./Icon";
