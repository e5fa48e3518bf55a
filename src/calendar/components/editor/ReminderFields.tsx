import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServices } from '../../../contexts/ServicesContext';
import { useDialogs } from '../../../hooks/useDialogs';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import type { ScheduleForm } from '../../hooks/useScheduleForm';
import { PermissionNotice } from '../PermissionNotice';

const SETTINGS_OFFER = {
  title: 'Notifications are off',
  message: 'Allow them for Repertoire in Settings to get reminders.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

export function ReminderFields({
  form: { draft, updateDraft },
}: {
  form: ScheduleForm;
}): ReactElement {
  const { notifications } = useServices();
  const { confirmAction } = useDialogs();
  const isDenied = useReminderPermission().permission === 'denied';
  const isOn = draft.remind && !isDenied;

  async function setReminder(remind: boolean): Promise<void> {
    if (!isDenied) {
      updateDraft({ remind });
    } else if (await confirmAction(SETTINGS_OFFER)) {
      // The switch shows this once the user returns with the permission.
      updateDraft({ remind });
      await notifications.openSettings();
    }
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title="Reminder"
          subtitle="A notification when it’s time to train"
          isOn={isOn}
          onChange={setReminder}
        />
        {isOn && notifications.hasExactAlarmSetting && (
          <ListRow
            role="link"
            title="Alarms & reminders"
            subtitle="Allow this for Repertoire in Settings, or a reminder can be up to an hour late"
            onPress={() => notifications.openExactAlarmSetting()}
          />
        )}
      </ListCard>
      {isDenied && <PermissionNotice />}
    </>
  );
}
