import { useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {
  accent,
  colors,
  inputTextStyle,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { Caption } from '../Caption';
import { FieldError } from './FieldError';

/**
 * On Android, a centred single-line input can scroll sideways, so it keeps a drag
 * from scrolling the screen. A multiline input cannot.
 */
const CENTERED_INPUT_PROPS = Platform.select<TextInputProps>({
  android: { multiline: true, submitBehavior: 'blurAndSubmit' },
});

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, where the context makes it obvious. */
  isLabelHidden?: boolean;
  isCentered?: boolean;
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  isCentered = false,
  error,
  isInvalid = Boolean(error),
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Caption variant="captionStrong">{label}</Caption>}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={accent.color}
        // A multiline field grows, so iOS scrolls the screen to keep its caret visible.
        scrollEnabled={inputProps.multiline ? false : undefined}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isCentered && styles.centered,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          style,
        ]}
        {...(isCentered && CENTERED_INPUT_PROPS)}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    ...inputTextStyle,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.transparent,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.field,
  },
  multiline: {
    minHeight: 2 * sizes.touchTarget,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  centered: { textAlign: 'center' },
  focused: { borderColor: accent.color },
  invalid: { borderColor: colors.destructive },
});
