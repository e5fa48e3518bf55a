import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Chip } from './Chip';

interface ChipGroupProps<Option extends string | number> {
  options: readonly Option[];
  getLabel: (option: Option) => string;
  selectedOptions: readonly Option[];
  role?: 'checkbox' | 'radio';
  onPress: (option: Option) => unknown;
}

/** One chip per option, wrapping onto further lines. */
export function ChipGroup<Option extends string | number>({
  options,
  getLabel,
  selectedOptions,
  role,
  onPress,
}: ChipGroupProps<Option>): ReactElement {
  return (
    <View style={styles.group}>
      {options.map(option => (
        <Chip
          key={option}
          role={role}
          label={getLabel(option)}
          isSelected={selectedOptions.includes(option)}
          onPress={() => onPress(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
