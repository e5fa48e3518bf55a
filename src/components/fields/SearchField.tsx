import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  text,
  onChangeText,
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <TextField
        role="searchbox"
        label={label}
        isLabelHidden
        placeholder={label}
        value={text}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color={colors.secondaryText} />
      </View>
      {text !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          iconColor={colors.secondaryText}
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget, backgroundColor: colors.card },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
