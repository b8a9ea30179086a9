import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

const BADGE_DAY_COUNT = 14;
const URGENT_DAY_COUNT = 3;

export function countDaysLeft(deadline: string, today: string): number {
  return differenceInCalendarDays(parseISO(deadline), parseISO(today));
}

/** The tone of a deadline's badge and accent. A distant deadline has none. */
export function getDeadlineTone(deadline: string | null, today: string): "error" | "warning" | undefined {
  if (deadline === null) return undefined;
  const daysLeft = countDaysLeft(deadline, today);
  if (daysLeft <= URGENT_DAY_COUNT) return "error";
  return daysLeft <= BADGE_DAY_COUNT ? "warning" : undefined;
}
