import { useEffect } from "react";

import { reportUnexpectedError } from "@/lib/api/queryClient";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useOutboxStore } from "@/lib/store/outboxStore";

import { flushOutbox } from "./flushOutbox";

const DEBOUNCE_MS = 300;
const RETRY_DELAY_MS = 5000;

/** Flushes the outbox after each edit and on reconnection, and retries until it is empty. */
export function useOutboxSync(): void {
  const isOnline = useIsOnline();
  const pendingEdits = useOutboxStore((state) => state.pendingEdits);

  useEffect(() => {
    if (!isOnline || pendingEdits.length === 0) return;
    let isActive = true;
    let timer = setTimeout(attemptFlush, DEBOUNCE_MS);

    function attemptFlush() {
      flushOutbox().catch((error) => {
        reportUnexpectedError(error);
        if (isActive) timer = setTimeout(attemptFlush, RETRY_DELAY_MS);
      });
    }

    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [isOnline, pendingEdits]);
}
