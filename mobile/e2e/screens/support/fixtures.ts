import { createInstance, type TFunction } from "i18next";

import type { Language } from "@/lib/api/generated";
import en from "@/lib/i18n/locales/en.json";
import fr from "@/lib/i18n/locales/fr.json";

import { AppDriver } from "./appDriver";
import { test as base } from "../../support/fixtures";
import { createEmail, signIn } from "../../support/session";

type Fixtures = {
  hasSampleData: boolean;
  language: Language;
  t: TFunction;
  app: AppDriver;
  /** Signs in as the user of `api`, then opens `path`. */
  startApp: (path?: string) => Promise<void>;
};

export const test = base.extend<Fixtures>({
  hasSampleData: [true, { option: true }],

  contextOptions: { reducedMotion: "reduce" },

  email: ({ hasSampleData }, provide) => provide(createEmail(hasSampleData ? "sample" : "user")),

  language: ({ locale }, provide) => provide(locale?.startsWith("fr") ? "fr" : "en"),

  async api({ api, language }, provide) {
    // An account with sample data starts in English.
    await api.sendJson("PATCH", "/me", { language });
    await provide(api);
  },

  async t({ language }, provide) {
    const resources = { en: { translation: en }, fr: { translation: fr } };
    await provide(await createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } }));
  },

  app: ({ page, t }, provide) => provide(new AppDriver(page, t)),

  // Depends on `api`, which creates the account in the project's language.
  async startApp({ page, email, app, api: _api }, provide) {
    await provide(async (path) => {
      await signIn(page, email);
      if (path) await app.openRoute(path);
    });
  },
});
