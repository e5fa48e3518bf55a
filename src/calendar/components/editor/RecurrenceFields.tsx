import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/fields/DateField';
import { FieldError } from '../../../components/fields/FieldError';
import { TimeField } from '../../../components/fields/TimeField';
import { ListCard } from '../../../components/ListCard';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { metricColors } from '../../../constants/theme';
import { toLocalDate } from '../../../utils/localDate';
import { useNow } from '../../hooks/useNow';
import type { ScheduleForm } from '../../hooks/useScheduleForm';
import { REPEAT_RULES, type RepeatRule } from '../../models/schedule';
import { findNextOccurrence } from '../../utils/occurrences';
import { changeRepeatRule } from '../../utils/scheduleDraft';
import { formatOccurrence } from '../../utils/scheduleText';
import { WeekdayPicker } from './WeekdayPicker';

const REPEAT_LABELS: Record<RepeatRule, string> = {
  none: 'None',
  daily: 'Daily',
  weekly: 'Weekly',
};

export function RecurrenceFields({
  form: { draft, updateDraft, errors },
}: {
  form: ScheduleForm;
}): ReactElement {
  const now = useNow();
  const nextOccurrence = findNextOccurrence(draft, now);
  return (
    <>
      <ListCard>
        <DateField
          label="Start date"
          color={metricColors.schedule.color}
          value={draft.startDate}
          error={errors.startDate}
          onChange={startDate => updateDraft({ startDate })}
        />
        <TimeField
          label="Time"
          color={metricColors.schedule.color}
          value={draft.timeOfDay}
          error={errors.timeOfDay}
          onChange={timeOfDay => updateDraft({ timeOfDay })}
        />
      </ListCard>
      <Card>
        <View style={styles.header}>
          <AppText>Repeat</AppText>
          {nextOccurrence && (
            <Caption>
              Next: {formatOccurrence(nextOccurrence, toLocalDate(now))}
            </Caption>
          )}
        </View>
        <SegmentedControl
          label="Repeat"
          options={REPEAT_RULES}
          getLabel={repeat => REPEAT_LABELS[repeat]}
          selectedOption={draft.repeat}
          onSelect={repeat => updateDraft(changeRepeatRule(draft, repeat))}
        />
        {draft.repeat === 'weekly' && (
          <WeekdayPicker
            weekdays={draft.weekdays}
            onChange={weekdays => updateDraft({ weekdays })}
          />
        )}
        <FieldError message={errors.weekdays} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
