import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  accent,
  colors,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  textStyles,
} from '../../constants/theme';
import { AppText } from '../AppText';

interface TitleFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
}

/** An editable title that wraps. An invisible copy of the text sets its height. */
export function TitleField({
  label,
  text,
  onChangeText,
}: TitleFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="title" style={styles.sizingText}>
        {text}
      </AppText>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={accent.color}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={text}
        onChangeText={newText => onChangeText(newText.replace(/\r?\n/g, ' '))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: sizes.touchTarget },
  sizingText: { paddingVertical: spacing.xs, opacity: 0 },
  input: {
    ...textStyles.title,
    color: colors.text,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
