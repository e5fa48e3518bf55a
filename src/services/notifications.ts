import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;

const CHANNEL_NAMES = { reminder: 'Workout reminders', timer: 'Workout timer' };
type Channel = keyof typeof CHANNEL_NAMES;

const ANDROID_12_API_LEVEL = 31;

/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Daily and weekly triggers repeat until cancelled. `weekday` 0 is Sunday. */
export type NotificationTrigger =
  | { type: 'date'; fireAt: number }
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface LocalNotification {
  /** Starts with `${channel}:`. Scheduling the same id again replaces it. */
  id: string;
  /** Only reminders are shown while the app is in the foreground. */
  channel: Channel;
  title: string;
  body: string;
  trigger: NotificationTrigger;
}

export interface Notifications {
  /** Also `denied` if the user has turned `channel` off on Android. */
  getPermission(channel?: Channel): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /**
   * Reports each tapped notification once, including the one that launched the
   * app. Returns the function that removes `listener`.
   */
  addTapListener(listener: (id: string) => void): () => void;
  openSettings(): Promise<void>;
  /** Whether notifications can be late unless the user allows exact alarms. */
  hasExactAlarmSetting: boolean;
  openExactAlarmSetting(): Promise<void>;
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

async function isChannelBlocked(channel: Channel): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const settings = await ExpoNotifications.getNotificationChannelAsync(channel);
  return settings?.importance === AndroidImportance.NONE;
}

/** Ignores `status`, which Android 13 reports as denied before the first prompt. */
function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function toExpoTrigger(
  trigger: NotificationTrigger,
): ExpoNotifications.SchedulableNotificationTriggerInput {
  switch (trigger.type) {
    case 'date':
      return { type: SchedulableTriggerInputTypes.DATE, date: trigger.fireAt };
    case 'daily':
      return { ...trigger, type: SchedulableTriggerInputTypes.DAILY };
    case 'weekly':
      return {
        ...trigger,
        type: SchedulableTriggerInputTypes.WEEKLY,
        // In expo-notifications, Sunday is 1.
        weekday: trigger.weekday + 1,
      };
  }
}

function addTapListener(listener: (id: string) => void): () => void {
  function handleResponse({
    notification,
  }: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    listener(notification.request.identifier);
  }

  const subscription =
    ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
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
    async getPermission(channel) {
      if (channel && (await isChannelBlocked(channel))) {
        return 'denied';
      }
      return toPermission(await ExpoNotifications.getPermissionsAsync());
    },
    async requestPermission() {
      await ensureAndroidChannels();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    async scheduleNotification({ id, channel, title, body, trigger }) {
      await ensureAndroidChannels();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { ...toExpoTrigger(trigger), channelId: channel },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async listScheduledIds() {
      const requests =
        await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },
    addTapListener,
    openSettings: () => Linking.openSettings(),
    hasExactAlarmSetting:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSetting: () =>
      Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  };
}
