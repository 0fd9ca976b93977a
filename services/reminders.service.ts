import * as Notifications from 'expo-notifications';

import type { ReminderService } from './types/reminders';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function hasPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
}

export const reminderService: ReminderService = {
  hasPermission,

  async requestPermission(channelName) {
    // Android 13 and later show the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
    return hasPermission();
  },

  async replaceAll(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { eventId, title, body, triggerMs } of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: eventId,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerMs,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  onOpen(listener) {
    function reportResponse(response: Notifications.NotificationResponse | null): void {
      if (response === null) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    reportResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};
