import type { ReactElement } from 'react';
import { Figure } from '../../../components/Figure';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { colors, metricColors } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { formatDay } from '../../../utils/formatDate';
import { toLocalDate } from '../../../utils/localDate';
import { useNow } from '../../hooks/useNow';
import { useWorkoutSchedules } from '../../hooks/useSchedules';
import type { Schedule } from '../../models/schedule';
import { hasEndedBefore } from '../../utils/occurrences';
import { formatRepeatRule } from '../../utils/scheduleText';
import { ReminderIcon } from '../ReminderIcon';

interface OtherSchedulesProps {
  draft: Schedule;
  onOpen: (scheduleId: string) => unknown;
}

/** The other schedules of the draft's workout, without those of a past day. */
export function OtherSchedules({
  draft,
  onOpen,
}: OtherSchedulesProps): ReactElement | null {
  const { locale } = useServices();
  const today = toLocalDate(useNow());
  const schedules = useWorkoutSchedules(draft.workoutId).filter(
    schedule => schedule.id !== draft.id && !hasEndedBefore(schedule, today),
  );
  if (schedules.length === 0) {
    return null;
  }
  return (
    <Section title="Also scheduled">
      <ListCard>
        {schedules.map(schedule => {
          const startDay = formatDay(schedule.startDate, 'medium', today);
          return (
            <ListRow
              key={schedule.id}
              title={formatRepeatRule(schedule, locale.firstWeekday)}
              subtitle={
                schedule.repeat === 'none' ? startDay : `From ${startDay}`
              }
              trailing={
                <>
                  <ReminderIcon remind={schedule.remind} />
                  <Figure
                    value={schedule.timeOfDay}
                    color={metricColors.schedule.color}
                  />
                  <Icon name="chevron-right" color={colors.secondaryText} />
                </>
              }
              onPress={() => onOpen(schedule.id)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
