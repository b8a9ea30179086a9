// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { usePreferencesStore } from "@/lib/store/preferencesStore";

import en from "./locales/en.json";
import fr from "./locales/fr.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: usePreferencesStore.getState().language,
  resources: { en: { translation: en }, fr: { translation: fr satisfies typeof en } },
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});
