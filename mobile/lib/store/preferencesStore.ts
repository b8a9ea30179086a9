import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "@/lib/api/generated";
import { getDeviceLanguage } from "@/lib/i18n/languages";
import { encryptedStorage } from "@/lib/storage/encryptedStorage";

export const APPEARANCES = ["system", "light", "dark"] as const;

type Preferences = {
  language: Language;
  appearance: (typeof APPEARANCES)[number];
  /** Server time minus phone time, as of the last response. */
  clockOffsetMs: number;
};

/** Settings of the phone, which outlive a session. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: getDeviceLanguage(), appearance: "system", clockOffsetMs: 0 }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => encryptedStorage),
    skipHydration: true,
  }),
);
