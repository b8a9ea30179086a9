import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";

/** The Paris calendar day `dayCount` days from today, as the API, the screens and a letter write it. */
export function getDateFromToday(dayCount: number) {
  const today = parseISO(new Date().toLocaleDateString("sv-SE", { timeZone: "Europe/Paris" }));
  const date = addDays(today, dayCount);
  return {
    iso: format(date, "yyyy-MM-dd"),
    numeric: format(date, "dd/MM/yyyy"),
    french: format(date, "d MMMM yyyy", { locale: fr }),
  };
}
