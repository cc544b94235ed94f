import type { ButtonVariant } from "../action-button";

export type DialogRequest<Value> = {
  title: string;
  message?: string;
  actions?: { label: string; value: Value; variant?: ButtonVariant; isDisabled?: boolean }[];
  /** Defaults to "Cancel", or to "OK" if there are no actions. */
  cancelLabel?: string;
};

/** Resolves to the chosen action's value, or to null if the dialog is dismissed. */
export type ShowDialog = <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;
