export { LabeledSegmentedControl } from "./LabeledSegmentedControl";
export { SegmentedControl } from "./SegmentedControl";
