import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../components/toast';
import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseQueryOptions } from '../../hooks/useDatabaseQuery';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { SCHEDULES_QUERY } from '../hooks/useSchedules';
import { createReminderReconciler } from '../operations/reconcileReminders';

/**
 * Reconciles the pending reminders on launch, on foreground, and whenever a
 * schedule, the name of its workout or the permission changes. Mount it once.
 */
export function ReminderReconciler(): null {
  const database = useDatabase();
  const services = useServices();
  const [reconcileReminders] = useState(() =>
    createReminderReconciler(database, services),
  );
  const { permission, refreshPermission } = useReminderPermission();
  // useSchedules throws on a failed read, which here would unmount the app.
  const { data: schedules } = useQuery(
    useDatabaseQueryOptions(SCHEDULES_QUERY),
  );

  useEffect(() => {
    if (schedules && permission) {
      reconcileReminders().catch(showErrorToast);
    }
  }, [permission, reconcileReminders, schedules]);

  useForegroundEffect(() => {
    refreshPermission();
    reconcileReminders().catch(showErrorToast);
  });

  return null;
}
