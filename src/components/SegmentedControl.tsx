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
  /** As wide as its labels, for the end of a row. Otherwise it fills its parent. */
  isCompact?: boolean;
  onSelect: (option: Option) => unknown;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  getLabel = String,
  selectedOption,
  isCompact = false,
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
            style={[styles.touchTarget, !isCompact && styles.stretched]}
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
  touchTarget: { padding: spacing.xs },
  stretched: { flexGrow: 1, flexShrink: 1 },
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
