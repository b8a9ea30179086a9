import { isExists } from "date-fns/isExists";

import type { ParsedValue } from "./result";

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;

export function parseDate(text: string): ParsedValue {
  const dayFirstText = text
    .replace(/^(\d{4})-(\d{2})-(\d{2})$/, "$3/$2/$1")
    .replace(/^(\d{2})(\d{2})(\d{4})$/, "$1/$2/$3");
  const [, day, month, year] = /^(\d{1,2})[ /.-]+(\d{1,2})[ /.-]+(\d{2}|\d{4})$/.exec(dayFirstText) ?? [];
  if (!day || !month || !year) return { issue: "invalid_date" };
  if (year.length === 2) return { issue: "two_digit_year" };
  const isInRange = Number(year) >= MIN_YEAR && Number(year) <= MAX_YEAR;
  if (!isInRange || !isExists(Number(year), Number(month) - 1, Number(day))) return { issue: "invalid_date" };
  return { value: `${day.padStart(2, "0")}/${month.padStart(2, "0")}/${year}` };
}
