import type { Edit } from "@/lib/sync/edits";

import { createUserStore } from "./createUserStore";

type Outbox = { pendingEdits: Edit[]; rejectedEdits: Edit[] };

export const useOutboxStore = createUserStore<Outbox>("outbox", { pendingEdits: [], rejectedEdits: [] });

function omitRecord(edits: Edit[], { type, recordId }: Edit): Edit[] {
  return edits.filter((edit) => edit.type !== type || edit.recordId !== recordId);
}

/** Queues `edit` in place of any earlier edit of the same record. */
export function enqueueEdit(edit: Edit): void {
  useOutboxStore.setState(({ pendingEdits, rejectedEdits }) => ({
    pendingEdits: [...omitRecord(pendingEdits, edit), edit],
    rejectedEdits: omitRecord(rejectedEdits, edit),
  }));
}

export function removeEdits(isSelected: (edit: Edit) => boolean): void {
  useOutboxStore.setState(({ pendingEdits, rejectedEdits }) => ({
    pendingEdits: pendingEdits.filter((edit) => !isSelected(edit)),
    rejectedEdits: rejectedEdits.filter((edit) => !isSelected(edit)),
  }));
}

/** Does nothing when a newer edit has replaced `edit` in the meantime. */
export function rejectEdit(edit: Edit): void {
  const { pendingEdits, rejectedEdits } = useOutboxStore.getState();
  if (!pendingEdits.includes(edit)) return;
  useOutboxStore.setState({ pendingEdits: omitRecord(pendingEdits, edit), rejectedEdits: [...rejectedEdits, edit] });
}
