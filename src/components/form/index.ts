export { ChoiceField } from "./ChoiceField";
export { FieldRow } from "./FieldRow";
export { FormScrollView } from "./FormScrollView";
export { NumberInput } from "./NumberInput";
export { TextField } from "./TextField";
