import * as Notifications from 'expo-notifications';
import { localNotificationAdapter } from './localNotification.adapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(() => ({ status: 'granted', granted: true })),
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

beforeEach(() => jest.clearAllMocks());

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
