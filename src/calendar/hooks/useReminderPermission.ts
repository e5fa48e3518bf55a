import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import type { NotificationPermission } from '../../services/notifications';

interface ReminderPermission {
  /** Undefined while loading. ReminderReconciler refreshes it on foreground. */
  permission: NotificationPermission | undefined;
  refreshPermission: () => unknown;
  /** Shows the system's prompt if it can. Resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
}

export function useReminderPermission(): ReminderPermission {
  const { notifications } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => notifications.getPermission('reminder'),
  });
  return {
    permission: data,
    refreshPermission: refetch,
    async requestPermission() {
      await notifications.requestPermission();
      return (await refetch()).data === 'granted';
    },
  };
}
