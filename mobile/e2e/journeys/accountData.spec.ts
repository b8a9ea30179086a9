import type { Page } from "@playwright/test";

import { captureSharedFile, readStorage } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getButton, getText, getTextbox } from "../support/locators";
import { signIn, submitTestLogin } from "../support/session";
import { openTab } from "../support/userActions";

async function listAccountRowKeys(page: Page): Promise<string[]> {
  return Object.keys(await readStorage(page)).filter((key) => /^users\/|^account$|session-token$/.test(key));
}

test.beforeEach(async ({ page, email, api }) => {
  await api.createCase("My taxes");
  await api.saveEntry("identity.first_names", "Maya Zoé");
  await signIn(page, email);
  await expect(getButton(page, "My taxes")).toBeVisible();
  await openTab(page, "Settings");
});

test("deleting my data returns to Welcome, and the next sign-in is empty (check 11)", async ({ page, email }) => {
  await getButton(page, "Delete my data").click();
  await expect(getButton(page, "Delete everything")).toBeDisabled();

  await getTextbox(page, "Type DELETE to confirm").fill("DELETE");
  await getButton(page, "Delete everything").click();

  await expect(getButton(page, "Continue with Google")).toBeVisible();
  await submitTestLogin(page, email);
  await expect(getText(page, "No cases yet")).toBeVisible();
  await openTab(page, "Dossier");
  await expect(getButton(page, "Add your name")).toBeVisible();
});

test("a deletion from another device wipes this one", async ({ page, api }) => {
  expect(await listAccountRowKeys(page)).not.toEqual([]);

  await api.send("POST", "/me/deletion", { data: { confirmation: "DELETE" } });

  await expect(getButton(page, "Continue with Google")).toBeVisible();
  await expect.poll(() => listAccountRowKeys(page)).toEqual([]);
});

test("the dossier export shares its entries as JSON", async ({ page }) => {
  const file = await captureSharedFile(page, "Export dossier");

  expect(JSON.parse(file.toString())).toMatchObject({ entries: [{ key: "identity.first_names", value: "Maya Zoé" }] });
});

test("the full export shares the archive that the worker built", async ({ page, api }) => {
  const [exportedCase] = await api.listCases();

  const file = await captureSharedFile(page, "Export everything");

  // A ZIP file stores its members' names uncompressed.
  expect(file.toString("latin1")).toMatch(/^PK.*dossier\.json/s);
  expect(file.toString("latin1")).toContain(`cases/${exportedCase?.id}/case.json`);
});
