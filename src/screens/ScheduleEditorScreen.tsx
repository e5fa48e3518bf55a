import { useState, type ReactElement } from 'react';
import { OtherSchedules } from '../calendar/components/editor/OtherSchedules';
import { RecurrenceFields } from '../calendar/components/editor/RecurrenceFields';
import { ReminderFields } from '../calendar/components/editor/ReminderFields';
import { WorkoutField } from '../calendar/components/editor/WorkoutField';
import { useScheduleForm } from '../calendar/hooks/useScheduleForm';
import { useSchedules } from '../calendar/hooks/useSchedules';
import type { Schedule } from '../calendar/models/schedule';
import { createScheduleDraft } from '../calendar/utils/scheduleDraft';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import { colors } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useDiscardGuard } from '../navigation/hooks/useDiscardGuard';
import { useWorkoutEditorNavigation } from '../navigation/hooks/useWorkoutEditorNavigation';
import type { RootScreenProps } from '../navigation/routes';

type ScreenProps = RootScreenProps<'ScheduleEditor'>;

function ScheduleEditor({
  route: { params },
  navigation,
  schedules,
}: ScreenProps & { schedules: Schedule[] }): ReactElement {
  const { clock, random } = useServices();
  const [initialSchedule] = useState(
    () =>
      schedules.find(({ id }) => id === params.scheduleId) ??
      createScheduleDraft(random.createId(), clock.now(), params),
  );
  const isNew = initialSchedule.id !== params.scheduleId;
  const form = useScheduleForm(initialSchedule);
  const disableGuard = useDiscardGuard(form.hasChanges);
  const { openNewWorkout } = useWorkoutEditorNavigation();

  async function closeEditorAfter(
    action: () => Promise<boolean>,
  ): Promise<void> {
    const canClose = await action();
    if (canClose) {
      disableGuard();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={isNew ? 'New schedule' : 'Edit schedule'}
      onBack={navigation.goBack}
      actions={
        !isNew && (
          <IconButton
            icon="trash-can-outline"
            iconColor={colors.destructive}
            label="Delete schedule"
            onPress={() => closeEditorAfter(form.confirmDeletion)}
          />
        )
      }
      footer={
        <Button label="Save" onPress={() => closeEditorAfter(form.saveDraft)} />
      }
    >
      <ScreenScrollView>
        <WorkoutField form={form} onCreateWorkout={() => openNewWorkout()} />
        <RecurrenceFields form={form} />
        <ReminderFields form={form} />
        <OtherSchedules
          draft={form.draft}
          onOpen={scheduleId =>
            navigation.replace('ScheduleEditor', { scheduleId })
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function ScheduleEditorScreen(props: ScreenProps): ReactElement {
  const schedules = useSchedules();
  if (!schedules) {
    return <LoadingState />;
  }
  return <ScheduleEditor {...props} schedules={schedules} />;
}
