import { dropNextResponse, goOffline, goOnline, waitForDossierWrite } from "../support/device";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { getButton, getText, getTextbox } from "../support/locators";
import { signIn } from "../support/session";
import { editEntry, openCase, openTab, saveForm, sendMessage } from "../support/userActions";

test("an app killed during a replay loses no edit", async ({ page, email, api }) => {
  await api.saveEntries({
    "address.street_name": "rue Oberkampf",
    "address.postcode": "75011",
    "address.city": "Paris",
  });
  await signIn(page, email);
  await openTab(page, "Dossier");
  await goOffline(page);
  await editEntry(page, "Street name", "rue Garibaldi");
  await editEntry(page, "Postcode", "69003");
  await editEntry(page, "Town", "Lyon");
  // The second edit is committed but never answered, which holds back the third.
  await page.route(`${API_URL}/dossier/address.postcode`, (route) => route.fetch(), { times: 1 });
  await goOnline(page);
  await expect
    .poll(() => api.getDossierValues())
    .toMatchObject({ "address.postcode": "69003", "address.city": "Paris" });

  await page.close();
  await (await page.context().newPage()).goto("/");

  await expect
    .poll(() => api.getDossierValues())
    .toEqual({ "address.street_name": "rue Garibaldi", "address.postcode": "69003", "address.city": "Lyon" });
});

test("a new entry whose response was lost is stored once", async ({ page, email, api }) => {
  await signIn(page, email);
  await openTab(page, "Dossier");
  await getButton(page, "Add an entry").click();
  await getButton(page, "Custom entry").click();
  await getTextbox(page, "Label").fill("Library card");
  await getTextbox(page, "Value").fill("B-204");
  await dropNextResponse(page, "PUT", "/dossier/*");
  await saveForm(page);
  await expect(getText(page, "Offline. 1 change will sync")).toBeVisible();

  await Promise.all([waitForDossierWrite(page), goOnline(page)]);

  await expect(getButton(page, "Library card")).toHaveCount(1);
  expect(await api.listEntries()).toMatchObject([{ label: "Library card", value: "B-204" }]);
});

test("a message whose response was lost is stored and answered once", async ({ page, email, api, model }) => {
  const { id } = await api.createCase("My rent");
  await signIn(page, email);
  await openCase(page, "My rent");
  await dropNextResponse(page, "POST", `/cases/${id}/messages`);
  await sendMessage(page, `Can I get help with my rent? ${model.marker}`);
  await expect(getText(page, "Offline.")).toBeVisible();

  await goOnline(page);

  await expect(getButton(page, "Start procedure")).toBeEnabled();
  await expect(getText(page, model.marker)).toHaveCount(1);
  await expect(getButton(page, "Retry")).toBeHidden();
  expect(await api.listMessages(id)).toMatchObject([{ role: "user", status: "sent" }, { role: "assistant" }]);
  expect(await model.listRequestBodies()).toHaveLength(1);
});
