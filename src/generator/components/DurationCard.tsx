import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { colors, metricColors, sizes, spacing } from '../../constants/theme';
import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '../models/criteria';

interface DurationCardProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function DurationCard({
  minutes,
  onChange,
}: DurationCardProps): ReactElement {
  // `value` moves the native thumb, so it stays constant during a drag.
  const [dragStartMinutes, setDragStartMinutes] = useState<number | null>(null);
  const { color } = metricColors.time;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="headline">Duration</AppText>
        <Figure size="medium" value={minutes} unit="min" color={color} />
      </View>
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon="minus"
          label="One minute less"
          isDisabled={minutes <= MIN_DURATION_MINUTES}
          onPress={() => onChange(minutes - 1)}
        />
        <Slider
          accessibilityLabel="Duration"
          accessibilityValue={{ text: `${minutes} minutes` }}
          minimumValue={MIN_DURATION_MINUTES}
          maximumValue={MAX_DURATION_MINUTES}
          step={1}
          tapToSeek
          value={dragStartMinutes ?? minutes}
          onSlidingStart={() => setDragStartMinutes(minutes)}
          onValueChange={value => onChange(Math.round(value))}
          onSlidingComplete={() => setDragStartMinutes(null)}
          minimumTrackTintColor={color}
          maximumTrackTintColor={colors.control}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
        <IconButton
          variant="plain"
          icon="plus"
          label="One minute more"
          isDisabled={minutes >= MAX_DURATION_MINUTES}
          onPress={() => onChange(minutes + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  slider: { flex: 1, height: sizes.touchTarget },
});
