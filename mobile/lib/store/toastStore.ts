import { create } from "zustand";

export const useToastStore = create(() => ({ id: 0, text: "", isVisible: false }));

export function showToast(text: string): void {
  useToastStore.setState(({ id }) => ({ id: id + 1, text, isVisible: true }));
}

export function hideToast(): void {
  useToastStore.setState({ isVisible: false });
}
