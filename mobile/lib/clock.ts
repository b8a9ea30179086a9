import { format } from "date-fns/format";
import { parse } from "date-fns/parse";

import { usePreferencesStore } from "./store/preferencesStore";

// The Date header has a resolution of one second, so smaller changes are noise.
const OFFSET_TOLERANCE_MS = 3000;

const parisDateFormat = new Intl.DateTimeFormat("fr-FR", {
  timeZone: "Europe/Paris",
  day: "2-digit",
  month: "2-digit",
  year: "numeric",
});

let lastEditTime = 0;

export function recordServerTime(dateHeader: string): void {
  const clockOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(clockOffsetMs - usePreferencesStore.getState().clockOffsetMs) > OFFSET_TOLERANCE_MS) {
    usePreferencesStore.setState({ clockOffsetMs });
    lastEditTime = 0;
  }
}

/** The phone's time in milliseconds, corrected by the last known server offset. */
function getCorrectedTime(): number {
  return Date.now() + usePreferencesStore.getState().clockOffsetMs;
}

/** The current calendar day in Paris, as an ISO date. Deadlines are French days wherever the phone is. */
export function getParisDate(): string {
  return format(parse(parisDateFormat.format(getCorrectedTime()), "dd/MM/yyyy", new Date()), "yyyy-MM-dd");
}

/** Returns a timestamp later than the version being edited and than the previous edit, whatever the clock says. */
export function createEditTimestamp(previousUpdatedAt?: string | null): string {
  const previousTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) : 0;
  lastEditTime = Math.max(getCorrectedTime(), previousTime + 1, lastEditTime + 1);
  return new Date(lastEditTime).toISOString();
}
