import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import type { LocalNotification, LocalNotificationGateway } from '../gateways/device.gateways';

const CHANNEL_ID = 'outdo';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Shared by concurrent callers, and limits the prompt to one for each launch. */
let permissionRequest: Promise<Notifications.NotificationPermissionsStatus> | undefined;

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the permission prompt only once a channel exists. iOS ignores the call.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Invitations and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const permission = await Notifications.getPermissionsAsync();
  // Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides.
  const canPrompt = permission.canAskAgain && AppState.currentState === 'active';
  if (permission.granted || !canPrompt) return permission.granted;
  await (permissionRequest ??= Notifications.requestPermissionsAsync());
  return (await Notifications.getPermissionsAsync()).granted;
}

const toContent = ({ title, body, path }: LocalNotification) => ({ title, body, data: { path } });

export const localNotificationAdapter: LocalNotificationGateway = {
  async showNotification(notification) {
    if (!(await requestPermission())) return;
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: toContent(notification),
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async replaceReminders(group, reminders) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${group}:`))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    const futureReminders = reminders.filter(({ date }) => date.getTime() > Date.now());
    if (futureReminders.length === 0 || !(await requestPermission())) return;
    for (const reminder of futureReminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${group}:${reminder.id}`,
        content: toContent(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.date,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  cancelAllReminders: () => Notifications.cancelAllScheduledNotificationsAsync(),

  onNotificationOpen(listener) {
    const reportResponse = (response: Notifications.NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    reportResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};
