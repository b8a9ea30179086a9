import type { Page } from "@playwright/test";

import { goOffline, goOnline, waitForDossierWrite } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { signIn } from "../support/session";
import { confirmAction, editEntry, openTab } from "../support/userActions";

const DAY_MS = 24 * 60 * 60 * 1000;

async function openDossier(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  await openTab(page, "Dossier");
  await expect(getButton(page, "Town Paris")).toBeVisible();
}

test.beforeEach(({ api }) => api.saveEntry("address.city", "Paris"));

for (const firstToSync of ["earlier", "later"]) {
  test(`the later of two devices' edits wins when the ${firstToSync} one syncs first`, async ({
    page,
    secondPage,
    email,
    api,
  }) => {
    await Promise.all([openDossier(page, email), openDossier(secondPage, email)]);
    await Promise.all([goOffline(page), goOffline(secondPage)]);
    await editEntry(page, "Town", "Lyon");
    await editEntry(secondPage, "Town", "Nantes");

    for (const device of firstToSync === "earlier" ? [page, secondPage] : [secondPage, page]) {
      await Promise.all([waitForDossierWrite(device), goOnline(device)]);
    }

    expect(await api.listEntries()).toMatchObject([{ value: "Nantes" }]);
    await expect(getButton(page, "Town Nantes")).toBeVisible();
    await expect(getButton(secondPage, "Town Nantes")).toBeVisible();
  });
}

test("an edit that arrives after a later delete does not restore the entry", async ({
  page,
  secondPage,
  email,
  api,
}) => {
  await Promise.all([openDossier(page, email), openDossier(secondPage, email)]);
  await goOffline(page);
  await editEntry(page, "Town", "Lyon");
  await getButton(secondPage, "Town").click();
  await getButton(secondPage, "Delete entry").click();
  await confirmAction(secondPage, "Delete");
  await expect.poll(() => api.listEntries()).toEqual([]);

  await Promise.all([waitForDossierWrite(page), goOnline(page)]);

  expect(await api.listEntries()).toEqual([]);
  await expect(getButton(page, "Town")).toBeHidden();
});

test("a phone whose clock is a day ahead does not overwrite a later edit", async ({ page, email, api }) => {
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await openDossier(page, email);
  await goOffline(page);
  await editEntry(page, "Town", "Lyon");
  await api.saveEntry("address.city", "Nantes");

  await Promise.all([waitForDossierWrite(page), goOnline(page)]);

  expect(await api.listEntries()).toMatchObject([{ value: "Nantes" }]);
  await expect(getButton(page, "Town Nantes")).toBeVisible();
});
