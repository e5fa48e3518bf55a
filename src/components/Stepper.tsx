import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accent, colors, radii } from '../constants/theme';
import { formatCount } from '../utils/formatNumber';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** The singular of what is counted, such as "set". */
  noun: string;
  count: number;
  maxCount: number;
  onChange: (count: number) => void;
}

/** Counts from 1 to `maxCount`. */
export function Stepper({
  noun,
  count,
  maxCount,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon="minus"
        iconColor={accent.color}
        label={`Remove ${noun}`}
        isDisabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <AppText
        variant="label"
        color={accent.color}
        accessibilityLiveRegion="polite"
      >
        {formatCount(count, noun)}
      </AppText>
      <IconButton
        variant="plain"
        icon="plus"
        iconColor={accent.color}
        label={`Add ${noun}`}
        isDisabled={count >= maxCount}
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
