import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import {
  TextField,
  type TextFieldProps,
} from '../../components/fields/TextField';
import { figureSizes, fonts, spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { UserFacingError } from '../../utils/UserFacingError';

interface CodeFieldProps extends TextFieldProps {
  onPasteText: (clipboardText: string) => unknown;
}

/** A large field for a short code, with a Paste button. */
export function CodeField({
  onPasteText,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const { textSharing } = useServices();

  async function pasteText(): Promise<void> {
    const clipboardText = await textSharing.readClipboard();
    if (clipboardText.trim() === '') {
      throw new UserFacingError('Nothing to paste. Copy the code first.');
    }
    onPasteText(clipboardText);
  }

  return (
    <>
      <TextField autoCorrect={false} style={styles.input} {...fieldProps} />
      <Button
        isCompact
        variant="tinted"
        icon="content-paste"
        label="Paste"
        onPress={pasteText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fonts.figure,
    fontSize: figureSizes.large.value,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
