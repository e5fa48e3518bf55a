import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import {
  accent,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme';
import { formatDay } from '../../../utils/formatDate';
import type { LocalDate } from '../../../utils/localDate';
import { markerStyles } from './markerStyles';

const CIRCLE_SIZE = sizes.touchTarget - spacing.xs;

/** Keeps a contrast of 3:1 against the card. */
const PAST_RING_OPACITY = 0.55;

/** Two digits at this scale still fit inside the ring. */
const MAX_DAY_FONT_SCALE = 1.3;

interface DayButtonProps {
  localDate: LocalDate;
  dayOfMonth: number;
  today: LocalDate;
  isSelected: boolean;
  isTrained: boolean;
  isScheduled: boolean;
  onSelect: (localDate: LocalDate) => void;
}

export const DayButton = memo(function DayButton({
  localDate,
  dayOfMonth,
  today,
  isSelected,
  isTrained,
  isScheduled,
  onSelect,
}: DayButtonProps): ReactElement {
  const isToday = localDate === today;
  const labelParts = [
    formatDay(localDate, 'long', today),
    isToday && 'today',
    isTrained && 'trained',
    isScheduled && 'scheduled',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(localDate)}
      style={styles.cell}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        {isScheduled && (
          <View
            style={[
              StyleSheet.absoluteFill,
              markerStyles.ring,
              localDate < today && styles.pastRing,
            ]}
          />
        )}
        <AppText
          variant={isToday || isSelected ? 'headline' : 'body'}
          color={isToday ? accent.color : colors.text}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {dayOfMonth}
        </AppText>
        {isTrained && <View style={[markerStyles.dot, styles.dot]} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedCircle: { backgroundColor: colors.control },
  pastRing: { opacity: PAST_RING_OPACITY },
  dot: { position: 'absolute', bottom: spacing.xs },
});
