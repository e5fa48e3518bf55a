import { format } from 'date-fns/format';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Caption } from '../../src/components/Caption';
import { Card } from '../../src/components/Card';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';
import { SwitchRow } from '../../src/components/SwitchRow';
import type {
  FakeNotifications,
  TimedNotification,
} from '../fakes/fakeNotifications';
import { EventList } from './EventList';
import type { PanelProps } from './panelProps';

const POLL_INTERVAL_MS = 1000;
const MAX_FIRED_COUNT = 10;

function formatFireTime({ fireAt }: TimedNotification): string {
  return format(fireAt, 'EEE d MMM HH:mm');
}

function describeNotification(notification: TimedNotification): string {
  const { title, trigger } = notification;
  const repetition = trigger.type === 'date' ? 'once' : trigger.type;
  return `${title} · ${formatFireTime(notification)} · ${repetition}`;
}

function NotificationControls({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactElement {
  const { store, fireDueNotifications } = notifications;
  const { permission, scheduled, fired, openedSettings } = useStore(store);

  useEffect(() => {
    fireDueNotifications();
    const interval = setInterval(fireDueNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [fireDueNotifications]);

  function setPermission(isGranted: boolean): void {
    store.setState({ permission: isGranted ? 'granted' : 'denied' });
    // On a phone, the app returns to the foreground after such a change.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <Section title="Notifications">
      <ListCard>
        <SwitchRow
          title="Notification permission"
          subtitle={
            openedSettings.length > 0 && 'The app has opened this setting'
          }
          isOn={permission === 'granted'}
          onChange={setPermission}
        />
      </ListCard>
      <EventList
        label="Pending notifications"
        events={scheduled.map(describeNotification).reverse()}
      />
      <Card role="log" aria-label="Fired notifications">
        <Caption>Fired notifications{fired.length === 0 && ': none'}</Caption>
        {fired
          .slice(-MAX_FIRED_COUNT)
          .reverse()
          .map(notification => (
            <ListRow
              key={`${notification.id}:${notification.fireAt}`}
              title={notification.title}
              subtitle={`${formatFireTime(notification)} · ${notification.body}`}
              onPress={() => notifications.tapNotification(notification.id)}
            />
          ))}
      </Card>
    </Section>
  );
}

/** On a phone, notifications are real and the system holds the permission. */
export function NotificationsSection({
  services: { browserServices },
}: PanelProps): ReactElement | null {
  return (
    browserServices && (
      <NotificationControls notifications={browserServices.notifications} />
    )
  );
}
