import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00') });

const notifications = jest.mocked(Notifications);
const REMINDER = {
  id: 'due-7',
  title: 'Due today',
  body: 'Bank statement',
  data: { requestId: '7' },
};
const TAP = {
  notification: { request: { content: { data: REMINDER.data } } },
} as unknown as Notifications.NotificationResponse;

function createPermission(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function storeTap() {
  notifications.getLastNotificationResponse.mockReturnValue(TAP);
}

function emitTapEvent() {
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](TAP);
}

beforeEach(() => {
  jest.resetAllMocks();
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'reports $expected for granted $granted and canAskAgain $canAskAgain',
  async ({ granted, canAskAgain, expected }) => {
    notifications.getPermissionsAsync.mockResolvedValue(createPermission(granted, canAskAgain));

    expect(await nativeNotifier.getPermission()).toBe(expected);
  },
);

it('reports a declined prompt as denied even when the system would ask again', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue(createPermission(false, true));

  expect(await nativeNotifier.requestPermission()).toBe('denied');
});

it('creates a channel only on Android', async () => {
  await nativeNotifier.scheduleNotification({ ...REMINDER, deliveryTime: new Date() });

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('schedules a notification under its id at its delivery time', async () => {
  const deliveryTime = new Date('2027-07-01T09:00:00');

  await nativeNotifier.scheduleNotification({ ...REMINDER, deliveryTime });

  expect(notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier: 'due-7', trigger: { date: deliveryTime.getTime(), channelId: 'reminders' } },
  ]);
});

it('moves a past delivery time into the future', async () => {
  await nativeNotifier.scheduleNotification({ ...REMINDER, deliveryTime: new Date(0) });

  expect(notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { trigger: { date: Date.now() + 2000 } },
  ]);
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  nativeNotifier.subscribeToTaps(listener);

  storeTap();
  emitTapEvent();

  expect(listener).toHaveBeenCalledWith({ requestId: '7' });
});

it('reports the launch tap once when its event also arrives', () => {
  const listener = jest.fn();
  storeTap();

  nativeNotifier.subscribeToTaps(listener);
  emitTapEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('drops an unreported tap when notifications are cleared', async () => {
  const listener = jest.fn();
  storeTap();

  await nativeNotifier.clearNotifications();
  nativeNotifier.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});
