import { addDays } from "date-fns/addDays";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";

import { formatIsoDate } from "@/lib/formatting";

/** The weeks, Monday to Sunday, that cover the month of `isoDate`. */
export function listMonthWeeks(isoDate: string): string[][] {
  const day = parseISO(isoDate);
  return eachWeekOfInterval({ start: startOfMonth(day), end: endOfMonth(day) }, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: 7 }, (_, dayIndex) => formatIsoDate(addDays(monday, dayIndex))),
  );
}
