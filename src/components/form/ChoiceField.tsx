import { type ReactNode, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import type { View } from "react-native";

import { SegmentedControl } from "../segmented-control";
import { FieldFrame } from "./FieldFrame";
import { useFormScrollView } from "./FormScrollView";

type Props<Value> = {
  name: string;
  label: string;
  options: readonly Value[];
  /** Called after the user selects a different option. */
  onEdit?: (value: Value) => void;
};

export const ChoiceField = <Value extends string>(props: Props<Value>): ReactNode => {
  const { name, label, options, onEdit } = props;
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  const { ref: registerField, value, onChange } = field;
  const { scrollToField } = useFormScrollView();
  const frameRef = useRef<View>(null);

  // react-hook-form calls focus() on the first invalid field.
  useImperativeHandle(registerField, () => ({ focus: () => scrollToField(frameRef.current) }));

  const selectOption = (option: Value): void => {
    if (option === value) return;
    onChange(option);
    onEdit?.(option);
  };

  return (
    <FieldFrame ref={frameRef} label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={options.find((option) => option === value) ?? null}
        onChange={selectOption}
        hasError={fieldState.invalid}
      />
    </FieldFrame>
  );
};
