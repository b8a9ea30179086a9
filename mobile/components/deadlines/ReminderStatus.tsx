import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { StatusLine } from "@/components/ui/StatusLine";
import { TextLink } from "@/components/ui/TextLink";
import { requestReminderPermission, useReminderPermissionStore } from "@/lib/deadlines/reminderPermission";
import { useServices } from "@/lib/services/ServicesContext";

export function ReminderStatus() {
  const { t } = useTranslation();
  const { reminderScheduler, openSystemSettings } = useServices();
  const { permission } = useReminderPermissionStore();
  if (permission === "granted")
    return <StatusLine tone="neutral" icon="notifications-outline" text={t("reminders.on")} />;
  return (
    <Notice tone="warning" text={t("reminders.off")}>
      {permission === "denied" ? (
        <TextLink label={t("common.openSettings")} onPress={openSystemSettings} />
      ) : (
        <TextLink label={t("reminders.enable")} onPress={() => requestReminderPermission(reminderScheduler)} />
      )}
    </Notice>
  );
}
