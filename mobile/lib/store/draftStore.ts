import { createUserStore } from "./createUserStore";

/** Text that was typed and not yet sent, by the id of the case that it belongs to. */
export const useDraftStore = createUserStore<{ drafts: Record<string, string> }>("drafts", { drafts: {} });

export function getDraft(caseId: string): string {
  return useDraftStore.getState().drafts[caseId] ?? "";
}

export function setDraft(caseId: string, text: string): void {
  useDraftStore.setState(({ drafts: { [caseId]: _previousText, ...otherDrafts } }) => ({
    drafts: text === "" ? otherDrafts : { ...otherDrafts, [caseId]: text },
  }));
}

/** Adds a prepared question without replacing what the user had typed. */
export function appendToDraft(caseId: string, text: string): void {
  const draft = getDraft(caseId);
  if (!draft.includes(text)) setDraft(caseId, `${draft}\n${text}`.trim());
}
