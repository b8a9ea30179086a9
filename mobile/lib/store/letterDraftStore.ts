import { createUserStore } from "./createUserStore";

export type LetterDraft = {
  /** What the user typed, by input name. Other inputs fill from the dossier and the scanned letter. */
  typedValues: Partial<Record<string, string>>;
  /** The French body, once the user has rewritten it. */
  editedBody: string | null;
  /** The scanned letter that this one answers. */
  scanId?: string;
};

export const EMPTY_LETTER_DRAFT: LetterDraft = { typedValues: {}, editedBody: null };

/** Letter drafts by case id, then by template code. */
export const useLetterDraftStore = createUserStore<Partial<Record<string, Record<string, LetterDraft>>>>(
  "letterDrafts",
  {},
);

export function updateLetterDraft(caseId: string, templateCode: string, change: Partial<LetterDraft>): void {
  useLetterDraftStore.setState(({ [caseId]: drafts }) => ({
    [caseId]: { ...drafts, [templateCode]: { ...EMPTY_LETTER_DRAFT, ...drafts?.[templateCode], ...change } },
  }));
}
