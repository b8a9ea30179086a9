/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter's pattern. */
import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";

import { ApiClient } from "./apiClient";
import { configureDevice, type TextRecognizerName } from "./device";
import { ModelClient } from "./modelClient";
import { createEmail } from "./session";
import { StandInCalls } from "./standIns";

type Fixtures = {
  textRecognizer: TextRecognizerName;
  /** An address that no other test uses. */
  email: string;
  /** Signed in as `email`. It creates the account in the language of the project's locale. */
  api: ApiClient;
  model: ModelClient;
  standIns: StandInCalls;
  /** Another phone, with storage of its own. */
  secondPage: Page;
  /** Fails the test if the context has an uncaught error or sends a crash report. */
  prepareDevice: (context: BrowserContext) => Promise<void>;
};

export const test = base.extend<Fixtures>({
  textRecognizer: ["fake", { option: true }],

  email: ({}, provide) => provide(createEmail()),

  standIns: ({}, provide) => provide(new StandInCalls()),

  async api({ request, email, locale }, provide) {
    await provide(await ApiClient.signIn(request, email, locale?.startsWith("fr") ? "fr" : "en"));
  },

  async model({ request }, provide) {
    const model = new ModelClient(request);
    await provide(model);
    await model.deleteScript();
  },

  async prepareDevice({ textRecognizer, standIns }, provide) {
    const uncaughtErrors: Error[] = [];
    await provide(async (context) => {
      context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
      standIns.recordFrom(context);
      await configureDevice(context, textRecognizer);
    });
    expect(uncaughtErrors, "uncaught page errors").toEqual([]);
    expect(standIns.listArguments("recordError"), "crash reports").toEqual([]);
  },

  async context({ context, prepareDevice }, provide) {
    await prepareDevice(context);
    await provide(context);
    await context.unrouteAll({ behavior: "ignoreErrors" });
  },

  async secondPage({ browser, prepareDevice }, provide) {
    const context = await browser.newContext();
    await prepareDevice(context);
    await provide(await context.newPage());
    await context.unrouteAll({ behavior: "ignoreErrors" });
    await context.close();
  },
});

export { expect };
