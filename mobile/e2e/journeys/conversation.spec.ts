import { restartApp } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getButton, getHeading, getText, getTextbox } from "../support/locators";
import { signIn } from "../support/session";
import { openCase, sendMessage } from "../support/userActions";

const FIRST_MESSAGE = "I just arrived and need to declare income";
const DISCLAIMER = "This does not replace official advice from the French administration or a qualified professional.";

test("a first message creates a titled case and offers its procedure (check 2)", async ({ page, email, api }) => {
  await signIn(page, email);

  await sendMessage(page, FIRST_MESSAGE);

  await expect(getButton(page, "Start procedure First tax return")).toBeVisible();
  await expect(getHeading(page, "First tax return")).toBeVisible();
  expect(await api.listCases()).toMatchObject([{ title: "First tax return", status: "draft" }]);
});

test.describe("with a reply", () => {
  test.beforeEach(async ({ page, email, api }) => {
    await api.sendMessage((await api.createCase()).id, FIRST_MESSAGE);
    await signIn(page, email);
    await openCase(page, "First tax return");
  });

  test("starting the procedure lists its steps and highlights the first (check 3)", async ({ page, api }) => {
    await getButton(page, "Start procedure").click();

    await expect(getButton(page, "Next step Check your tax residence")).toBeVisible();
    await expect(page.getByRole("checkbox", { checked: false })).toHaveCount(7);
    expect(await api.listCases()).toMatchObject([{ status: "in_progress", nextStepIndex: 0 }]);
  });

  test("the answer ends with the disclaimer (check 12)", async ({ page }) => {
    const replyParts = getText(page, /Once you live in France|Open Form Lens|official advice/);

    await expect(replyParts).toHaveText([/Once you live in France/, "Open Form Lens", DISCLAIMER]);
  });

  test("a term chip opens the term sheet", async ({ page }) => {
    await getButton(page, "numéro fiscal").click();

    await expect(page.getByRole("dialog", { name: "numéro fiscal" })).toContainText(/13.*Example.*«.+»/s);
  });
});

test("a draft survives a restart", async ({ page, email }) => {
  await signIn(page, email);
  await getTextbox(page, "Your message").fill("My visa ends in March and");

  await restartApp(page);

  await expect(getTextbox(page, "Your message")).toHaveValue("My visa ends in March and");
});

test("a refused message is kept, and Retry delivers it once", async ({ page, email, api, model }) => {
  const { id } = await api.createCase("My taxes");
  await model.setScript({ refusal: "I cannot help with that." });
  await signIn(page, email);
  await openCase(page, "My taxes");
  await sendMessage(page, `${FIRST_MESSAGE} ${model.marker}`);
  await expect(getText(page, "The assistant is unavailable, try again")).toBeVisible();

  await model.deleteScript();
  await getButton(page, "Retry").click();

  await expect(getButton(page, "Start procedure")).toBeVisible();
  expect(await api.listMessages(id)).toMatchObject([{ role: "user", status: "sent" }, { role: "assistant" }]);
});

test("a malformed reply shows as text, without actions", async ({ page, email, model }) => {
  await model.setScript({ output: '{"text": "Use form 2042.", "actions": [{"type": "start_procedure", ' });
  await signIn(page, email);

  await sendMessage(page, `${FIRST_MESSAGE} ${model.marker}`);

  await expect(getText(page, "Use form 2042.")).toHaveText("Use form 2042.");
  await expect(getButton(page, "Start procedure")).toBeHidden();
});

test("a slow reply arrives once after the user left the thread", async ({ page, email, api, model }) => {
  const { id } = await api.createCase("My taxes");
  await model.setScript({ isBlocked: true });
  await signIn(page, email);
  await openCase(page, "My taxes");
  await sendMessage(page, `${FIRST_MESSAGE} ${model.marker}`);
  await expect(getText(page, "Writing an answer…")).toBeVisible();

  await getButton(page, "Go back").click();
  await model.deleteScript();
  await expect.poll(() => api.listMessages(id)).toMatchObject([{ role: "user" }, { role: "assistant" }]);
  await openCase(page, "My taxes");

  await expect(getText(page, DISCLAIMER)).toHaveCount(1);
  await expect(getText(page, model.marker)).toHaveCount(1);
});
