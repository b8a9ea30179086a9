import type { Locator, Page } from "@playwright/test";

type Name = string | RegExp;

/** Text of the current screen. The screens beneath it and the other tabs stay in the document. */
export function getText(page: Page, text: Name): Locator {
  return page.getByText(text).and(page.locator(":visible:not([aria-hidden=true] *)"));
}

export function getButton(scope: Page | Locator, name: Name): Locator {
  return scope.getByRole("button", { name });
}

export function getHeading(page: Page, name: Name): Locator {
  return page.getByRole("heading", { name, exact: true });
}

export function getTextbox(page: Page, name: Name): Locator {
  return page.getByRole("textbox", { name, exact: true });
}
