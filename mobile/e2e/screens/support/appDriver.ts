import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { type CaptureOptions, captureScreen } from "./capture";

export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** Navigates like a deep link into the running app, which is much faster than loading the bundle again. */
  async openRoute(path: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.pushState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
    }, path);
  }

  /** Presses the last button whose name contains `name`, so that a sheet's wins over the screen's. */
  async pressButton(name: string): Promise<void> {
    await this.page.getByRole("button", { name }).last().click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole("textbox", { name, exact: true }).fill(text);
  }

  captureScreen(name: string, expectedContent: string | Locator, options?: CaptureOptions): Promise<void> {
    return captureScreen(this.page, name, expectedContent, options);
  }

  /** Opens a sheet with the button named `buttonName`, captures it and closes it. */
  async captureSheet(name: string, buttonName: string): Promise<void> {
    const sheet = this.page.getByRole("dialog");
    await this.pressButton(buttonName);
    await this.captureScreen(name, sheet);
    await sheet.getByRole("button", { name: this.t("common.close"), exact: true }).click();
    await sheet.waitFor({ state: "hidden" });
  }
}
