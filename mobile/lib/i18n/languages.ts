import { getLocales } from "expo-localization";

import type { Language } from "@/lib/api/generated";

export const LOCALE_TAGS: Record<Language, string> = { en: "en-GB", fr: "fr-FR" };

/** Each language is named in itself, so that a user can find theirs from either interface. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", fr: "Français" };

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === "fr" ? "fr" : "en";
}
