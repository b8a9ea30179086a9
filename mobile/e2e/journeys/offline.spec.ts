import { goOffline, goOnline, restartApp } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getButton, getText, getTextbox } from "../support/locators";
import { signIn } from "../support/session";
import { answerQuestion, editEntry, openCase, openTab, sendMessage } from "../support/userActions";

test("a message sent offline fails, and Retry delivers it after reconnecting (check 9)", async ({
  page,
  email,
  api,
}) => {
  const { id } = await api.createCase("My rent");
  await signIn(page, email);
  await openCase(page, "My rent");
  await goOffline(page);

  await sendMessage(page, "Can I get help with my rent?");
  await expect(getText(page, "Not sent. Check your connection.")).toBeVisible();
  await goOnline(page);
  await expect(getText(page, "Offline.")).toBeHidden();
  await getButton(page, "Retry").click();

  await expect(getButton(page, "Start procedure Claim housing aid")).toBeVisible();
  expect(await api.listMessages(id)).toMatchObject([
    { text: "Can I get help with my rent?", status: "sent" },
    { role: "assistant" },
  ]);
});

test.describe("after an offline cold start", () => {
  test.beforeEach(async ({ page, email, api }) => {
    const { id } = await api.startProcedure("first_tax_return");
    await api.sendMessage(id, "What is a foyer fiscal?");
    await api.saveEntry("address.city", "Paris");
    await signIn(page, email);
    await openCase(page, "First tax return");
    await getButton(page, "Open the conversation").click();
    await expect(getText(page, "What is a foyer fiscal?")).toBeVisible();
    await goOffline(page);
    await restartApp(page);
    await expect(getText(page, "Offline. You can still read and edit.")).toBeVisible();
  });

  test("a case can be read, but none can be created", async ({ page }) => {
    await expect(getButton(page, "New conversation")).toBeDisabled();
    await expect(getButton(page, "Form Lens")).toBeDisabled();
    await expect(getButton(page, "Letter Lens")).toBeDisabled();

    await openCase(page, "First tax return");
    await expect(page.getByRole("checkbox")).toHaveCount(7);
    await getButton(page, "Open the conversation").click();
    await expect(getText(page, "What is a foyer fiscal?")).toBeVisible();
  });

  test("dossier, step and field edits sync on reconnection", async ({ page, api }) => {
    await openTab(page, "Dossier");
    await editEntry(page, "Town", "Lyon");
    await openTab(page, "Home");
    await openCase(page, "First tax return");
    await page.getByRole("checkbox", { name: "Check your tax residence" }).click();
    await getButton(page, "Enter your French income").click();
    await answerQuestion(page, { question: "Traitements et salaires", text: "18400" });
    await expect(getText(page, "Offline. 3 changes will sync when you reconnect.")).toBeVisible();

    await goOnline(page);

    await expect.poll(() => api.getAnswersByFieldId()).toMatchObject({ "2042.salary": { value: "18400" } });
    expect(await api.listCases()).toMatchObject([{ doneStepCount: 1 }]);
    expect(await api.getDossierValues()).toEqual({ "address.city": "Lyon" });
  });

  test("search finds a term typed without accents", async ({ page }) => {
    await getButton(page, "Search").click();

    await getTextbox(page, "A procedure or a French word").fill("recepisse");
    await getButton(page, /^récépissé/i).click();

    await expect(page.getByRole("dialog", { name: "récépissé" })).toBeVisible();
  });
});
