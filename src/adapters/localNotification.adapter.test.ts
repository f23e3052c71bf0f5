import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { localNotificationAdapter } from './localNotification.adapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(() => Promise.resolve()),
  getAllScheduledNotificationsAsync: () => [{ identifier: 'matches:old' }, { identifier: 'bookings:kept' }],
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const buildReminder = (offsetMs: number) => ({
  id: 'new',
  title: 'Tennis in 1 hour',
  body: 'With Rui',
  path: '/matches/1',
  date: new Date(Date.now() + offsetMs),
});

const ANDROID_INITIAL_PERMISSION = { status: 'denied', granted: false, canAskAgain: true };

function setPermission(permission: { granted: boolean }): void {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(permission as Notifications.NotificationPermissionsStatus);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  setPermission({ granted: true });
});

it("cancels only the group's earlier reminders", async () => {
  await localNotificationAdapter.replaceReminders('matches', []);

  expect(jest.mocked(Notifications.cancelScheduledNotificationAsync).mock.calls).toEqual([['matches:old']]);
});

it('schedules a reminder with its date and path', async () => {
  const reminder = buildReminder(60_000);

  await localNotificationAdapter.replaceReminders('matches', [reminder]);

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0]?.[0]).toMatchObject({
    identifier: 'matches:new',
    content: { data: { path: '/matches/1' } },
    trigger: { date: reminder.date },
  });
});

it('asks for no permission when every reminder is in the past', async () => {
  await localNotificationAdapter.replaceReminders('matches', [buildReminder(-1)]);

  expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
});

it('shows no permission prompt from the background', async () => {
  setPermission(ANDROID_INITIAL_PERMISSION);
  AppState.currentState = 'background';

  await localNotificationAdapter.showNotification(buildReminder(0));

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('prompts once for a permission that Android reports as denied before the first prompt', async () => {
  setPermission(ANDROID_INITIAL_PERMISSION);

  await localNotificationAdapter.replaceReminders('matches', [buildReminder(60_000)]);
  await localNotificationAdapter.replaceReminders('bookings', [buildReminder(60_000)]);

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
