import { useEffect, useEffectEvent } from 'react';
import {
  getReminderWorkoutId,
  isReminderId,
} from '../../calendar/utils/reminderIds';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useSessionStore } from '../../timer/hooks/useSessionStore';
import { useWorkoutEditorNavigation } from './useWorkoutEditorNavigation';

/** Opens the workout of a reminder that the user taps, unless a session is running. */
export function useReminderNavigation(): void {
  const { notifications } = useServices();
  const { openWorkout } = useWorkoutEditorNavigation();
  const store = useSessionStore();
  const handleTap = useEffectEvent((notificationId: string) => {
    if (isReminderId(notificationId) && store.getState().session === null) {
      openWorkout(getReminderWorkoutId(notificationId)).catch(showErrorToast);
    }
  });

  useEffect(
    () => notifications.addTapListener(id => handleTap(id)),
    [notifications],
  );
}
