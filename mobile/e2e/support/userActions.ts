import { expect, type Page } from "@playwright/test";

import { getButton, getTextbox } from "./locators";

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Opens a case from the list on Home. */
export async function openCase(page: Page, title: string): Promise<void> {
  await getButton(page, title).filter({ hasNotText: "Your next step" }).click();
}

export async function selectCaseOption(page: Page, name: string): Promise<void> {
  const menu = page.getByRole("dialog", { name: "Case options" });
  await getButton(page, "Case options").click();
  await getButton(menu, name).click();
  await expect(menu).toBeHidden();
}

/** Answers the confirmation sheet. */
export async function confirmAction(page: Page, buttonName: string): Promise<void> {
  await getButton(page.getByRole("dialog"), buttonName).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function saveForm(page: Page): Promise<void> {
  await getButton(page, /^Save$/).click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getTextbox(page, "Your message").fill(text);
  await getButton(page, /^Send$/).click();
}

/** Changes an entry that is not sensitive, from the Dossier tab. */
export async function editEntry(page: Page, label: string, value: string): Promise<void> {
  await getButton(page, label).click();
  await getTextbox(page, label).fill(value);
  await saveForm(page);
  await expect(getButton(page, `${label} ${value}`)).toBeVisible();
}

/** A question's heading, with the text to type or the option to choose. With neither, it is left blank. */
export type Answer = { question: string; text?: string; option?: string };

/** Answers the one question on a page of the Field Guide or the arrival plan. */
export async function answerQuestion(page: Page, { question, text, option }: Answer): Promise<void> {
  await expect(page.getByRole("heading", { name: question })).toBeVisible();
  if (text) await page.getByRole("textbox").fill(text);
  if (option) await page.getByRole("radio", { name: option }).click();
}
