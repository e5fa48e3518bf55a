import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createNotifications } from '../../src/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: {
    DATE: 'date',
    DAILY: 'daily',
    WEEKLY: 'weekly',
  },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'reminder:1',
  channel: 'reminder',
  title: 'Leg day',
  body: 'Time to train.',
};
const TAP_RESPONSE = {
  notification: { request: { identifier: 'reminder:1' } },
};

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  notifications = createNotifications();
});

test.each([
  {
    name: 'a dated trigger',
    trigger: { type: 'date', fireAt: 1_799_431_320_000 },
    expected: { type: 'date', date: 1_799_431_320_000 },
  },
  {
    name: 'a daily trigger',
    trigger: { type: 'daily', hour: 7, minute: 5 },
    expected: { type: 'daily', hour: 7, minute: 5 },
  },
  {
    name: 'Sunday as weekday 1',
    trigger: { type: 'weekly', weekday: 0, hour: 18, minute: 2 },
    expected: { type: 'weekly', weekday: 1, hour: 18, minute: 2 },
  },
  {
    name: 'Saturday as weekday 7',
    trigger: { type: 'weekly', weekday: 6, hour: 18, minute: 2 },
    expected: { type: 'weekly', weekday: 7, hour: 18, minute: 2 },
  },
])('expo-notifications receives $name', async ({ trigger, expected }) => {
  await notifications.scheduleNotification({ ...REMINDER, trigger });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder:1',
    content: { title: 'Leg day', body: 'Time to train.', sound: true },
    trigger: { ...expected, channelId: 'reminder' },
  });
});

test('pending notifications are listed by identifier', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'reminder:1' },
    { identifier: 'timer:2' },
  ]);

  expect(await notifications.listScheduledIds()).toEqual([
    'reminder:1',
    'timer:2',
  ]);
});

test.each([
  ['reminder:1', true],
  ['timer:1', false],
])(
  'in the foreground, %s has shouldShowBanner %s',
  async (identifier, expected) => {
    const [[handler]] = ExpoNotifications.setNotificationHandler.mock.calls;

    const behavior = await handler.handleNotification({
      request: { identifier },
    });

    expect(behavior.shouldShowBanner).toBe(expected);
  },
);

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('%j is %s', async (response, expected) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(expected);
  });

  test('is denied for a channel that is turned off on Android', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    ExpoNotifications.getNotificationChannelAsync.mockResolvedValue({
      importance: ExpoNotifications.AndroidImportance.NONE,
    });

    expect(await notifications.getPermission('reminder')).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });

  test('is requested after the Android channels exist', async () => {
    let channelIds;
    ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => {
      const { calls } = ExpoNotifications.setNotificationChannelAsync.mock;
      channelIds = calls.map(([channelId]) => channelId);
      return { granted: true };
    });

    await notifications.requestPermission();

    expect(channelIds).toEqual(
      Platform.select({ android: ['reminder', 'timer'], ios: [] }),
    );
  });
});

describe('a tap listener', () => {
  test('receives a tap while the app runs', () => {
    const listener = jest.fn();
    notifications.addTapListener(listener);
    const [[handleResponse]] =
      ExpoNotifications.addNotificationResponseReceivedListener.mock.calls;

    handleResponse(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([['reminder:1']]);
  });

  test('consumes the tap that launched the app', () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    const listener = jest.fn();

    notifications.addTapListener(listener);

    expect(listener.mock.calls).toEqual([['reminder:1']]);
    expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('the exact-alarm setting', () => {
  test('is absent before API level 31', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(createNotifications().hasExactAlarmSetting).toBe(false);
  });

  test('exists from API level 31, on Android only', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    expect(createNotifications().hasExactAlarmSetting).toBe(
      Platform.select({ android: true, ios: false }),
    );
  });

  test('opens through its intent', async () => {
    await notifications.openExactAlarmSetting();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });
});
