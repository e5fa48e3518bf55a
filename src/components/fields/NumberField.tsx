import { useContext, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, spacing } from '../../constants/theme';
import type { ParseResult } from '../../utils/parseNumber';
import { RowErrorsContext } from './FieldRow';
import { InvalidFieldsContext } from './InvalidFieldsContext';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'error'
> {
  value: number | null;
  formatValue: (value: number | null) => string;
  parseText: (text: string) => ParseResult;
  /** Called as the user types. Invalid text restores the previous value. */
  onChange: (value: number | null) => void;
}

interface TypedInput {
  text: string;
  /** The field's value after `text` was typed. */
  value: number | null;
  /** The field's value before the first keystroke. */
  initialValue: number | null;
  error?: string;
}

export function NumberField({
  label,
  value,
  formatValue,
  parseText,
  onChange,
  onBlur,
  style,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const invalidLabels = useContext(InvalidFieldsContext);
  const setRowErrors = useContext(RowErrorsContext);
  const [lastInput, setLastInput] = useState<TypedInput | null>(null);
  // A value that was changed from outside replaces the typed text.
  const input = lastInput?.value === value ? lastInput : null;
  const error = input?.error;
  const isInvalid = error !== undefined;

  useEffect(() => {
    if (error === undefined) {
      return undefined;
    }
    invalidLabels?.add(label);
    setRowErrors?.(errors => ({ ...errors, [label]: error }));
    return () => {
      invalidLabels?.delete(label);
      setRowErrors?.(errors => ({ ...errors, [label]: undefined }));
    };
  }, [error, invalidLabels, label, setRowErrors]);

  function handleChangeText(text: string): void {
    const result = parseText(text);
    const initialValue = input ? input.initialValue : value;
    // Invalid text such as "1,000" must not leave its valid prefix as the value.
    const nextInput = { text, initialValue, value: initialValue, ...result };
    setLastInput(nextInput);
    if ('value' in result || value !== initialValue) {
      onChange(nextInput.value);
    }
  }

  return (
    <TextField
      label={label}
      isLabelHidden
      isCentered
      value={input?.text ?? formatValue(value)}
      isInvalid={isInvalid}
      error={setRowErrors ? undefined : error}
      placeholder="–"
      returnKeyType="done"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={event => {
        setLastInput(isInvalid ? input : null);
        onBlur?.(event);
      }}
      style={[styles.input, style]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.xs, fontFamily: fonts.semiBold },
});
