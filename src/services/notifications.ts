import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;

const CHANNEL_NAMES = { reminder: 'Workout reminders', timer: 'Workout timer' };

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Starts with `${channel}:`. Scheduling the same id again replaces it. */
  id: string;
  /** Only reminders are shown while the app is in the foreground. */
  channel: keyof typeof CHANNEL_NAMES;
  title: string;
  body: string;
  trigger: { type: 'date'; fireAt: number };
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
}

/** Android shows its permission prompt only once a channel exists. */
async function ensureAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name,
      importance: AndroidImportance.HIGH,
    });
  }
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isReminder = request.identifier.startsWith('reminder:');
      return {
        shouldShowBanner: isReminder,
        shouldShowList: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async getPermission() {
      return (await ExpoNotifications.getPermissionsAsync()).status;
    },
    async requestPermission() {
      await ensureAndroidChannels();
      return (await ExpoNotifications.requestPermissionsAsync()).status;
    },
    async scheduleNotification({ id, channel, title, body, trigger }) {
      await ensureAndroidChannels();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: trigger.fireAt,
          channelId: channel,
        },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async listScheduledIds() {
      const requests =
        await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },
  };
}
