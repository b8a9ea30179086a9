import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";
import { subDays } from "date-fns/subDays";
import type { TFunction } from "i18next";

import type { Reminder } from "@/lib/services/types";

import type { AgendaItem } from "./agenda";

const LEAD_DAY_COUNTS = [14, 3, 1];
const REMINDER_HOUR = 9;
// iOS holds 64 pending notifications. Later ones are scheduled on a later launch.
const MAX_REMINDER_COUNT = 60;

function listItemReminders({ kind, date }: AgendaItem, t: TFunction): Reminder[] {
  const title = t("common.appName");
  const dueTime = setHours(parseISO(date), REMINDER_HOUR);
  if (kind === "followUp") return [{ date: dueTime, title, body: t("reminders.followUp") }];
  return LEAD_DAY_COUNTS.map((count) => ({
    date: subDays(dueTime, count),
    title,
    body: t("reminders.deadline", { count }),
  }));
}

/** Future reminders, earliest first. They show on the lock screen, so they name no case, office or amount. */
export function buildReminders(agenda: AgendaItem[], now: Date, t: TFunction): Reminder[] {
  const reminders = agenda.flatMap((item) => listItemReminders(item, t)).filter(({ date }) => date > now);
  const distinctReminders = new Map(reminders.map((reminder) => [JSON.stringify(reminder), reminder]));
  return [...distinctReminders.values()]
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
