import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accent, colors, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option extends string> {
  label: string;
  options: readonly Option[];
  getLabel?: (option: Option) => string;
  selectedOption: Option;
  onSelect: (option: Option) => unknown;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  getLabel = String,
  selectedOption,
  onSelect,
}: SegmentedControlProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? colors.onColor : colors.text}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {getLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.button,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: accent.color },
});
