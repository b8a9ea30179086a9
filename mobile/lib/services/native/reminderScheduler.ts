import * as Notifications from "expo-notifications";
import { t } from "i18next";

import { createSerialQueue } from "@/lib/serialQueue";

import type { ReminderScheduler } from "../types";

const CHANNEL_ID = "deadlines";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("reminders.title"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const enqueueReplacement = createSerialQueue();

export const reminderScheduler: ReminderScheduler = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },
  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  replaceReminders: (reminders) =>
    enqueueReplacement(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (reminders.length > 0) await createChannel();
      for (const { date, title, body } of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
      }
    }),
  addOpenListener(listener) {
    function handleResponse() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    // A reminder that launched the app was opened before any listener existed.
    if (Notifications.getLastNotificationResponse()) handleResponse();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
