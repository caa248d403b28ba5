import { useRef, useState, type ReactElement } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, onFocus, onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused} onPress={() => inputRef.current?.focus()}>
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}
