import { MutationCache, QueryClient } from "@tanstack/react-query";
import { isAxiosError, isCancel } from "axios";

import { reportError } from "@/lib/errorReporting";
import { showToast } from "@/lib/store/toastStore";

import { getErrorMessage, getFailureCode, isPermanentFailure } from "./errors";

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

/** Pass as a mutation's `meta` when its screen shows the failure. Every other failure becomes a toast. */
export const INLINE_ERROR = { hasInlineError: true };

/** A failed request is expected on a phone. Any other error is a defect. */
export function reportUnexpectedError(error: unknown): void {
  if (!isAxiosError(error) && getFailureCode(error) === "unknown") reportError(error);
}

export function showFailure(error: unknown): void {
  reportUnexpectedError(error);
  if (!isCancel(error)) showToast(getErrorMessage(error));
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // Unused data stays, since it is what the app shows offline.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isPermanentFailure(error),
    },
    // Offline, a mutation fails at once instead of waiting. Edits that can wait go through the outbox.
    mutations: { networkMode: "always", gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (mutation.meta?.hasInlineError) reportUnexpectedError(error);
      else showFailure(error);
    },
  }),
});
