import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import {
  accent,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme';
import { useRequiredContext } from '../../../contexts/useRequiredContext';
import { formatDay } from '../../../utils/formatDate';
import { MonthGridContext } from '../../hooks/MonthGridContext';
import { markerStyles } from './markerStyles';

const CIRCLE_SIZE = sizes.touchTarget - spacing.xs;

/** Two digits at this scale still fit inside the ring. */
const MAX_DAY_FONT_SCALE = 1.3;

export function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const { month, selection } = useRequiredContext(
    MonthGridContext,
    'MonthGridContext',
  );
  const { today, selectedDate, selectDate } = selection;
  const localDate = date?.dateString;
  const dayName = useMemo(
    () => localDate && formatDay(localDate, 'long', today),
    [localDate, today],
  );
  if (!date) {
    return null;
  }
  const isToday = localDate === today;
  const isSelected = localDate === selectedDate;
  const isTrained = month.trainedDays.includes(date.dateString);
  const isScheduled = month.scheduledDays.includes(date.dateString);
  const labelParts = [
    dayName,
    isToday && 'today',
    isTrained && 'trained',
    isScheduled && 'scheduled',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => selectDate(date.dateString)}
      style={styles.cell}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        {isScheduled && (
          <View style={[StyleSheet.absoluteFill, markerStyles.ring]} />
        )}
        <AppText
          variant={isToday || isSelected ? 'headline' : 'body'}
          color={isToday ? accent.color : colors.text}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {date.day}
        </AppText>
        {isTrained && <View style={[markerStyles.dot, styles.dot]} />}
      </View>
    </Touchable>
  );
}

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
  dot: { position: 'absolute', bottom: spacing.xs },
});
