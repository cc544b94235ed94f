import type { ReactNode } from "react";

import type { NumberField } from "../../validation";
import { TextField, type TextFieldProps } from "./TextField";

type Props = Pick<TextFieldProps, "name" | "label" | "onEdit"> & {
  field: NumberField;
  isUnitHidden?: boolean;
};

/** A field that allows negative values gets a ± button, because number pads have no minus key. */
export const NumberInput = ({ field, isUnitHidden, ...textFieldProps }: Props): ReactNode => (
  <TextField
    {...textFieldProps}
    inputMode="decimal"
    unitSymbol={isUnitHidden ? undefined : field.unit.symbol}
    hasSignButton={field.limit.min < 0}
  />
);
