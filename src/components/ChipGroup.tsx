import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';

interface ChipGroupProps<Option extends string | number> {
  options: readonly Option[];
  getLabel: (option: Option) => string;
  getIcon?: (option: Option) => IconName;
  selectedOptions: readonly Option[];
  role?: 'checkbox' | 'radio';
  onPress: (option: Option) => unknown;
}

/** One chip per option, wrapping onto further lines. */
export function ChipGroup<Option extends string | number>({
  options,
  getLabel,
  getIcon,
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
          icon={getIcon?.(option)}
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
