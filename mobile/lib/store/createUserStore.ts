import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { userStorage } from "@/lib/storage/userStorage";

/** Creates a store that is persisted per account. List it in `USER_STORES`, which loads and resets it. */
export function createUserStore<T extends object>(name: string, initialState: T) {
  return create<T>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => userStorage),
      skipHydration: true,
    }),
  );
}
