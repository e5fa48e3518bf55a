import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { useReminderPermission } from '../hooks/useReminderPermission';

/** Offers the system's prompt while it can be shown, and Settings after that. */
export function PermissionNotice(): ReactElement {
  const { notifications } = useServices();
  const { permission, requestPermission } = useReminderPermission();
  const action =
    permission === 'undetermined'
      ? { label: 'Allow notifications', onPress: requestPermission }
      : { label: 'Open Settings', onPress: () => notifications.openSettings() };
  return (
    <Notice
      severity="warning"
      message="Reminders are off because Repertoire isn’t allowed to send notifications."
    >
      <Button isCompact variant="secondary" {...action} />
    </Notice>
  );
}
