import { create } from "zustand";

import type { ReminderPermission, ReminderScheduler } from "@/lib/services/types";
import { usePromptStore } from "@/lib/store/promptStore";

export const useReminderPermissionStore = create<{ permission: ReminderPermission | null }>(() => ({
  permission: null,
}));

export async function refreshReminderPermission(scheduler: ReminderScheduler): Promise<void> {
  useReminderPermissionStore.setState({ permission: await scheduler.getPermission() });
}

export async function requestReminderPermission(scheduler: ReminderScheduler): Promise<void> {
  usePromptStore.setState({ hasAskedForReminders: true });
  await scheduler.requestPermission();
  await refreshReminderPermission(scheduler);
}
