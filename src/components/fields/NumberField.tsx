import { useContext, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, spacing } from '../../constants/theme';
import type { ParseResult } from '../../utils/parseNumber';
import { InvalidFieldsContext } from './InvalidFieldsContext';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'error'
> {
  value: number | null;
  formatValue: (value: number | null) => string;
  parseText: (text: string) => ParseResult;
  /** Called on each keystroke that leaves valid text. */
  onChange: (value: number | null) => void;
}

interface TypedInput {
  text: string;
  /** The field's value after `text` was typed. */
  value: number | null;
  error?: string;
}

export function NumberField({
  label,
  value,
  formatValue,
  parseText,
  onChange,
  style,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const invalidLabels = useContext(InvalidFieldsContext);
  const [lastInput, setLastInput] = useState<TypedInput | null>(null);
  // A value that was changed from outside replaces the typed text.
  const input = lastInput?.value === value ? lastInput : null;
  const isInvalid = input?.error !== undefined;

  useEffect(() => {
    if (!isInvalid) {
      return undefined;
    }
    invalidLabels?.add(label);
    return () => {
      invalidLabels?.delete(label);
    };
  }, [invalidLabels, isInvalid, label]);

  function handleChangeText(text: string): void {
    const result = parseText(text);
    setLastInput({ text, value, ...result });
    if ('value' in result) {
      onChange(result.value);
    }
  }

  return (
    <TextField
      label={label}
      isLabelHidden
      value={input?.text ?? formatValue(value)}
      error={input?.error}
      placeholder="–"
      returnKeyType="done"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={() => setLastInput(isInvalid ? input : null)}
      style={[styles.input, style]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.semiBold,
    textAlign: 'center',
  },
});
