import type { CaseDetailResponse } from "@/lib/api/generated";

import { getDateFromToday } from "../support/dates";
import { pickPhoto } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getButton, getHeading, getText } from "../support/locators";
import { drawBlankPage } from "../support/photos";
import { signIn } from "../support/session";
import { openCase } from "../support/userActions";

const DEADLINE = getDateFromToday(30);

type ThreadFixtures = {
  taxCase: CaseDetailResponse;
  /** Opens the thread of `taxCase` on a reply in which the model proposed `action`. */
  openReply: (action: object) => Promise<void>;
};

const threadTest = test.extend<ThreadFixtures>({
  taxCase: async ({ api }, provide) => provide(await api.startProcedure("first_tax_return")),

  async openReply({ page, email, api, model, taxCase }, provide) {
    await provide(async (action) => {
      await model.setScript({ output: JSON.stringify({ text: "Here is what to do.", actions: [action] }) });
      await api.sendMessage(taxCase.id, `I live in 75011 and must file by ${DEADLINE.numeric}. ${model.marker}`);
      await signIn(page, email);
      await openCase(page, "First tax return");
      await getButton(page, "Open the conversation").click();
    });
  },
});

threadTest("Start procedure shows as done after going back to the thread", async ({ page, email }) => {
  await signIn(page, email);
  await getButton(page, "I just arrived and need to declare income").click();

  await getButton(page, "Start procedure").click();
  await expect(getButton(page, "Open this step")).toBeVisible();
  await getButton(page, "Go back").click();

  await expect(getButton(page, "procedure First tax return")).toContainText("Done");
});

threadTest("Add to dossier saves the value", async ({ page, api, openReply }) => {
  await openReply({ type: "add_to_dossier", dossierKey: "address.postcode", value: "75011" });

  await getButton(page, "Add to dossier").click();

  await expect(getText(page, /^Done$/)).toBeVisible();
  await expect.poll(() => api.getDossierValues()).toEqual({ "address.postcode": "75011" });
});

threadTest("Mark step done ticks the step", async ({ page, api, taxCase, openReply }) => {
  await openReply({ type: "mark_step_done", stepId: taxCase.steps[0]?.id });

  await getButton(page, "Mark step done Check your tax residence").click();

  await expect(getButton(page, "1 of 7 steps done")).toBeVisible();
  await expect.poll(() => api.listCases()).toMatchObject([{ doneStepCount: 1, nextStepIndex: 1 }]);
});

threadTest("Set deadline gives the case its deadline", async ({ page, api, openReply }) => {
  await openReply({ type: "set_deadline", deadline: DEADLINE.iso });

  await getButton(page, "Set deadline").click();

  await expect(getButton(page, `Due ${DEADLINE.numeric}`)).toBeVisible();
  expect(await api.listCases()).toMatchObject([{ deadline: DEADLINE.iso }]);
});

threadTest("Write a letter opens its template", async ({ page, openReply }) => {
  await openReply({ type: "write_letter", letterTemplateCode: "cover_letter" });

  await getButton(page, "Write a letter Send requested documents").click();

  await expect(getHeading(page, "Send requested documents")).toBeVisible();
});

threadTest(
  "Open Form Lens saves a scan on the case and returns to the thread",
  async ({ page, browser, api, taxCase, openReply }) => {
    await openReply({ type: "open_form_lens", formCode: "2042" });

    await getButton(page, "Open Form Lens").click();
    await pickPhoto(page, await drawBlankPage(browser));
    await expect(getText(page, "Box 1 of")).toBeVisible();
    await getButton(page, "Close").click();

    await expect(getButton(page, "Open Form Lens")).toContainText("Done");
    expect(await api.listScans()).toMatchObject([{ kind: "form", caseId: taxCase.id }]);
  },
);
