import { useState } from 'react';
import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useDialogs } from '../../hooks/useDialogs';
import { assertNoFieldErrors, type FieldErrors } from '../../utils/validation';
import { scheduleSchema, type Schedule } from '../models/schedule';
import {
  deleteSchedule,
  saveSchedule,
} from '../repositories/scheduleRepository';
import { validateSchedule } from '../utils/scheduleDraft';
import { useReminderPermission } from './useReminderPermission';

const SETTINGS_OFFER = {
  title: 'Saved without a reminder',
  message:
    'Notifications are off for Repertoire. To get a reminder, allow them in Settings, then save again.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

const DELETE_CONFIRMATION = {
  title: 'Delete this schedule?',
  message: 'Its reminders stop. The workout and its sessions stay.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export interface ScheduleForm {
  draft: Schedule;
  updateDraft: (changes: Partial<Schedule>) => void;
  hasChanges: boolean;
  /** Empty until the first attempt to save. */
  errors: FieldErrors<Schedule>;
  /** Resolves to whether the editor can close. Rejects an invalid draft. */
  saveDraft: () => Promise<boolean>;
  /** Asks first. Resolves to whether the schedule was deleted. */
  confirmDeletion: () => Promise<boolean>;
}

export function useScheduleForm(initialSchedule: Schedule): ScheduleForm {
  const { clock, notifications } = useServices();
  const { confirmAction } = useDialogs();
  const { permission, requestPermission } = useReminderPermission();
  const writeSchedule = useDatabaseWrite(['schedules'], saveSchedule);
  const writeDeletion = useDatabaseWrite(['schedules'], deleteSchedule);
  const [baseline, setBaseline] = useState(initialSchedule);
  const [draft, setDraft] = useState(initialSchedule);
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function saveDraft(): Promise<boolean> {
    setIsSubmitted(true);
    assertNoFieldErrors(validateSchedule(draft, clock.now()));
    const isReminderRequested = draft.remind && permission !== 'denied';
    const remind = isReminderRequested && (await requestPermission());
    await writeSchedule(scheduleSchema.parse({ ...draft, remind }));
    setBaseline({ ...draft, remind });

    const isPromptRefused = isReminderRequested && !remind;
    if (!isPromptRefused) {
      showToast(
        remind ? 'Schedule saved' : 'Schedule saved without a reminder',
      );
    } else if (await confirmAction(SETTINGS_OFFER)) {
      await notifications.openSettings();
      return false;
    }
    return true;
  }

  async function confirmDeletion(): Promise<boolean> {
    const isConfirmed = await confirmAction(DELETE_CONFIRMATION);
    if (isConfirmed) {
      await writeDeletion(draft.id);
    }
    return isConfirmed;
  }

  return {
    draft,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    hasChanges: JSON.stringify(draft) !== JSON.stringify(baseline),
    errors: isSubmitted ? validateSchedule(draft, clock.now()) : {},
    saveDraft,
    confirmDeletion,
  };
}
