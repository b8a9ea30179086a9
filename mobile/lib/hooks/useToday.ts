import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { getParisDate } from "@/lib/clock";

/** Today's ISO date in Paris, read again whenever the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, getParisDate);
}
