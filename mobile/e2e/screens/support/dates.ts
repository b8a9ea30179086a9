import { addDays, format } from "date-fns";
import { fr } from "date-fns/locale/fr";

export function formatRelativeDate(dayCount: number, pattern = "yyyy-MM-dd"): string {
  return format(addDays(new Date(), dayCount), pattern, { locale: fr });
}
