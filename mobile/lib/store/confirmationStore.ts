import { create } from "zustand";

type ConfirmationRequest = { title: string; message: string; confirmLabel: string; onConfirm: () => void };

/** `request` outlives `isOpen`, so that the sheet keeps its text while it fades out. */
export const useConfirmationStore = create<{ request: ConfirmationRequest | null; isOpen: boolean }>(() => ({
  request: null,
  isOpen: false,
}));

export function requestConfirmation(request: ConfirmationRequest): void {
  useConfirmationStore.setState({ request, isOpen: true });
}

export function closeConfirmation(): void {
  useConfirmationStore.setState({ isOpen: false });
}
