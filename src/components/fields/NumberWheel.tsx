import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  textStyles,
} from '../../constants/theme';
import { Caption } from '../Caption';

interface NumberWheelProps {
  label: string;
  min?: number;
  max: number;
  value: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** The platform's picker for an integer: a wheel on iOS, a drop-down on Android. */
export function NumberWheel({
  label,
  min = 0,
  max,
  value,
  formatValue = String,
  onChange,
}: NumberWheelProps): ReactElement {
  const options = Array.from(
    { length: max - min + 1 },
    (_, index) => min + index,
  );
  return (
    <View style={styles.column}>
      <Caption aria-hidden variant="captionStrong" isCentered>
        {label}
      </Caption>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(_, index) => onChange(options[index] ?? value)}
          dropdownIconColor={colors.secondaryText}
          style={[styles.option, styles.picker]}
          itemStyle={styles.option}
        >
          {options.map(option => (
            <Picker.Item
              key={option}
              value={option}
              label={formatValue(option)}
              color={colors.text}
              style={styles.option}
            />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  frame: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  picker: {
    minHeight: sizes.tabBar,
    borderWidth: 0,
    backgroundColor: colors.card,
  },
  // Has no background, which on Android would cover the drop-down arrow.
  option: {
    fontFamily: fonts.semiBold,
    fontSize: textStyles.section.fontSize,
    textAlign: 'center',
    color: colors.text,
  },
});
