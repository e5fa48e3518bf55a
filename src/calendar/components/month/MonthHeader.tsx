import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { formatMonth } from '../../../utils/formatDate';
import { useMonthGrid } from '../../hooks/MonthGridContext';
import { listWeekdays, WEEKDAY_NAMES } from '../../utils/calendarDays';

export function MonthHeader(): ReactElement {
  const { month, selection } = useMonthGrid();
  const { locale } = useServices();
  return (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="headline" style={styles.title}>
          {formatMonth(month.monthStart)}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label="Previous month"
          onPress={() => selection.shiftMonth(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label="Next month"
          onPress={() => selection.shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdays(locale.firstWeekday).map(weekday => (
          <Caption key={weekday} isCentered style={styles.weekday}>
            {WEEKDAY_NAMES[weekday].charAt(0)}
          </Caption>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.sm },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xxs },
  weekday: { flex: 1 },
});
