export { AppText, BASE_TEXT_STYLE, MAX_FONT_SCALE, type TextTone } from "./AppText";
export { FittedText } from "./FittedText";
