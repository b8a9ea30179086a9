import { focusManager } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { reportError } from "@/lib/errorReporting";
import { openTab } from "@/lib/navigation";
import { useServices } from "@/lib/services/ServicesContext";
import { usePromptStore } from "@/lib/store/promptStore";

import { refreshReminderPermission, requestReminderPermission, useReminderPermissionStore } from "./reminderPermission";
import { buildReminders } from "./reminders";
import { useAgenda } from "./useAgenda";

/** Keeps the phone's reminders in step with the agenda, and asks for permission when the first date appears. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { agenda } = useAgenda();
  const { permission } = useReminderPermissionStore();
  const scheduledJsonRef = useRef<string>(null);

  useEffect(() => reminderScheduler.addOpenListener(() => openTab("/deadlines")), [reminderScheduler]);

  useEffect(() => {
    const refreshPermission = () => void refreshReminderPermission(reminderScheduler).catch(reportError);
    refreshPermission();
    return focusManager.subscribe(refreshPermission);
  }, [reminderScheduler]);

  useEffect(() => {
    if (!agenda) return;
    if (permission === "granted") {
      const reminders = buildReminders(agenda, new Date(), t);
      const remindersJson = JSON.stringify(reminders);
      if (remindersJson === scheduledJsonRef.current) return;
      scheduledJsonRef.current = remindersJson;
      reminderScheduler.replaceReminders(reminders).catch((error) => {
        scheduledJsonRef.current = null;
        reportError(error);
      });
    } else if (permission === "undetermined" && agenda.length > 0 && !usePromptStore.getState().hasAskedForReminders) {
      requestReminderPermission(reminderScheduler).catch(reportError);
    }
  }, [agenda, permission, reminderScheduler, t]);
}
