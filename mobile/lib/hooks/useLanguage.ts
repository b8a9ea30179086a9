import type { Language } from "@/lib/api/generated";
import { usePreferencesStore } from "@/lib/store/preferencesStore";

export function useLanguage(): Language {
  return usePreferencesStore((state) => state.language);
}
