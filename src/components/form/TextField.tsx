import { type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { Pressable, type TextInput, type TextInputProps, type TextStyle, View } from "react-native";

import { usePalette } from "../../hooks";
import { FONT_FAMILIES } from "../../theme";
import { toggleSign } from "../../units";
import { AppText, BASE_TEXT_STYLE, MAX_FONT_SCALE } from "../app-text";
import { FieldFrame } from "./FieldFrame";
import { useFormScrollView } from "./FormScrollView";

const INPUT_STYLE: TextStyle = {
  ...BASE_TEXT_STYLE,
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 10,
  paddingVertical: 0,
  fontFamily: FONT_FAMILIES.text,
  fontSize: 24,
};

export type TextFieldProps = Pick<TextInputProps, "inputMode"> & {
  /** The field's key in the enclosing FormProvider. */
  name: string;
  label: string;
  unitSymbol?: string;
  hasSignButton?: boolean;
  /** Called after the user edits the text, and not after a programmatic change. */
  onEdit?: (text: string) => void;
};

export const TextField = (props: TextFieldProps): ReactNode => {
  const { name, label, inputMode, unitSymbol, hasSignButton, onEdit } = props;
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref: registerField, value, onChange } = field;
  const { InputComponent, scrollToField } = useFormScrollView();
  const palette = usePalette();
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  // react-hook-form calls focus() on the first invalid field.
  useImperativeHandle(registerField, () => ({
    focus: () => {
      inputRef.current?.focus();
      scrollToField(frameRef.current);
    },
  }));

  const changeText = (text: string): void => {
    onChange(text);
    onEdit?.(text);
  };

  const error = fieldState.error?.message;
  const validBorderClass = isFocused ? "border-foreground" : "border-border";
  const borderClass = error ? "border-warning" : validBorderClass;
  return (
    <FieldFrame ref={frameRef} label={label} error={error}>
      <View className={`flex-row items-center border-2 bg-surface ${borderClass}`}>
        {hasSignButton && (
          <Pressable
            role="button"
            aria-label={`Change sign of ${label}`}
            onPress={() => changeText(toggleSign(value))}
            className={`w-12 items-center justify-center self-stretch border-r-2 active:opacity-60 ${borderClass}`}
          >
            <AppText size="large">±</AppText>
          </Pressable>
        )}
        <InputComponent
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? unitSymbol}
          value={value}
          onChangeText={changeText}
          onFocus={() => {
            setIsFocused(true);
            scrollToField(frameRef.current);
          }}
          onBlur={() => setIsFocused(false)}
          inputMode={inputMode}
          autoCorrect={false}
          autoComplete="off"
          keyboardAppearance="dark"
          cursorColor={palette.foreground}
          selectionColor={palette.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[INPUT_STYLE, { color: palette.foreground }]}
        />
        {!!unitSymbol && (
          <AppText size="small" tone="muted" className="pr-2">
            {unitSymbol}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
};
