import { ApiClient } from "../support/apiClient";
import { goOffline, goOnline } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/locators";
import { createEmail, revokeSession, signIn, submitTestLogin } from "../support/session";
import { confirmAction, editEntry, openTab } from "../support/userActions";

test.beforeEach("the session expires with an edit queued", async ({ page, email, api }) => {
  await api.createCase("My taxes");
  await api.saveEntry("address.city", "Paris");
  await signIn(page, email);
  await openTab(page, "Dossier");
  await goOffline(page);
  await editEntry(page, "Town", "Lyon");
  await revokeSession(page);
  await goOnline(page);
  await expect(getText(page, "Your session ended. Sign in again: your changes are kept.")).toBeVisible();
  expect(await api.listEntries()).toMatchObject([{ value: "Paris" }]);
});

test("the queued edit syncs at the next sign-in", async ({ page, email, api }) => {
  await submitTestLogin(page, email);

  await expect.poll(() => api.listEntries()).toMatchObject([{ value: "Lyon" }]);
});

test("a second user on the phone neither sees nor receives the first one's data", async ({ page, request }) => {
  const secondEmail = createEmail();
  const secondApi = await ApiClient.signIn(request, secondEmail);
  await secondApi.saveEntry("address.postcode", "44000");

  await submitTestLogin(page, secondEmail);
  await expect(getText(page, "No cases yet")).toBeVisible();
  await openTab(page, "Dossier");
  await editEntry(page, "Postcode", "44100");

  await expect(getButton(page, "Town")).toBeHidden();
  await expect.poll(() => secondApi.getDossierValues()).toEqual({ "address.postcode": "44100" });
});

test("the queued edit outlasts a second user's session", async ({ page, email, api }) => {
  await submitTestLogin(page, createEmail());
  await openTab(page, "Settings");
  await getButton(page, "Sign out").click();
  await confirmAction(page, "Sign out");

  await submitTestLogin(page, email);

  await expect.poll(() => api.listEntries()).toMatchObject([{ value: "Lyon" }]);
});
