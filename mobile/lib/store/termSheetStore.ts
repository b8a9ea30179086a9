import { create } from "zustand";

import type { Term } from "@/lib/api/generated";

export const useTermSheetStore = create<{ term: Term | null; isOpen: boolean }>(() => ({ term: null, isOpen: false }));

export function openTermSheet(term: Term): void {
  useTermSheetStore.setState({ term, isOpen: true });
}

export function closeTermSheet(): void {
  useTermSheetStore.setState({ isOpen: false });
}
