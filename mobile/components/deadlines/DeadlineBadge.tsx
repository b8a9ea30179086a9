import { t } from "i18next";

import { Badge } from "@/components/ui/Badge";
import { countDaysLeft, getDeadlineTone } from "@/lib/deadlines/urgency";
import { useToday } from "@/lib/hooks/useToday";

function describeDaysLeft(deadline: string, today: string): string {
  const count = countDaysLeft(deadline, today);
  if (count < 0) return t("deadlines.overdue");
  return count === 0 ? t("deadlines.dueToday") : t("deadlines.daysLeft", { count });
}

/** Shows only when the deadline is near or past. */
export function DeadlineBadge({ deadline }: { deadline: string | null }) {
  const today = useToday();
  const tone = getDeadlineTone(deadline, today);
  return deadline && tone ? <Badge tone={tone} label={describeDaysLeft(deadline, today)} /> : null;
}
