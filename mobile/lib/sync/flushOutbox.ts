import { CanceledError } from "axios";

import { getFailureCode, isPermanentFailure, SensitiveEditRejectedError } from "@/lib/api/errors";
import { createSerialQueue } from "@/lib/serialQueue";
import { rejectEdit, removeEdits, useOutboxStore } from "@/lib/store/outboxStore";
import { type Session, useSessionStore } from "@/lib/store/sessionStore";

import { sendEdit } from "./sendEdit";

const enqueueFlush = createSerialQueue();

function assertSessionIsCurrent(session: Session | null): void {
  if (useSessionStore.getState().session !== session) throw new CanceledError("Session ended during the outbox flush");
}

async function sendPendingEdits(session: Session | null): Promise<void> {
  const transientErrors: unknown[] = [];
  for (const edit of useOutboxStore.getState().pendingEdits) {
    assertSessionIsCurrent(session);
    try {
      await sendEdit(edit);
      removeEdits((candidate) => candidate === edit);
    } catch (error) {
      if (getFailureCode(error) === "network") throw error;
      if (isPermanentFailure(error)) rejectEdit(edit);
      else transientErrors.push(error);
    }
  }
  assertSessionIsCurrent(session);
  if (transientErrors.length > 0) throw transientErrors[0];
}

/** Sends every pending edit, and rejects if one is still pending. An edit leaves the outbox only once answered. */
export function flushOutbox(): Promise<void> {
  const { session } = useSessionStore.getState();
  return enqueueFlush(() => sendPendingEdits(session));
}

/** Precedes every request that can reach the model: the server redacts only what it knows to be sensitive. */
export async function flushBeforeModelCall(): Promise<void> {
  await flushOutbox();
  if (useOutboxStore.getState().rejectedEdits.some((edit) => edit.type === "dossierEntry" && edit.body.sensitive)) {
    throw new SensitiveEditRejectedError(
      "rejectedEdits holds a sensitive dossier entry that the server would not redact",
    );
  }
}
