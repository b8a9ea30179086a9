import { create } from "zustand";

export type Session = { token: string; userId: string; email: string };

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));
