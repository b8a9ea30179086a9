import "@/lib/i18n";

import * as Notifications from "expo-notifications";

import { reminderScheduler } from "@/lib/services/native/reminderScheduler";

let mockScheduledRequests = [];

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockScheduledRequests.push(request),
  cancelAllScheduledNotificationsAsync: async () => (mockScheduledRequests = []),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const DATE = new Date("2027-02-01T09:00");

function buildReminders(...bodies) {
  return bodies.map((body) => ({ date: DATE, title: "Pas à Pas", body }));
}

it.each([
  [{ granted: true, canAskAgain: false }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reports the permission %j as %s", async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await reminderScheduler.getPermission()).toBe(expected);
});

it("creates Android's channel before asking for permission", async () => {
  await reminderScheduler.requestPermission();

  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
});

it("schedules a reminder with a date trigger on its channel", async () => {
  await reminderScheduler.replaceReminders(buildReminders("Tomorrow"));

  expect(mockScheduledRequests).toEqual([
    {
      content: { title: "Pas à Pas", body: "Tomorrow" },
      trigger: { type: "date", date: DATE, channelId: "deadlines" },
    },
  ]);
});

it("keeps only the later of two overlapping replacements", async () => {
  await Promise.all([
    reminderScheduler.replaceReminders(buildReminders("Old 1", "Old 2", "Old 3")),
    reminderScheduler.replaceReminders(buildReminders("New")),
  ]);

  expect(mockScheduledRequests).toMatchObject([{ content: { body: "New" } }]);
});

it("reports and clears the reminder that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: "default" });
  const listener = jest.fn();

  reminderScheduler.addOpenListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
