import type { ReactElement } from 'react';
import { useNow } from '../hooks/useNow';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { useSchedules } from '../hooks/useSchedules';
import { findNextOccurrence } from '../utils/occurrences';
import { PermissionNotice } from './PermissionNotice';

/** Appears when an upcoming reminder lacks the permission to be shown. */
export function BlockedRemindersNotice(): ReactElement | null {
  const { permission } = useReminderPermission();
  const schedules = useSchedules();
  const now = useNow();
  if (!schedules || !permission || permission === 'granted') {
    return null;
  }
  const hasUpcomingReminder = schedules.some(
    schedule => schedule.remind && findNextOccurrence(schedule, now),
  );
  return hasUpcomingReminder ? <PermissionNotice /> : null;
}
